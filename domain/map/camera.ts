import { type Bounds, computeBounds, wrapLongitude } from './geometry';
import { type Camera, type Coordinate, MAX_ZOOM } from './mapView';

/** The size of the map view, and how much of it the top panel and the sheet cover, in points. */
export interface Viewport {
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
}

type Pixel = [x: number, y: number];

/** The width of the world at zoom 0, in points. */
const WORLD_SIZE = 512;
const FIT_PADDING = 72;
const MAX_FIT_ZOOM_STEP = 5;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the part of the world between the insets. */
export function computeVisibleBounds({ center, zoom }: Camera, viewport: Viewport): Bounds {
  const { width, height, topInset, bottomInset } = viewport;
  const [x, y] = projectCoordinate([wrapLongitude(center[0]), center[1]], zoom);
  return [
    ...unprojectPixel([x - width / 2, y + height / 2 - bottomInset], zoom),
    ...unprojectPixel([x + width / 2, y - height / 2 + topInset], zoom),
  ];
}

/** Returns the camera that shows `coordinate` midway between the insets. */
export function centerCamera(coordinate: Coordinate, zoom: number, viewport: Viewport): Camera {
  const [x, y] = projectCoordinate(coordinate, zoom);
  const offset = (viewport.bottomInset - viewport.topInset) / 2;
  return { center: unprojectPixel([x, y + offset], zoom), zoom };
}

/** Returns a camera, closer than `currentZoom`, that spreads `coordinates` over the view. */
export function fitCamera(
  coordinates: Coordinate[],
  currentZoom: number,
  viewport: Viewport,
): Camera {
  const { center, width, height } = measureExtent(coordinates, 0);
  const visibleHeight = viewport.height - viewport.topInset - viewport.bottomInset;
  const targetSize = Math.max(Math.min(viewport.width, visibleHeight) - 2 * FIT_PADDING, 1);
  const fittedZoom = Math.log2(targetSize / Math.max(width, height));
  const zoom = Math.min(
    Math.max(fittedZoom, currentZoom + 1),
    currentZoom + MAX_FIT_ZOOM_STEP,
    MAX_ZOOM,
  );
  return centerCamera(center, zoom, viewport);
}

/** Returns the diagonal, in points, of the box around `coordinates` at `zoom`. */
export function measureSpread(coordinates: Coordinate[], zoom: number): number {
  const { width, height } = measureExtent(coordinates, zoom);
  return Math.hypot(width, height);
}

function measureExtent(
  coordinates: Coordinate[],
  zoom: number,
): { center: Coordinate; width: number; height: number } {
  const [west, south, east, north] = computeBounds(coordinates);
  const [left, top] = projectCoordinate([west, north], zoom);
  const [right, bottom] = projectCoordinate([east, south], zoom);
  const center = unprojectPixel([(left + right) / 2, (top + bottom) / 2], zoom);
  return { center, width: right - left, height: bottom - top };
}

/** Web Mercator, with the origin at 0°, 0° and y growing southward. */
function projectCoordinate([longitude, latitude]: Coordinate, zoom: number): Pixel {
  const scale = getPointsPerRadian(zoom);
  const y = -Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE));
  return [longitude * RADIANS_PER_DEGREE * scale, y * scale];
}

function unprojectPixel([x, y]: Pixel, zoom: number): Coordinate {
  const scale = getPointsPerRadian(zoom);
  return [x / scale / RADIANS_PER_DEGREE, Math.atan(Math.sinh(-y / scale)) / RADIANS_PER_DEGREE];
}

function getPointsPerRadian(zoom: number): number {
  return (WORLD_SIZE * 2 ** zoom) / (2 * Math.PI);
}
