import 'maplibre-gl/dist/maplibre-gl.css';
import { AppText } from '@/components/ui/AppText';
import type { MapSource, MapViewProps } from '@/domain/map/mapView';
import { PALETTES, SPACING } from '@/lib/theme';
import type { Map as MapLibre, MapMouseEvent } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildBasemapLayers } from './basemapStyle';
import { createMap, findPress, loadImages, setLayer, setSource } from './mapLibre';

declare global {
  // For end-to-end tests, which cannot inspect a canvas through the DOM.
  var tripointMap: MapLibre | undefined;
  var tripointMiniMap: MapLibre | undefined;
}

/** The browser preview's stand-in for Mapbox. It needs no token and no network. */
export function MapLibreMap(props: MapViewProps): ReactNode {
  const { mapStyle, language, sources, camera, bottomInset } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [initialProps] = useState(props);
  const [map, setMap] = useState<MapLibre>();

  const handleClick = useEffectEvent((event: MapMouseEvent) => {
    const press = findPress(event, sources);
    if (press) props.onFeaturePress?.(press);
    else props.onBackgroundPress?.();
  });
  const handleMove = useEffectEvent((target: MapLibre) =>
    props.onCameraChange?.({ center: target.getCenter().toArray(), zoom: target.getZoom() }),
  );
  const handleError = useEffectEvent((error: unknown) => {
    console.warn(error);
    props.onFailure?.('tiles');
  });

  useEffect(() => {
    const createdMap = createMap(containerRef.current!, initialProps);
    let isRemoved = false;
    createdMap.on('error', ({ error }) => handleError(error));
    loadImages(createdMap).then(
      () => {
        createdMap.on('move', () => handleMove(createdMap));
        createdMap.on('click', (event) => handleClick(event));
        globalThis[initialProps.isInteractive ? 'tripointMap' : 'tripointMiniMap'] = createdMap;
        setMap(createdMap);
      },
      (error) => isRemoved || handleError(error),
    );
    return () => {
      isRemoved = true;
      createdMap.remove();
    };
  }, [initialProps]);

  useEffect(() => {
    const { center, zoom, transitionMs } = camera;
    // A tab that was hidden until this render has not reported its size yet.
    if (transitionMs !== undefined) map?.resize().flyTo({ center, zoom, duration: transitionMs });
  }, [map, camera]);

  return (
    <View style={styles.container}>
      <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />
      {map && <Basemap map={map} mapStyle={mapStyle} language={language} />}
      {map && sources.map((source) => <Source key={source.id} map={map} source={source} />)}
      <AppText color="textSecondary" style={[styles.attribution, { bottom: bottomInset }]}>
        Natural Earth · GeoNames
      </AppText>
    </View>
  );
}

function Basemap({
  map,
  mapStyle,
  language,
}: { map: MapLibre } & Pick<MapViewProps, 'mapStyle' | 'language'>): null {
  useEffect(() => {
    buildBasemapLayers(PALETTES[mapStyle], language).forEach((layer) => setLayer(map, layer));
  }, [map, mapStyle, language]);
  return null;
}

function Source({ map, source }: { map: MapLibre; source: MapSource }): null {
  useEffect(() => setSource(map, source), [map, source]);
  return null;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  attribution: { position: 'absolute', left: SPACING.lg, fontSize: 9, pointerEvents: 'none' },
});
