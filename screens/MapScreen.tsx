import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapCanvas } from '@/components/map/MapCanvas';
import { WORLD_BOUNDS } from '@/domain/map/geometry';
import type { Coordinate } from '@/domain/map/mapView';
import { useMapData } from '@/hooks/map/useMapData';
import { useMapSources } from '@/hooks/map/useMapSources';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import type { TabScreenProps } from '@/lib/routes';
import { SPACING } from '@/lib/theme';

import { LocateButton } from './map/LocateButton';
import { MapControls } from './map/MapControls';
import { MapNotice } from './map/MapNotice';
import { MapTopPanel } from './map/MapTopPanel';
import { MapSheet } from './map/sheet/MapSheet';
import { SheetContent } from './map/sheet/SheetContent';
import { useMapCamera } from './map/useMapCamera';
import { useMapFailure } from './map/useMapFailure';
import { useMapFocus } from './map/useMapFocus';
import { useSelection } from './map/useSelection';

const LOCATE_ZOOM = 6;

export function MapScreen({ route }: TabScreenProps<'Map'>): ReactNode {
  const insets = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState(0);
  const [deviceCoordinate, setDeviceCoordinate] = useState<Coordinate>();
  const mapCamera = useMapCamera();
  const mapFailure = useMapFailure();
  const hasMap = mapFailure.failure !== 'unavailable';
  const data = useMapData(hasMap ? mapCamera.bounds : WORLD_BOUNDS);
  const selection = useSelection(data.items, mapCamera);
  const selectionKey = selection.itemId ?? selection.clusterItemIds?.join();
  const hasSelection = selectionKey !== undefined;
  const sources = useMapSources({
    features: data.features,
    aircraft: data.aircraft,
    selectedItem: selection.item,
    deviceCoordinate,
    zoom: mapCamera.camera.zoom,
  });

  useMapFocus(route.params, mapCamera, selection);
  useHardwareBack(useIsFocused() && hasSelection, selection.closeSelection);

  function showDevice(coordinate: Coordinate): void {
    setDeviceCoordinate(coordinate);
    selection.clearSelection();
    mapCamera.centerCoordinate(coordinate, Math.max(mapCamera.camera.zoom, LOCATE_ZOOM));
  }

  return (
    <View onLayout={mapCamera.handleLayout} style={styles.screen}>
      <MapCanvas
        key={mapFailure.reloadCount}
        isInteractive
        sources={sources}
        camera={mapCamera.camera}
        bottomInset={sheetHeight}
        onCameraChange={mapCamera.handleCameraChange}
        onFeaturePress={selection.handleFeaturePress}
        onBackgroundPress={selection.clearSelection}
        onFailure={mapFailure.reportFailure}
      />
      <View style={[styles.overlay, { marginTop: insets.top }]}>
        <MapTopPanel data={data} />
        <View style={styles.controlRow}>
          <View style={styles.notice}>
            <MapNotice
              data={data}
              mapCamera={mapCamera}
              mapFailure={mapFailure}
              hasSelection={hasSelection}
            />
          </View>
          <MapControls onOpenLayers={selection.clearSelection} />
        </View>
      </View>
      <MapSheet
        viewport={mapCamera.viewport}
        contentKey={selectionKey}
        control={hasMap && <LocateButton onLocate={showDevice} />}
        onDismiss={hasSelection ? selection.clearSelection : undefined}
        onHeightChange={setSheetHeight}
      >
        {(measurer) => (
          <SheetContent
            data={data}
            bounds={hasMap ? mapCamera.bounds : undefined}
            selection={selection}
            measurer={measurer}
          />
        )}
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  overlay: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  controlRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  notice: { flex: 1 },
});
