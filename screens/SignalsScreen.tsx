import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { MessageState } from '@/components/states/MessageState';
import { QueryContent } from '@/components/states/QueryContent';
import { StaleBanner } from '@/components/states/StaleBanner';
import { useSignals } from '@/hooks/signals/useSignals';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { SPACING } from '@/lib/theme';

import { HistoryCard } from './signals/HistoryCard';
import { LevelCard } from './signals/LevelCard';
import { ReadingGuide } from './signals/ReadingGuide';
import { SignalsSkeleton } from './signals/SignalsSkeleton';

export function SignalsScreen(): ReactNode {
  const { t } = useTranslation(['signals', 'common']);
  const query = useSignals();
  const refreshControl = usePullToRefresh(query.refetch);

  return (
    <Screen>
      <PageHeader title={t('common:tabs.signals')} subtitle={t('subtitle')} />
      <ScrollContent refreshControl={refreshControl}>
        <StaleBanner query={query} style={{ marginBottom: SPACING.md }} />
        <QueryContent query={query} skeleton={<SignalsSkeleton />}>
          {(report) => (
            <>
              {report.localHour === null ? (
                <MessageState
                  icon="pizza"
                  color="orange"
                  title={t('empty.title')}
                  message={t('empty.message')}
                />
              ) : (
                <View style={{ gap: SPACING.md }}>
                  <LevelCard report={report} localHour={report.localHour} />
                  <HistoryCard allSeries={report.series} defaultHour={report.localHour} />
                </View>
              )}
              <ReadingGuide />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
