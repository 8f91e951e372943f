/** Fictional pipelines in the formats of Global Energy Monitor and the EIA. */
import { buildFeature, buildFeatureCollection, parsePositions } from './formats';

type Pipeline = [name: string, fuel: string, barrelsPerDay: number, route: string, status?: string];

const PIPELINES: Pipeline[] = [
  [
    'Caspian–Mediterranean Oil Pipeline',
    'Oil',
    1_200_000,
    '49.4 40.2, 47 40.7, 44.9 41.6, 42.8 41.5, 41.3 40, 38 39.7, 36.5 38.4, 35.9 36.9',
  ],
  [
    'Anatolia–Adriatic Gas Pipeline',
    'Gas',
    280_000,
    '41.3 40, 37 39.9, 32.5 39.5, 28.5 40, 26.4 40.9, 23 40.9, 19.4 40.8, 18.3 40.3',
  ],
  [
    'Volga–Danube Oil Pipeline',
    'Oil',
    1_000_000,
    '52.3 54.9, 45 53.2, 36 52.9, 29.2 52, 25.1 50.1, 22.3 48.6, 18.9 47.3',
  ],
  [
    'Sahara–Sicily Gas Pipeline',
    'Gas',
    560_000,
    '3.3 32.9, 8.3 35.2, 11 36.9, 12.6 37.7, 15.5 38.2',
  ],
  ['Trans-Arabian Oil Pipeline', 'Oil', 5_000_000, '49.7 25.9, 46 25, 42 24.6, 38.2 24'],
  ['Tigris Export Pipeline', 'Oil', 450_000, '44.3 35.5, 42.5 37.1, 39 37.1, 35.9 36.9', 'idled'],
  ['North Sea Gas Trunk', 'Gas', 430_000, '6.9 62.8, 3.5 61.5, 1.9 58.4, 0.1 53.7'],
  ['Steppe Gas Corridor', 'Gas', 950_000, '62.3 37.4, 64.5 39.7, 69.6 42.3, 80.4 44.2, 87.6 43.8'],
  ['Amur Oil Pipeline', 'Oil', 1_600_000, '98 55.9, 112 60, 124 54, 135 48.6, 133 42.8'],
  [
    'Great Lakes Crude Line',
    'Oil',
    216_000,
    '31.3 1.4, 31.6 -1.5, 34.5 -4.4, 39.1 -5',
    'construction',
  ],
  ['Andes–Atlantic Gas Pipeline', 'Gas', 190_000, '-63.2 -17.8, -57.7 -19, -51 -21, -47.1 -22.8'],
];

export function buildGemPipelines(): object {
  return buildFeatureCollection(
    PIPELINES.map(([name, fuel, barrelsPerDay, route, status = 'operating'], index) =>
      buildFeature('LineString', parsePositions(route), {
        ProjectID: `P9${1000 + index}`,
        PipelineName: name,
        Fuel: fuel,
        Status: status,
        Owner: `Continental ${fuel} Transit [100.00%]`,
        CapacityBOEd: String(barrelsPerDay),
      }),
    ),
  );
}

export function buildEiaPipelines(serviceName: string): object {
  const segment = serviceName.startsWith('Crude')
    ? buildFeature('LineString', parsePositions('-103 48, -97.4 42.8, -96.8 36, -94 29.9'), {
        Opername: 'PRAIRIE MIDSTREAM',
        Pipename: 'Plains to Gulf',
      })
    : buildFeature('LineString', parsePositions('-97.5 28, -91 30.8, -84 33.6, -74.3 40.6'), {
        Operator: 'Seaboard Transmission',
        TYPEPIPE: 'Interstate',
        Status: 'Operating',
      });
  return buildFeatureCollection([segment]);
}
