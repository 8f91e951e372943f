/** Earthquakes in the format of a USGS summary feed. */
import { minutesToMilliseconds } from 'date-fns';

import { buildFeature, buildFeatureCollection, type Position } from './formats';

type Earthquake = [
  magnitude: number,
  locationName: string,
  position: Position,
  depthKm: number,
  ageMinutes: number,
  feltReportCount?: number,
];

const EARTHQUAKES: Earthquake[] = [
  [6.1, 'Aegean Sea', [26.6, 36.4], 24, 42, 1204],
  [4.2, 'Crete, Greece', [24.9, 35.3], 12, 25, 38],
  [4.6, '31 km NE of Ilam, Iran', [46.7, 33.8], 10, 190, 12],
  [3.4, '6 km W of Norcia, Italy', [13.02, 42.79], 9, 410, 57],
  [4.4, '18 km SE of Malatya, Türkiye', [38.45, 38.23], 8, 1900, 85],
  [4.1, 'Vrancea, Romania', [26.6, 45.6], 132, 3300, 21],
  [4.8, 'Reykjanes Ridge', [-27.2, 61.4], 10, 720],
  [5.3, 'Hindu Kush, Afghanistan', [70.8, 36.5], 204, 310, 44],
  [5.8, '84 km E of Miyako, Japan', [142.9, 39.6], 35, 130, 96],
  [4.9, '22 km SSE of Hualien City, Taiwan', [121.7, 23.8], 18, 980, 63],
  [5.4, 'Molucca Sea', [126.4, 1.2], 41, 540],
  [5.1, '96 km SW of Bengkulu, Indonesia', [101.6, -4.4], 30, 2600, 4],
  [7.0, '112 km W of Port-Vila, Vanuatu', [167.26, -17.7], 28, 5200, 31],
  [4.7, 'Fiji region', [-178.4, -18.1], 560, 860],
  [5.6, '47 km W of Ovalle, Chile', [-71.7, -30.6], 33, 660, 142],
  [4.5, '38 km S of Pinotepa Nacional, Mexico', [-98.05, 16], 16, 275, 9],
  [3.1, '9 km NW of Anza, California', [-116.75, 33.6], 13, 75, 210],
  [4.0, '88 km SE of Adak, Alaska', [-175.8, 51.3], 27, 1250],
  [5.0, 'South Sandwich Islands region', [-26.3, -57.9], 62, 7400],
];

export function buildEarthquakeFeed(now: number): object {
  return buildFeatureCollection(
    EARTHQUAKES.map(([mag, place, position, depthKm, ageMinutes, felt = null], index) => {
      const id = `fx${1000 + index}`;
      const time = now - minutesToMilliseconds(ageMinutes);
      const updated = time + minutesToMilliseconds(15);
      const properties = { mag, place, time, updated, felt, ids: `,${id},`, type: 'earthquake' };
      return { ...buildFeature('Point', [...position, depthKm], properties), id };
    }),
  );
}
