import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChannelSummary } from '@/adapters/api/generated';
import { SectionHeader } from '@/components/ui/SectionHeader';

import { ChannelRow } from './ChannelRow';

interface ChannelSectionProps {
  title: string;
  channels: ChannelSummary[];
  onSelect: (channelId: string) => void;
}

export function ChannelSection({ title, channels, onSelect }: ChannelSectionProps): ReactNode {
  if (channels.length === 0) return null;
  return (
    <View>
      <SectionHeader title={title} />
      {channels.map((channel) => (
        <ChannelRow key={channel.id} channel={channel} onPress={onSelect} />
      ))}
    </View>
  );
}
