import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChannelSummary } from '@/adapters/api/generated';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { isOnAir } from '@/domain/channels';
import { useChannelDetails } from '@/hooks/channels/useChannelDetails';
import { SPACING } from '@/lib/theme';

import { ChannelTile } from './ChannelTile';

interface ChannelRowProps {
  channel: ChannelSummary;
  onPress: (channelId: string) => void;
}

/** An off-air channel still opens: a stream that the server cannot reach may play on the phone. */
export const ChannelRow = memo(function ChannelRow({
  channel,
  onPress,
}: ChannelRowProps): ReactNode {
  const { t } = useTranslation('liveTv');
  const details = useChannelDetails(channel);
  const status = isOnAir(channel) ? undefined : t(channel.active ? 'recording' : 'offAir');
  return (
    <Touchable
      aria-label={[channel.name, details, status].filter(Boolean).join(', ')}
      onPress={() => onPress(channel.id)}
      style={styles.row}
    >
      <ChannelTile channel={channel} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={channel.active ? 'textPrimary' : 'textSecondary'}>
          {channel.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
      </View>
      <View style={styles.status}>
        {status ? (
          <Pill label={status} />
        ) : (
          <Icon name="play-circle-outline" color="textSecondary" size={26} />
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  text: { flex: 1, gap: 2 },
  status: { maxWidth: '32%' },
});
