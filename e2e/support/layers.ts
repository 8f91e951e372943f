import type { Backend } from './backend';

export { HIGH_ALTITUDE_AIRCRAFT } from '@/dev/fixture-server/layers/aircraft';

const AIRCRAFT_SOURCE_ID = 'adsb-lol';
const SOURCE_IDS = [
  AIRCRAFT_SOURCE_ID,
  'eia-pipelines',
  'feodo-tracker',
  'gdacs-rss',
  'gem-pipelines',
  'nasa-eonet',
  'nifc-wfigs',
  'nws-alerts',
  'osm-cables',
  'spamhaus-asndrop',
  'ucdp-candidate',
  'usgs-earthquakes',
  'wikidata-sites',
];

/** Fills every layer that has its own sources: all but incidents and those made from stories. */
export async function pollLayers(backend: Backend): Promise<void> {
  await Promise.all(SOURCE_IDS.map((sourceId) => backend.pollSources(sourceId)));
}

export async function pollAircraft(backend: Backend): Promise<void> {
  await backend.pollSources(AIRCRAFT_SOURCE_ID);
}

/** Makes the upstream repeat its current response, so that no position is updated again. */
export async function freezeAircraft(backend: Backend): Promise<void> {
  await backend.callFixtures('POST', '/layers/control/aircraft/freeze');
}
