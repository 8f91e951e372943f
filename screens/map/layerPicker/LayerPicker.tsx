import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Layer } from '@/adapters/api/generated';
import { ModalSheet } from '@/components/layout/ModalSheet';
import { QueryContent } from '@/components/states/QueryContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { isLayerLocked } from '@/domain/map/layers';
import { useLayers, useVisibleLayers } from '@/hooks/map/useLayers';
import { useIsPremium } from '@/hooks/useIsPremium';
import { usePaywall } from '@/hooks/usePaywall';
import { playSelectionHaptic } from '@/lib/haptics';
import { setLayerActive } from '@/state/mapSettings';

import { RowsSkeleton } from '../RowsSkeleton';
import { LayerRow } from './LayerRow';
import { MapLegend } from './MapLegend';

interface LayerPickerProps {
  isOpen: boolean;
  onClose: () => void;
}

export function LayerPicker({ isOpen, onClose }: LayerPickerProps): ReactNode {
  const { t } = useTranslation('map');
  const query = useLayers();
  const visibleLayers = useVisibleLayers(query.data);
  const isPremium = useIsPremium();
  const openPaywall = usePaywall();

  function toggleLayer(layer: Layer): void {
    playSelectionHaptic();
    if (isLayerLocked(layer, isPremium)) {
      openPaywall(t(`layers.${layer.id}.name`), () => setLayerActive(layer.id, true));
    } else {
      setLayerActive(layer.id, !visibleLayers.includes(layer));
    }
  }

  function renderGroups(layers: Layer[]): ReactNode {
    return [...new Set(layers.map((layer) => layer.group))].map((group) => (
      <Fragment key={group}>
        <SectionHeader title={t(`groups.${group}`)} />
        {layers
          .filter((layer) => layer.group === group)
          .map((layer) => (
            <LayerRow
              key={layer.id}
              layer={layer}
              isActive={visibleLayers.includes(layer)}
              isLocked={isLayerLocked(layer, isPremium)}
              onToggle={() => toggleLayer(layer)}
            />
          ))}
      </Fragment>
    ));
  }

  return (
    <ModalSheet
      isOpen={isOpen}
      title={t('picker.title')}
      subtitle={
        query.data &&
        t('picker.subtitle', { activeCount: visibleLayers.length, totalCount: query.data.length })
      }
      onClose={onClose}
    >
      <QueryContent query={query} skeleton={<RowsSkeleton rowCount={8} />}>
        {renderGroups}
      </QueryContent>
      <MapLegend />
    </ModalSheet>
  );
}
