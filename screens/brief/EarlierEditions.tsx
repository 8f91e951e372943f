import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BriefDetail } from '@/adapters/api/generated';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useEarlierEditions } from '@/hooks/briefs/queries';
import { useIsOnline } from '@/hooks/useConnectivity';
import { SPACING } from '@/lib/theme';

import { EditionLink } from './EditionLink';

export function EarlierEditions({ brief }: { brief: BriefDetail }): ReactNode {
  const { t } = useTranslation(['briefs', 'common']);
  const isOnline = useIsOnline();
  const {
    data: editions = [],
    isError,
    isFetching,
    hasNextPage,
    fetchNextPage,
  } = useEarlierEditions(brief);
  const canLoadMore = isOnline && (hasNextPage || (isError && editions.length === 0));

  if (editions.length === 0 && !canLoadMore) return null;
  return (
    <>
      <SectionHeader title={t('brief.earlierEditions')} />
      <View style={{ gap: SPACING.sm }}>
        {editions.map((edition) => (
          <EditionLink key={edition.id} brief={edition} />
        ))}
        {canLoadMore && (
          <Button
            variant="plain"
            title={isError ? t('common:actions.retry') : t('brief.showMore')}
            isLoading={isFetching}
            onPress={() => void fetchNextPage()}
          />
        )}
      </View>
    </>
  );
}
