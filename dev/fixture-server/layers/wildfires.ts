/** US wildfires in the format of the NIFC WFIGS incident layer. */
import { hoursToMilliseconds } from 'date-fns';

import { buildFeature, buildFeatureCollection, type Position } from './formats';

type Wildfire = [name: string, state: string, position: Position, acres: number, percent: number];

const WILDFIRES: Wildfire[] = [
  ['JUNIPER RIDGE', 'CA', [-118.6, 34.6], 18_400, 25],
  ['Dry Fork', 'OR', [-120.4, 44.3], 6_200, 60],
  ['MESA VERDE CANYON', 'AZ', [-111.3, 34.1], 2_900, 10],
  ['Antelope Draw', 'TX', [-101.4, 35.8], 74_000, 15],
  ['Cold Spring', 'ID', [-115.2, 44.9], 850, 90],
];

export function buildWildfireLayer(now: number): object {
  return buildFeatureCollection(
    WILDFIRES.map(([name, state, position, acres, percent], index) =>
      buildFeature('Point', position, {
        UniqueFireIdentifier: `FIXTURE-${state}-${index}`,
        IncidentName: name,
        IncidentTypeCategory: 'WF',
        IncidentSize: acres,
        PercentContained: percent,
        TotalIncidentPersonnel: Math.round(Math.sqrt(acres) * 4),
        POOState: `US-${state}`,
        FireDiscoveryDateTime: now - hoursToMilliseconds(20 + index * 31),
        ModifiedOnDateTime_dt: now - hoursToMilliseconds(1 + index),
      }),
    ),
  );
}
