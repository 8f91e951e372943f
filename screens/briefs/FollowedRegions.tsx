import { type ReactNode, useState } from 'react';

import type { RegionId } from '@/adapters/api/generated';
import { LockedBriefs } from '@/components/briefs/LockedBriefs';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { QueryContent } from '@/components/states/QueryContent';
import { StaleBanner } from '@/components/states/StaleBanner';
import { TranslationNotice } from '@/components/translation/TranslationNotice';
import type { Follow } from '@/domain/follows';
import { GENERATED_TEXT_LANGUAGE } from '@/domain/generatedText';
import { useRegions } from '@/hooks/briefs/queries';
import { useIsPremium } from '@/hooks/useIsPremium';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { SPACING } from '@/lib/theme';

import { DeliverySheet } from './DeliverySheet';
import { PermissionBanner } from './PermissionBanner';
import { RegionCard } from './RegionCard';
import { RegionCardsSkeleton } from './RegionCardsSkeleton';

export function FollowedRegions({ follows }: { follows: Follow[] }): ReactNode {
  const query = useRegions();
  const isPremium = useIsPremium();
  const refreshControl = usePullToRefresh(query.refetch);
  // `regionId` stays set after `isOpen` turns false, so the closing sheet keeps its title.
  const [sheet, setSheet] = useState<{ regionId: RegionId; isOpen: boolean }>();

  return (
    <>
      <ScrollContent refreshControl={refreshControl} contentContainerStyle={{ gap: SPACING.md }}>
        <StaleBanner query={query} />
        {follows.some((follow) => follow.notificationsEnabled) && <PermissionBanner />}
        {isPremium ? <TranslationNotice language={GENERATED_TEXT_LANGUAGE} /> : <LockedBriefs />}
        <QueryContent query={query} skeleton={<RegionCardsSkeleton cardCount={follows.length} />}>
          {(regions) =>
            follows.map((follow) => (
              <RegionCard
                key={follow.regionId}
                follow={follow}
                region={regions.find((region) => region.id === follow.regionId)}
                onEditDelivery={() => setSheet({ regionId: follow.regionId, isOpen: true })}
              />
            ))
          }
        </QueryContent>
      </ScrollContent>
      {sheet && <DeliverySheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />}
    </>
  );
}
