import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryStatus } from '@/components/states/QueryContent';
import { UnavailableScreen } from '@/components/states/UnavailableScreen';

export function UnavailableStory({ query }: { query: QueryStatus }): ReactNode {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  const openFeed = (): void => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Feed' }));

  return (
    <UnavailableScreen
      query={query}
      notFoundState={{
        icon: 'newspaper-remove',
        title: t('story.notFoundTitle'),
        message: t('story.notFoundMessage'),
        action: { title: t('story.openFeed'), onPress: openFeed },
      }}
    />
  );
}
