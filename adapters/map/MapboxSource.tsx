import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { Feature, FeatureCollection } from 'geojson';
import {
  type ComponentProps,
  type JSXElementConstructor,
  memo,
  type ReactElement,
  type ReactNode,
  useRef,
} from 'react';
import { PixelRatio, Platform } from 'react-native';

import { type MapSource, type MapViewProps, MAX_ZOOM, type StyleLayer } from '@/domain/map/mapView';

type ShapeSourceProps = ComponentProps<typeof ShapeSource>;
type LayerProps = Omit<ComponentProps<typeof FillLayer>, 'style'> & { style: object };

const LAYER_COMPONENTS: Record<StyleLayer['type'], JSXElementConstructor<LayerProps>> = {
  fill: FillLayer,
  line: LineLayer,
  circle: CircleLayer,
  symbol: SymbolLayer,
};

interface MapboxSourceProps extends Pick<MapViewProps, 'onFeaturePress'> {
  source: MapSource;
}

/** Memoised, because ShapeSource serialises all its features on every render. */
export const MapboxSource = memo(function MapboxSource({
  source: { id, data, layers, cluster, hitboxSize },
  onFeaturePress,
}: MapboxSourceProps): ReactNode {
  const sourceRef = useRef<ShapeSource>(null);

  async function getClusterLeaves(clusterFeature: Feature): Promise<Feature[]> {
    const leaves: FeatureCollection | undefined = await sourceRef.current?.getClusterLeaves(
      clusterFeature,
      clusterFeature.properties?.point_count,
      0,
    );
    return leaves?.features ?? [];
  }

  const handlePress: ShapeSourceProps['onPress'] = ({ features, coordinates }) =>
    onFeaturePress?.({
      features,
      coordinate: [coordinates.longitude, coordinates.latitude],
      getClusterLeaves,
    });

  return (
    <ShapeSource
      ref={sourceRef}
      id={id}
      shape={data}
      {...(cluster && {
        cluster: true,
        clusterRadius: cluster.radius,
        clusterMaxZoomLevel: MAX_ZOOM,
        clusterProperties: cluster.properties,
      })}
      {...(hitboxSize !== undefined && { hitbox: buildHitbox(hitboxSize), onPress: handlePress })}
    >
      {layers.map(renderLayer)}
    </ShapeSource>
  );
});

/** The library reads `hitbox` as points on iOS and as physical pixels on Android. */
function buildHitbox(size: number): ShapeSourceProps['hitbox'] {
  const side = Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(size) : size;
  return { width: side, height: side };
}

function renderLayer({
  id,
  type,
  filter,
  minzoom,
  maxzoom,
  layout,
  paint,
}: StyleLayer): ReactElement {
  const Layer = LAYER_COMPONENTS[type];
  const style = Object.fromEntries(
    Object.entries({ ...layout, ...paint }).map(([name, value]) => [toCamelCase(name), value]),
  );
  return (
    <Layer
      key={id}
      id={id}
      filter={filter as LayerProps['filter']}
      minZoomLevel={minzoom}
      maxZoomLevel={maxzoom}
      style={style}
    />
  );
}

function toCamelCase(name: string): string {
  return name.replace(/-(\w)/g, (_match, letter: string) => letter.toUpperCase());
}
