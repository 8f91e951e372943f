import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChannelSummary } from '@/adapters/api/generated';
import { AppText } from '@/components/ui/AppText';
import { useChannelDetails } from '@/hooks/channels/useChannelDetails';
import { joinDetails } from '@/lib/formatters';
import { SPACING } from '@/lib/theme';

export function ChannelHeading({ channel }: { channel: ChannelSummary }): ReactNode {
  const { t } = useTranslation('liveTv');
  const details = useChannelDetails(channel);
  return (
    <View accessible style={{ marginTop: SPACING.lg }}>
      <AppText variant="detailTitle">{channel.name}</AppText>
      <AppText variant="detail" color="textSecondary">
        {joinDetails([t(`kinds.${channel.kind}`), details])}
      </AppText>
    </View>
  );
}
