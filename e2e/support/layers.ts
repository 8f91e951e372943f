import { subMinutes } from 'date-fns/subMinutes';

import type { Backend } from './backend';

const AIRCRAFT_SOURCE_ID = 'adsb-lol';

export async function pollAircraft(backend: Backend): Promise<void> {
  await backend.pollSources(AIRCRAFT_SOURCE_ID);
}

/** Polls moving aircraft over the quarter of an hour that ends at `now`, which gives each a track. */
export async function recordAircraftTracks(backend: Backend, now: number): Promise<void> {
  await backend.callFixtures('POST', '/layers/control/aircraft/start');
  for (const minuteCount of [15, 12, 9, 6, 3, 0]) {
    await backend.setClock(subMinutes(now, minuteCount));
    await pollAircraft(backend);
  }
}

/** Makes the upstream repeat its current response, so that no position is updated again. */
export async function freezeAircraft(backend: Backend): Promise<void> {
  await backend.callFixtures('POST', '/layers/control/aircraft/freeze');
}
