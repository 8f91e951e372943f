import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ChannelSection } from '@/components/channels/ChannelSection';
import { ChannelsSkeleton } from '@/components/channels/ChannelsSkeleton';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { MessageState } from '@/components/states/MessageState';
import { QueryContent } from '@/components/states/QueryContent';
import { listRegionChannels } from '@/domain/channels';
import { useChannels } from '@/hooks/channels/useChannels';
import { playSelectionHaptic } from '@/lib/haptics';
import type { RootScreenProps } from '@/lib/routes';

import { ChannelHeading } from './player/ChannelHeading';
import { ChannelPlayer } from './player/ChannelPlayer';

export function PlayerScreen({ navigation, route }: RootScreenProps<'Player'>): ReactNode {
  const { t } = useTranslation(['liveTv', 'common']);
  const query = useChannels();
  const channel = query.data?.find(({ id }) => id === route.params.channelId);
  const switchChannel = useCallback(
    (channelId: string) => {
      playSelectionHaptic();
      navigation.setParams({ channelId });
    },
    [navigation],
  );

  return (
    <Screen>
      <NavigationBar title={channel?.name} />
      <QueryContent query={query} skeleton={<ChannelsSkeleton />}>
        {(channels) =>
          channel ? (
            <>
              <ChannelPlayer channel={channel} />
              <ScrollContent key={channel.id}>
                <ChannelHeading channel={channel} />
                <ChannelSection
                  title={t('moreInRegion', { region: t(`common:regions.${channel.regionId}`) })}
                  channels={listRegionChannels(channels, channel.regionId).filter(
                    ({ id }) => id !== channel.id,
                  )}
                  onSelect={switchChannel}
                />
              </ScrollContent>
            </>
          ) : (
            <MessageState
              icon="television-off"
              title={t('removed.title')}
              message={t('removed.message')}
              action={{
                title: t('removed.action'),
                onPress: () => navigation.popTo('Tabs', { screen: 'LiveTv' }),
              }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
