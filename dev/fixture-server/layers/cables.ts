/** Fictional undersea cables as an Overpass response. */
import { parsePositions } from './formats';

const CABLES: [name: string, operator: string, route: string][] = [
  [
    'Meridian Express',
    'Meridian Subsea',
    `5.35 43.25, 6.2 41.5, 7.6 38.6, 10 37.9, 11.6 37.4, 12.8 36.4, 14.5 35.2, 20 34.2, 25 33.2,
     28.5 32, 29.85 31.22`,
  ],
  [
    'Levant Link',
    'Eastmed Fibre',
    '15.12 37.48, 16.5 36.9, 21 35.4, 24 34.4, 28 34.2, 32.5 34.1, 35.46 33.9',
  ],
  [
    'Red Sea Gateway',
    'Meridian Subsea',
    `32.5 29.8, 32.8 29, 33.3 28.3, 34.1 27.5, 36 24.8, 38.2 21.2, 40.6 17.2, 42.2 14.6,
     43.1 13.1, 43.35 12.5, 44 12.1, 48 12.8, 53 14.2, 62 17, 72.8 19`,
  ],
  [
    'Gulf Ring',
    'Pearl Networks',
    `48.15 29.2, 50 28.2, 52 26.6, 54.5 25.8, 56 26.45, 56.6 26.55, 56.9 25.6, 59 24.2, 62 24,
     66.95 24.78`,
  ],
  ['Pontus Fibre', 'Eastmed Fibre', '28 43.18, 30.5 42.9, 35 42.8, 39 42.4, 41.62 42.15'],
  [
    'Amber Line',
    'Northlight Cable',
    '24.95 60.1, 22.5 59.45, 20.6 58.6, 19.6 56.8, 17 55.5, 15.5 54.75, 13.4 54.9, 12.1 54.25',
  ],
  ['North Sea Connect', 'Northlight Cable', '-1.4 55, 2 56.2, 5 57.3, 8 58.05'],
  [
    'Atlantic Arc',
    'Bluewater Systems',
    '-4.6 50.83, -8 50.4, -15 50, -30 48, -45 43, -60 40.5, -70 39.7, -74 40.15',
  ],
  [
    'Equator Crossing',
    'Bluewater Systems',
    '-8.9 37.95, -13 35, -19.5 30, -21 21, -27 16, -32 5, -38.5 -3.68',
  ],
  [
    'Cape Route',
    'Baobab Telecom',
    `-9.3 38.6, -12 34, -19 29.5, -19 20, -18.6 13, -15 7, -8 3, 2 2, 7 -4, 10.5 -15, 12.5 -25,
     16.5 -32, 18.4 -33.75`,
  ],
  [
    'Monsoon Cable',
    'Pearl Networks',
    `72.8 19, 72 15, 75 8, 79.5 5, 88 5.5, 95 6.3, 98.5 5, 100.5 3, 102 2, 103.4 1.15,
     103.7 1.25`,
  ],
  [
    'Jade Loop',
    'Kuroshio Networks',
    '104.3 1.35, 106 5, 111 10, 114 17, 120.8 21.2, 126 23.5, 133 29, 140 34.9',
  ],
  [
    'Pacific Span',
    'Kuroshio Networks',
    '140 34.9, 150 37, 165 42, 178 45, -170 46, -150 47, -135 46, -124 45.2',
  ],
];

export function buildCableResponse(now: number): object {
  return {
    osm3s: { timestamp_osm_base: new Date(now) },
    elements: CABLES.map(([name, operator, route], index) => ({
      type: 'way',
      id: 99_000_000_000 + index,
      geometry: parsePositions(route).map(([lon, lat]) => ({ lat, lon })),
      tags: { communication: 'line', submarine: 'yes', name, operator },
    })),
  };
}
