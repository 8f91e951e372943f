import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChannelSummary, RegionId } from '@/adapters/api/generated';
import { zChannelKind } from '@/adapters/api/generated/zod.gen';
import { ChannelSection } from '@/components/channels/ChannelSection';
import { MessageState } from '@/components/states/MessageState';
import { isOnAir, listRegionChannels } from '@/domain/channels';
import { useLastWatchedChannelId } from '@/state/lastWatched';

import { FeaturedChannel } from './FeaturedChannel';

interface RegionChannelsProps {
  /** The channels of every region. */
  channels: ChannelSummary[];
  regionId: RegionId;
}

export function RegionChannels({ channels, regionId }: RegionChannelsProps): ReactNode {
  const { t } = useTranslation('liveTv');
  const navigation = useNavigation();
  const lastWatchedId = useLastWatchedChannelId();
  const openChannel = useCallback(
    (channelId: string) => navigation.navigate('Player', { channelId }),
    [navigation],
  );

  const regionChannels = listRegionChannels(channels, regionId);
  if (regionChannels.length === 0) {
    return (
      <MessageState icon="television-off" title={t('empty.title')} message={t('empty.message')} />
    );
  }

  const lastWatchedChannel = channels.find(({ id, active }) => id === lastWatchedId && active);
  const featuredChannel = lastWatchedChannel ?? regionChannels.find(isOnAir);
  return (
    <>
      {featuredChannel && (
        <FeaturedChannel
          channel={featuredChannel}
          caption={t(lastWatchedChannel ? 'lastWatched' : 'watchNow')}
          onPress={openChannel}
        />
      )}
      {zChannelKind.options.map((kind) => (
        <ChannelSection
          key={kind}
          title={t(`sections.${kind}`)}
          channels={regionChannels.filter((channel) => channel.kind === kind)}
          onSelect={openChannel}
        />
      ))}
    </>
  );
}
