/** A monthly release of the UCDP Candidate Events Dataset. The figures are invented. */
import { parsePositions } from './formats';

type Front = [country: string, province: string, deathsPerEvent: number, positions: string];

const FRONTS: Front[] = [
  ['Ukraine', 'Donetsk oblast', 38, '37.2 48.3, 37.7 48.5, 38 48.9, 37.8 49.1, 36.8 47.9'],
  ['Ukraine', 'Kharkiv oblast', 16, '37.7 49.7, 37.2 50.1'],
  ['Ukraine', 'Zaporizhzhia oblast', 14, '36.3 47.7, 35.8 47.5, 35.3 47.5'],
  ['Ukraine', 'Kherson oblast', 7, '32.6 46.6, 33.2 46.8'],
  ['Israel', 'Gaza Strip', 22, '34.4 31.5, 34.3 31.3'],
  ['Syria', 'Deir ez Zor governorate', 4, '40.1 35.3, 40.5 35, 40.8 34.6'],
  ['Yemen (North Yemen)', 'Marib governorate', 6, '45.3 15.4, 44.9 15.8, 45.4 14.9'],
  ['Sudan', 'North Darfur state', 64, '25.3 13.6, 24.8 14, 25.5 13.1, 24.3 13.7'],
  ['Sudan', 'South Kordofan state', 21, '29.7 11, 29.6 11.6, 29.9 12.1'],
  ['Ethiopia', 'Amhara state', 11, '37.4 11.6, 37.9 11.8, 37.3 11, 38.5 11.8'],
  ['Somalia', 'Lower Shabelle region', 13, '44.5 1.8, 45 2.1, 45.5 2.6'],
  ['DR Congo (Zaire)', 'Nord Kivu province', 19, '29.2 -1.5, 29.3 -0.9, 29.2 -0.3, 28.8 -2'],
  ['Burkina Faso', 'Sahel region', 17, '-1.6 14.1, -1 14.2, -0.4 14.1, 0.1 13.8'],
  ['Mali', 'Mopti region', 8, '-4.2 14.5, -3.6 14.3, -3.1 14.8'],
  ['Nigeria', 'Borno state', 15, '13.2 11.8, 13.7 11.5, 13.5 12.4'],
  ['Pakistan', 'Khyber Pakhtunkhwa province', 9, '70.1 33, 70.6 32.9, 69.8 32.4'],
  ['Myanmar (Burma)', 'Sagaing region', 12, '95.1 22.1, 95.6 22.5, 95.4 23.1'],
  ['Haiti', 'Ouest department', 10, '-72.3 18.55, -72.5 19'],
  ['Colombia', 'Cauca department', 2, '-76.6 2.5, -76.3 3'],
  ['Mexico', 'Sinaloa state', 9, '-107.4 24.8, -107 24.3'],
];

const HEADER =
  'id,side_a,side_b,where_prec,adm_1,latitude,longitude,country,date_start,date_end,deaths_civilians,best';

export function buildConflictRelease(year: number, month: number): string {
  const events = FRONTS.flatMap(([country, province, deathCount, positions]) =>
    parsePositions(positions).map((position) => ({ country, province, deathCount, position })),
  );
  const rows = events.map(({ country, province, deathCount, position }, index) => {
    const day = new Date(Date.UTC(year, month - 1, 28 - (index % 9))).toISOString().slice(0, 10);
    const date = `${day} 00:00:00.000`;
    const id = (year * 100 + month) * 1000 + index;
    const location = [1, province, position[1], position[0], country];
    const deaths = [Math.floor(deathCount / 5), deathCount];
    return [id, 'Government forces', 'Opposing forces', ...location, date, date, ...deaths].join();
  });
  return [HEADER, ...rows, ''].join('\n');
}
