import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Bounds } from '@/domain/map/geometry';
import { getItemId, isFeature, isItemInBounds } from '@/domain/map/items';
import type { MapData } from '@/hooks/map/useMapData';

import type { Selection } from '../useSelection';
import { AircraftDetail } from './AircraftDetail';
import { FeatureDetail } from './FeatureDetail';
import { IncidentDetail } from './IncidentDetail';
import { ItemList } from './ItemList';
import type { SheetMeasurer } from './MapSheet';
import { MissingDetail } from './MissingDetail';
import { StoryDetail } from './StoryDetail';

interface SheetContentProps {
  data: MapData;
  /** Undefined when there is no map, in which case everything is listed. */
  bounds: Bounds | undefined;
  selection: Selection;
  measurer: SheetMeasurer;
}

/** Shows the selected item, the members of the selected cluster, or else what is in view. */
export function SheetContent({ data, bounds, selection, measurer }: SheetContentProps): ReactNode {
  const { t } = useTranslation('map');
  const { itemId, clusterItemIds } = selection;
  const listedItems = useMemo(
    () =>
      data.items.filter((item) =>
        clusterItemIds
          ? clusterItemIds.includes(getItemId(item))
          : !bounds || isItemInBounds(item, bounds),
      ),
    [data.items, clusterItemIds, bounds],
  );

  if (itemId) return <ItemDetail key={itemId} selection={selection} measurer={measurer} />;
  const viewTitle = bounds ? t('list.inView') : t('list.worldwide');
  return (
    <ItemList
      key={clusterItemIds?.join()}
      title={clusterItemIds ? t('list.atLocation') : viewTitle}
      items={listedItems}
      status={data.status}
      measurer={measurer}
      onSelect={selection.selectItem}
      onClose={clusterItemIds && selection.closeSelection}
    />
  );
}

function ItemDetail({
  selection: { item, linkedFeatureId, closeSelection },
  measurer,
}: Pick<SheetContentProps, 'selection' | 'measurer'>): ReactNode {
  const props = { measurer, onClose: closeSelection };
  if (!item) return <MissingDetail featureId={linkedFeatureId} {...props} />;
  if (!isFeature(item)) return <AircraftDetail aircraft={item} {...props} />;
  switch (item.properties.layerId) {
    case 'verified_news':
      return <StoryDetail feature={item} {...props} />;
    case 'us_incidents':
      return <IncidentDetail feature={item} {...props} />;
    default:
      return <FeatureDetail feature={item} {...props} />;
  }
}
