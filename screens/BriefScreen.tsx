import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedBriefs } from '@/components/briefs/LockedBriefs';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { UnavailableScreen } from '@/components/states/UnavailableScreen';
import { useBrief } from '@/hooks/briefs/queries';
import { useIsPremium } from '@/hooks/useIsPremium';
import type { RootScreenProps } from '@/lib/routes';
import { markBriefRead } from '@/state/readBriefs';

import { BriefContent } from './brief/BriefContent';
import { BriefSkeleton } from './brief/BriefSkeleton';

export function BriefScreen({ navigation, route }: RootScreenProps<'Brief'>): ReactNode {
  const { t } = useTranslation('briefs');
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
  if (isPremium && (query.isError || query.isPaused)) {
    return (
      <UnavailableScreen
        query={query}
        notFoundState={{
          icon: 'text-box-remove-outline',
          title: t('brief.missingTitle'),
          message: t('brief.missingMessage'),
          action: {
            title: t('brief.showLatest'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Briefs' }),
          },
        }}
      />
    );
  }
  return (
    <Screen>
      <NavigationBar />
      <ScrollContent>{isPremium ? <BriefSkeleton /> : <LockedBriefs />}</ScrollContent>
    </Screen>
  );
}
