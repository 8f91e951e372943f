import { BottomSheetSectionList } from '@gorhom/bottom-sheet';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { getItemId, groupItems, type MapItem } from '@/domain/map/items';
import type { MapDataStatus } from '@/hooks/map/useMapData';
import { SPACING } from '@/lib/theme';

import { EmptyList } from './EmptyList';
import { ItemRow } from './ItemRow';
import { ListHeader } from './ListHeader';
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
  const { t } = useTranslation('map');
  const isCluster = onClose !== undefined;
  // In a cluster, stories come last, since their pin covers the markers of the other items.
  const groups = useMemo(
    () => (isCluster ? groupItems(items).reverse() : groupItems(items)),
    [items, isCluster],
  );
  const leadItems = groups
    .flatMap((group) => group.items)
    .slice(0, isCluster ? CLUSTER_LEAD_COUNT : VIEW_LEAD_COUNT);
  const sections = groups
    .map((group, index) => ({
      key: group.kind,
      hasTitle: !isCluster && index > 0,
      data: group.items.filter((item) => !leadItems.includes(item)),
    }))
    .filter((section) => section.data.length > 0);

  const summary = (
    <View onLayout={({ nativeEvent }) => measurer.setSummaryHeight(nativeEvent.layout.height)}>
      <ListHeader title={title} groups={groups} onClose={onClose} />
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

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.lg } });
