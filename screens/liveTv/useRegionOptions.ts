import { useTranslation } from 'react-i18next';

import type { RegionId } from '@/adapters/api/generated';
import { REGION_IDS } from '@/components/regions/RegionGrid';
import type { ChipOption } from '@/components/ui/ChipRow';
import { sortFollowedFirst } from '@/domain/channels';
import { useFollows } from '@/hooks/briefs/useFollows';

export function useRegionOptions(): ChipOption<RegionId>[] {
  const { t } = useTranslation(['liveTv', 'common']);
  const followedIds = useFollows().follows.map((follow) => follow.regionId);
  return sortFollowedFirst(REGION_IDS, followedIds).map((value) => {
    const label = t(`common:regions.${value}`);
    if (!followedIds.includes(value)) return { value, label };
    return { value, label, icon: 'star', spokenLabel: t('followedRegion', { region: label }) };
  });
}
