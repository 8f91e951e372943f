import {
  type MapPress,
  type MapSource,
  type MapViewProps,
  MAX_ZOOM,
  MIN_ZOOM,
  type StyleLayer,
} from '@/domain/map/mapView';
import { getGlyphImageId, GLYPH_SCALE, GLYPHS } from '@/lib/map/glyphs';
import { FONTS } from '@/lib/theme';
import { Asset } from 'expo-asset';
import {
  type GeoJSONSource,
  type LayerSpecification,
  Map as MapLibre,
  type MapMouseEvent,
  setWorkerCount,
  setWorkerUrl,
} from 'maplibre-gl';

import { BASEMAP_SOURCES, drawGridImage, GRID_IMAGE_ID } from './basemapStyle';

/** The preview has no streets, so a mini-map stays far enough out to show coasts and towns. */
const MAX_MINI_MAP_ZOOM = 9.2;

setWorkerUrl('/maplibre-gl-worker.mjs');
// With the default of one worker, markers wait until the base map has been parsed.
setWorkerCount(3);

export function createMap(
  container: HTMLElement,
  { camera, isInteractive }: Pick<MapViewProps, 'camera' | 'isInteractive'>,
): MapLibre {
  const map = new MapLibre({
    container,
    style: { version: 8, sources: BASEMAP_SOURCES, layers: [], transition: { duration: 0 } },
    center: camera.center,
    zoom: camera.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: isInteractive ? MAX_ZOOM : MAX_MINI_MAP_ZOOM,
    interactive: isInteractive,
    dragRotate: false,
    maxPitch: 0,
    fadeDuration: 0,
    attributionControl: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}

/** Resolves once `map` accepts sources and layers. */
export async function loadImages(map: MapLibre): Promise<void> {
  const [glyphs] = await Promise.all([
    Promise.all(
      Object.entries(GLYPHS).map(async ([name, asset]) => ({
        name,
        image: (await map.loadImage(Asset.fromModule(asset).uri)).data,
      })),
    ),
    map.once('style.load'),
  ]);
  map.addImage(GRID_IMAGE_ID, drawGridImage());
  for (const { name, image } of glyphs) {
    map.addImage(getGlyphImageId(name), image, { sdf: true, pixelRatio: GLYPH_SCALE });
  }
}

export function setSource(map: MapLibre, { id, data, layers, cluster }: MapSource): void {
  const existingSource = map.getSource<GeoJSONSource>(id);
  if (existingSource) {
    void existingSource.setData(data);
  } else {
    map.addSource(id, {
      type: 'geojson',
      data,
      ...(cluster && {
        cluster: true,
        clusterRadius: cluster.radius,
        clusterMaxZoom: MAX_ZOOM,
        clusterProperties: cluster.properties ?? {},
      }),
    });
  }
  layers.forEach((layer) => setLayer(map, { ...replaceFont(layer), source: id }));
}

/** Adds `layer`, or restyles it in its current position. */
export function setLayer(map: MapLibre, layer: LayerSpecification): void {
  if (!map.getLayer(layer.id)) {
    map.addLayer(layer);
    return;
  }
  for (const [name, value] of Object.entries(layer.paint ?? {})) {
    map.setPaintProperty(layer.id, name as Parameters<MapLibre['setPaintProperty']>[1], value);
  }
  for (const [name, value] of Object.entries(layer.layout ?? {})) {
    map.setLayoutProperty(layer.id, name as Parameters<MapLibre['setLayoutProperty']>[1], value);
  }
}

/** Searches the sources from the top down, as the native library does. */
export function findPress(
  { target: map, point: { x, y }, lngLat }: MapMouseEvent,
  sources: MapSource[],
): MapPress | undefined {
  for (const { id, layers, hitboxSize } of [...sources].reverse()) {
    if (hitboxSize === undefined) continue;
    const radius = hitboxSize / 2;
    const features = map.queryRenderedFeatures(
      [
        [x - radius, y - radius],
        [x + radius, y + radius],
      ],
      { layers: layers.map((layer) => layer.id) },
    );
    if (features.length === 0) continue;
    return {
      features,
      coordinate: lngLat.wrap().toArray(),
      getClusterLeaves: async ({ properties }) =>
        (await map
          .getSource<GeoJSONSource>(id)
          ?.getClusterLeaves(properties?.cluster_id, properties?.point_count, 0)) ?? [],
    };
  }
  return undefined;
}

/** Mapbox's fonts are not available here, so text uses a font that the page has loaded. */
function replaceFont(layer: StyleLayer): StyleLayer {
  if (layer.type !== 'symbol') return layer;
  return { ...layer, layout: { ...layer.layout, 'text-font': [FONTS.bold] } };
}
