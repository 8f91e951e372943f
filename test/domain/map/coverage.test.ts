import type { CoverageArea } from '@/adapters/api/generated';
import { computeVisibleBounds } from '@/domain/map/camera';
import { isUncoveredView } from '@/domain/map/coverage';
import type { Camera } from '@/domain/map/mapView';

const VIEWPORT = { width: 390, height: 760, topInset: 0, bottomInset: 0 };
const AREAS: CoverageArea[] = [{ name: 'Seattle', bbox: [-122.5, 47.4, -122.2, 47.8] }];

test.each<[string, boolean, Camera]>([
  ['Chicago', true, { center: [-87.63, 41.88], zoom: 9 }],
  ['Miami Beach', true, { center: [-80.12, 25.79], zoom: 13 }],
  ['Honolulu', true, { center: [-157.86, 21.31], zoom: 10 }],
  ['Seattle', false, { center: [-122.33, 47.61], zoom: 9 }],
  ['Paris', false, { center: [2.35, 48.86], zoom: 9 }],
  ['the whole continent', false, { center: [-85, 38], zoom: 2 }],
])('a view of %s is an uncovered US area: %s', (_name, expected, camera) => {
  expect(isUncoveredView(camera, computeVisibleBounds(camera, VIEWPORT), AREAS)).toBe(expected);
});
