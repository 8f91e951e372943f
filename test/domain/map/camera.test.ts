import { centerCamera, computeVisibleBounds, fitCamera } from '@/domain/map/camera';
import { hasIntersection } from '@/domain/map/geometry';
import type { Coordinate } from '@/domain/map/mapView';

const VIEWPORT = { width: 512, height: 800, topInset: 100, bottomInset: 300 };

test('at zoom 1, 512 points span half of the world', () => {
  const [west, , east] = computeVisibleBounds({ center: [0, 0], zoom: 1 }, VIEWPORT);

  expect(east - west).toBeCloseTo(180);
});

test('a view of the antimeridian contains points on both sides', () => {
  const bounds = computeVisibleBounds({ center: [179, 0], zoom: 4 }, VIEWPORT);

  expect(hasIntersection([175, 0, 175, 0], bounds)).toBe(true);
  expect(hasIntersection([-175, 0, -175, 0], bounds)).toBe(true);
});

test('a centred coordinate lies midway between the insets', () => {
  const [, south, , north] = computeVisibleBounds(centerCamera([20, 0], 5, VIEWPORT), VIEWPORT);

  expect(south).toBeCloseTo(-north);
});

test('a fitted camera shows every coordinate', () => {
  const coordinates: Coordinate[] = [
    [10, 50],
    [14, 58],
  ];

  const bounds = computeVisibleBounds(fitCamera(coordinates, 1, VIEWPORT), VIEWPORT);

  expect(coordinates.every((point) => hasIntersection([...point, ...point], bounds))).toBe(true);
});

test('a fitted camera is always closer than the current one', () => {
  const coordinates: Coordinate[] = [
    [-60, 0],
    [60, 0],
  ];

  expect(fitCamera(coordinates, 3, VIEWPORT).zoom).toBe(4);
});
