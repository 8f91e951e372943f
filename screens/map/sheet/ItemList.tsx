import { BottomSheetSectionList } from '@gorhom/bottom-sheet';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FailedState } from '@/components/states/FailedState';
import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getItemId, groupItems, type MapItem } from '@/domain/map/items';
import type { MapDataStatus } from '@/hooks/map/useMapData';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/lib/formatters';
import { SPACING } from '@/lib/theme';

import { RowsSkeleton } from '../RowsSkeleton';
import { ItemRow } from './ItemRow';
import type { SheetMeasurer } from './MapSheet';

/** How many items the collapsed sheet shows. */
const VIEW_LEAD_COUNT = 1;
const CLUSTER_LEAD_COUNT = 3;

interface ItemListProps {
  title: string;
  items: MapItem[];
  status: MapDataStatus;
  measurer: SheetMeasurer;
  onSelect: (item: MapItem) => void;
  /** Set for the members of a cluster. */
  onClose?: () => void;
}

/** The map as a list, which is also how a screen reader uses it. */
export function ItemList({
  title,
  items,
  status,
  measurer,
  onSelect,
  onClose,
}: ItemListProps): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  const { formatNumber } = useFormatters();
  const groups = useMemo(() => groupItems(items), [items]);
  const leadItems = groups
    .flatMap((group) => group.items)
    .slice(0, onClose ? CLUSTER_LEAD_COUNT : VIEW_LEAD_COUNT);
  const sections = groups
    .map((group, index) => ({
      key: group.kind,
      hasTitle: index > 0,
      data: group.items.filter((item) => !leadItems.includes(item)),
    }))
    .filter((section) => section.data.length > 0);
  const counts = groups
    .filter(({ kind }) => kind !== 'infrastructure' || groups.length === 1)
    .map(({ kind, items: { length: count } }) =>
      t(`list.counts.${kind}`, { count, value: formatNumber(count) }),
    );

  const summary = (
    <View onLayout={({ nativeEvent }) => measurer.setSummaryHeight(nativeEvent.layout.height)}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails(counts)}
          </AppText>
        </View>
        {onClose && <IconButton icon="close" label={t('common:actions.close')} onPress={onClose} />}
      </View>
      {leadItems.map((item, index) => (
        <ItemRow key={getItemId(item)} item={item} isFirst={index === 0} onSelect={onSelect} />
      ))}
      {items.length === 0 && <EmptyList status={status} />}
    </View>
  );

  return (
    <BottomSheetSectionList<MapItem, (typeof sections)[number]>
      sections={sections}
      keyExtractor={getItemId}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      ListHeaderComponent={summary}
      renderSectionHeader={({ section: { key, hasTitle } }) =>
        hasTitle ? <SectionHeader title={t(`list.sections.${key}`)} /> : null
      }
      renderItem={({ item, index, section }) => (
        <ItemRow item={item} isFirst={index === 0 && section.hasTitle} onSelect={onSelect} />
      )}
      onContentSizeChange={(_width, height) => measurer.setContentHeight(height)}
      contentContainerStyle={styles.content}
    />
  );
}

function EmptyList({ status }: { status: MapDataStatus }): ReactNode {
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
  content: { paddingHorizontal: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  empty: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  emptyText: { flex: 1 },
});
