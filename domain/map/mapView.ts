import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';

import type { MapStyle } from '@/lib/theme';

export const MIN_ZOOM = 0.6;
export const MAX_ZOOM = 15;

export type Coordinate = [longitude: number, latitude: number];

/** A style-spec layer. Use only properties and expressions that Mapbox and MapLibre share. */
export type StyleLayer =
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

export interface MapSource {
  id: string;
  data: FeatureCollection;
  layers: StyleLayer[];
  /** Clusters points at every zoom, so that points at one coordinate never hide each other. */
  cluster?: {
    radius: number;
    properties?: Record<string, [reduce: ExpressionSpecification, map: ExpressionSpecification]>;
  };
  /** The side, in points, of the square that a tap searches. Without it, taps pass through. */
  hitboxSize?: number;
}

export interface Camera {
  center: Coordinate;
  zoom: number;
  /** Asks the view to move here. Without it, the camera only records where the view already is. */
  transitionMs?: number;
}

export interface MapPress {
  coordinate: Coordinate;
  /** The features under the tap, from the topmost source that has any. */
  features: Feature[];
  getClusterLeaves: (cluster: Feature) => Promise<Feature[]>;
}

/** `tiles`: the base map did not load, and sources are still drawn. `unavailable`: nothing is drawn. */
export type MapFailure = 'tiles' | 'unavailable';

/** A north-up Mercator map that fills its parent and only renders what it is given. */
export interface MapViewProps {
  mapStyle: MapStyle;
  /** The language of the base map's labels. */
  language: string;
  /** In draw order. The ids and their order are fixed; an unchanged source keeps its identity. */
  sources: MapSource[];
  camera: Camera;
  isInteractive: boolean;
  /** The height of whatever covers the bottom of the view. Logo and attribution stay above it. */
  bottomInset: number;
  /** Called on every frame of a movement. */
  onCameraChange?: (camera: Camera) => void;
  onFeaturePress?: (press: MapPress) => void;
  onBackgroundPress?: () => void;
  onFailure?: (failure: MapFailure) => void;
}
