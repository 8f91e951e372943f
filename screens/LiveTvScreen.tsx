import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RegionId } from '@/adapters/api/generated';
import { ChannelsSkeleton } from '@/components/channels/ChannelsSkeleton';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { QueryContent } from '@/components/states/QueryContent';
import { StaleBanner } from '@/components/states/StaleBanner';
import { ChipRow } from '@/components/ui/ChipRow';
import { isOnAir } from '@/domain/channels';
import { useChannels } from '@/hooks/channels/useChannels';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { SPACING } from '@/lib/theme';

import { RegionChannels } from './liveTv/RegionChannels';
import { useRegionOptions } from './liveTv/useRegionOptions';

export function LiveTvScreen(): ReactNode {
  const { t } = useTranslation(['liveTv', 'common']);
  const query = useChannels();
  const refreshControl = usePullToRefresh(query.refetch);
  const regionOptions = useRegionOptions();
  const [selectedRegionId, setSelectedRegionId] = useState<RegionId>();
  const regionId = selectedRegionId ?? regionOptions[0]!.value;
  const onAirCount = query.data?.filter(isOnAir).length;

  return (
    <Screen>
      <PageHeader
        title={t('common:tabs.liveTv')}
        subtitle={onAirCount ? t('onAir', { count: onAirCount }) : t('subtitle')}
      />
      <ChipRow options={regionOptions} selectedValue={regionId} onSelect={setSelectedRegionId} />
      <QueryContent query={query} skeleton={<ChannelsSkeleton />}>
        {(channels) => (
          <ScrollContent key={regionId} refreshControl={refreshControl}>
            <StaleBanner query={query} style={{ marginBottom: SPACING.md }} />
            <RegionChannels channels={channels} regionId={regionId} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
