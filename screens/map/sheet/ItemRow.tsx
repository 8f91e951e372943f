import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';

import { Touchable } from '@/components/ui/Touchable';
import { isFeature, type MapItem } from '@/domain/map/items';

import { AircraftHeading, FeatureHeading } from './ItemHeading';
import { StoryHeading } from './StoryHeading';

interface ItemRowProps {
  item: MapItem;
  isFirst: boolean;
  onSelect: (item: MapItem) => void;
}

export function ItemRow({ item, isFirst, onSelect }: ItemRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onSelect(item)} style={[styles.row, !isFirst && styles.dividedRow]}>
      {renderHeading(item)}
    </Touchable>
  );
}

function renderHeading(item: MapItem): ReactNode {
  if (!isFeature(item)) return <AircraftHeading aircraft={item} />;
  if (item.properties.layerId === 'verified_news') return <StoryHeading feature={item} />;
  return <FeatureHeading feature={item} />;
}

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingVertical: 12 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
