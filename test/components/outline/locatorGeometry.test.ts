import { polygonArea, polygonContains } from 'd3-polygon';

import { layOutCountryLabels } from '@/components/outline/countryLabels';
import { type CountryRing, projectLocator } from '@/components/outline/locatorGeometry';
import type { Point } from '@/components/outline/projectGeometry';

const PIN_POINT: Point = [180, 64];
const SIZE = { width: 360, height: 128 };

function findCountryAtPin(latitude: number, longitude: number) {
  const { rings } = projectLocator({
    latitude,
    longitude,
    pinPoint: PIN_POINT,
    scale: 1200,
    ...SIZE,
  });
  return rings.find((ring) => polygonContains(ring.points, PIN_POINT))?.countryCode;
}

function buildRing(countryCode: string, left: number, right: number): CountryRing {
  return {
    countryCode,
    points: [
      [left, 0],
      [right, 0],
      [right, 128],
      [left, 128],
    ],
  };
}

function layOutLabels(rings: CountryRing[]) {
  return layOutCountryLabels(rings, {
    bounds: { left: 0, top: 0, ...SIZE },
    pinBox: { left: 158, top: 0, width: 44, height: 128 },
    formatCountry: (countryCode) => `Land ${countryCode}`,
  });
}

test.each([
  ['Kyiv', 50.45, 30.52, 'UA'],
  ['Simferopol', 44.95, 34.1, 'UA'],
  ['Mandalay', 21.97, 96.08, 'MM'],
  ['Pristina', 42.66, 21.17, 'XK'],
  ['Santiago', -33.45, -70.67, 'CL'],
  ['Chukotka, east of the antimeridian', 67, -177, 'RU'],
])('the pin of %s lies in its country', (_name, latitude, longitude, countryCode) => {
  expect(findCountryAtPin(latitude, longitude)).toBe(countryCode);
});

test('a pin in the Black Sea lies in no country', () => {
  expect(findCountryAtPin(43.4, 34.3)).toBeUndefined();
});

test('a country with two parts in view is named once', () => {
  expect(layOutLabels([buildRing('AA', 0, 150), buildRing('AA', 210, 360)])).toHaveLength(1);
});

test('a country that is narrower than its name has no label', () => {
  expect(layOutLabels([buildRing('AA', 0, 40)])).toEqual([]);
});

test('a label that would overlap the pin is left out', () => {
  expect(layOutLabels([buildRing('AA', 130, 230)])).toEqual([]);
});

test.each([179.9, -179.9])(
  'at longitude %d, land is drawn on both sides of the pin',
  (longitude) => {
    const { rings } = projectLocator({
      latitude: 67.5,
      longitude,
      pinPoint: PIN_POINT,
      scale: 1200,
      ...SIZE,
    });

    const isLand = (x: number) => rings.some((ring) => polygonContains(ring.points, [x, 64]));

    expect([140, 220].map(isLand)).toEqual([true, true]);
  },
);

test('far inland, the tiles cover the whole view', () => {
  const { rings } = projectLocator({
    latitude: 60,
    longitude: 100,
    pinPoint: PIN_POINT,
    scale: 1200,
    ...SIZE,
  });

  const area = rings.reduce((sum, ring) => sum + Math.abs(polygonArea(ring.points)), 0);

  expect(area).toBeCloseTo(SIZE.width * SIZE.height);
});
