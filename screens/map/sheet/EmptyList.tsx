import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FailedState } from '@/components/states/FailedState';
import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import type { MapDataStatus } from '@/hooks/map/useMapData';
import { SPACING } from '@/lib/theme';

import { RowsSkeleton } from '../RowsSkeleton';

/** Says why the list has no items: it failed, is loading, or nothing is in view. */
export function EmptyList({ status }: { status: MapDataStatus }): ReactNode {
  const { t } = useTranslation('map');
  if (status.isPending && (status.isError || status.isPaused)) {
    return <FailedState error={status.error} onRetry={() => void status.refetch()} />;
  }
  if (status.isPending) return <RowsSkeleton rowCount={1} />;
  return (
    <View accessible style={styles.empty}>
      <IconBadge icon="map-search-outline" />
      <View style={styles.emptyText}>
        <AppText variant="bodyStrong">{t('list.emptyTitle')}</AppText>
        <AppText variant="detail" color="textSecondary">
          {t('list.emptyMessage')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  emptyText: { flex: 1 },
});
