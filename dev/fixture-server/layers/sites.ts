/** Well-known nuclear plants and military bases as Wikidata query results. */
import type { Position } from './formats';

const ENTITY_URL = 'http://www.wikidata.org/entity/';
const BASE_CLASSES = { air: 'Q695850', naval: 'Q1324633', other: 'Q245016' };

type Row = Record<string, string>;
type Plant = [name: string, country: string, position: Position, mw: number, status?: string];
type Base = [name: string, country: string, position: Position, type: keyof typeof BASE_CLASSES];

const PLANTS: Plant[] = [
  ['Zaporizhzhia', 'Ukraine', [34.586, 47.512], 5700, 'shut down'],
  ['Rivne', 'Ukraine', [25.892, 51.328], 2835],
  ['Cernavodă', 'Romania', [28.057, 44.322], 1400],
  ['Kozloduy', 'Bulgaria', [23.771, 43.746], 2000],
  ['Paks', 'Hungary', [18.854, 46.573], 2000],
  ['Akkuyu', 'Türkiye', [33.541, 36.144], 4800, 'building or structure under construction'],
  ['El Dabaa', 'Egypt', [28.498, 31.044], 4800, 'building or structure under construction'],
  ['Metsamor', 'Armenia', [44.149, 40.181], 440],
  ['Bushehr', 'Iran', [50.886, 28.83], 1000],
  ['Barakah', 'United Arab Emirates', [52.232, 23.968], 5600],
  ['Gravelines', 'France', [2.136, 51.015], 5460],
  ['Olkiluoto', 'Finland', [21.441, 61.237], 3380],
  ['Ignalina', 'Lithuania', [26.56, 55.604], 2600, 'decommissioned'],
  ['Kudankulam', 'India', [77.713, 8.168], 2000],
  ['Taishan', 'China', [112.982, 21.918], 3500],
  ['Kori', 'South Korea', [129.3, 35.317], 7400],
  ['Palo Verde', 'United States', [-112.865, 33.389], 3937],
  ['Bruce', 'Canada', [-81.599, 44.325], 6550],
  ['Angra', 'Brazil', [-44.457, -23.008], 1990],
  ['Koeberg', 'South Africa', [18.432, -33.676], 1860],
];

const BASES: Base[] = [
  ['Ramstein Air Base', 'Germany', [7.6, 49.437], 'air'],
  ['Incirlik Air Base', 'Türkiye', [35.426, 37.002], 'air'],
  ['Mihail Kogălniceanu Air Base', 'Romania', [28.488, 44.362], 'air'],
  ['Naval Air Station Sigonella', 'Italy', [14.922, 37.402], 'air'],
  ['Crete Naval Base', 'Greece', [24.14, 35.49], 'naval'],
  ['RAF Akrotiri', 'United Kingdom', [32.988, 34.59], 'air'],
  ['Novorossiysk Naval Base', 'Russia', [37.83, 44.715], 'naval'],
  ['Baltiysk Naval Base', 'Russia', [19.91, 54.64], 'naval'],
  ['Toulon Naval Base', 'France', [5.915, 43.118], 'naval'],
  ['Naval Station Rota', 'Spain', [-6.35, 36.62], 'naval'],
  ['Al Udeid Air Base', 'Qatar', [51.315, 25.117], 'air'],
  ['Camp Lemonnier', 'Djibouti', [43.148, 11.544], 'other'],
  ['Kadena Air Base', 'Japan', [127.768, 26.356], 'air'],
  ['Yulin Naval Base', 'China', [109.69, 18.21], 'naval'],
  ['Camp Humphreys', 'South Korea', [127.03, 36.967], 'other'],
  ['Naval Station Norfolk', 'United States', [-76.31, 36.945], 'naval'],
  ['Nellis Air Force Base', 'United States', [-115.034, 36.236], 'air'],
  ['RAAF Base Tindal', 'Australia', [132.378, -14.521], 'air'],
];

export function buildSiteResults(query: string): object {
  const rows = query.includes('?capacity') ? PLANTS.map(buildPlantRow) : BASES.map(buildBaseRow);
  const bindings = rows.map((row) =>
    Object.fromEntries(Object.entries(row).map(([name, value]) => [name, { value }])),
  );
  return { head: { vars: Object.keys(rows[0] ?? {}) }, results: { bindings } };
}

function buildPlantRow(
  [name, country, position, mw, status = 'in use']: Plant,
  index: number,
): Row {
  const site = buildSiteRow(1000 + index, `${name} Nuclear Power Plant`, country, position);
  return { ...site, statusLabel: status, capacity: String(mw) };
}

function buildBaseRow([name, country, position, type]: Base, index: number): Row {
  const site = buildSiteRow(2000 + index, name, country, position);
  return { ...site, class: ENTITY_URL + BASE_CLASSES[type] };
}

function buildSiteRow(
  id: number,
  itemLabel: string,
  countryLabel: string,
  position: Position,
): Row {
  const coord = `Point(${position.join(' ')})`;
  return { item: `${ENTITY_URL}Q99999${id}`, itemLabel, countryLabel, coord };
}
