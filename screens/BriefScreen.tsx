import { type ReactNode, useEffect } from 'react';

import { LockedBriefs } from '@/components/briefs/LockedBriefs';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useBrief } from '@/hooks/briefs/queries';
import { useIsPremium } from '@/hooks/useIsPremium';
import type { RootScreenProps } from '@/lib/routes';
import { markBriefRead } from '@/state/readBriefs';

import { BriefContent } from './brief/BriefContent';
import { UnavailableBrief } from './brief/UnavailableBrief';

export function BriefScreen({ route }: RootScreenProps<'Brief'>): ReactNode {
  const { briefId } = route.params;
  const isPremium = useIsPremium();
  const query = useBrief(briefId);
  const brief = isPremium ? query.data : undefined;
  const isWritten = brief?.status === 'written';

  useEffect(() => {
    if (isWritten) markBriefRead(briefId);
  }, [briefId, isWritten]);

  if (brief) {
    return (
      <Screen>
        <BriefContent key={briefId} brief={brief} query={query} />
      </Screen>
    );
  }
  return (
    <Screen>
      <NavigationBar />
      <ScrollContent>
        {isPremium ? <UnavailableBrief query={query} /> : <LockedBriefs />}
      </ScrollContent>
    </Screen>
  );
}
