import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { FailedState } from '@/components/states/FailedState';
import { MessageState } from '@/components/states/MessageState';
import type { QueryStatus } from '@/components/states/QueryContent';

interface UnavailableStoryProps {
  query: QueryStatus;
  isNotFound: boolean;
}

export function UnavailableStory({ query, isNotFound }: UnavailableStoryProps): ReactNode {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  const openFeed = (): void => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Feed' }));
  return (
    <Screen>
      <NavigationBar />
      <ScrollContent>
        {isNotFound ? (
          <MessageState
            icon="newspaper-remove"
            title={t('story.notFoundTitle')}
            message={t('story.notFoundMessage')}
            action={{ title: t('story.openFeed'), onPress: openFeed }}
          />
        ) : (
          <FailedState error={query.error} onRetry={() => void query.refetch()} />
        )}
      </ScrollContent>
    </Screen>
  );
}
