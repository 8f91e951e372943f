import type { Page } from '@playwright/test';
import { subMinutes } from 'date-fns/subMinutes';

import type { IncidentList, IncidentSummary } from '@/adapters/api/generated/types.gen';
import { OPERATOR_KEY } from '@/dev/fixture-server/environment';

import type { Backend } from './backend';
import { setStartTime } from './clock';
import { SERVER_URLS } from './environment';

/** The addresses of fixture incidents. */
export const WAREHOUSE_FIRE = '1200 block of Harbor Ave SW';
export const FREEWAY_CRASH = 'I-110 S & W Slauson Ave';
export const DOWNED_WIRE = '4800 block of Manor Rd';

const SOURCE_PREFIXES = ['seattle-', 'austin-', 'chp', 'caltrans-'];
const JOB_NAMES = [
  'transcribe-radio-calls',
  'attach-radio-calls',
  'capture-snapshots',
  'generate-incident-reports',
];

/** Starts every clock at a fixed time, and ingests the incidents of that time. */
export async function prepareIncidents(page: Page, backend: Backend) {
  await setStartTime(page, backend);
  await ingestIncidents(backend, new Date(await page.evaluate(() => Date.now())));
}

/** Ingests the fixture incidents and their media through the real pipeline. */
export async function ingestIncidents(backend: Backend, now = new Date()) {
  // Polling before the warehouse fire's second alarm gives its timeline a second entry.
  await backend.setClock(subMinutes(now, 28));
  await backend.pollSources('seattle-');
  await backend.setClock(subMinutes(now, 21));
  await backend.pollSources('seattle-');
  await backend.setClock(now);

  for (const prefix of SOURCE_PREFIXES) await backend.pollSources(prefix);
  await backend.callFixtures('POST', '/incidents/control/uploads');
  for (const name of JOB_NAMES) await backend.runJob(name);
}

export async function openIncident(page: Page, address: string) {
  const response = await page.request.get(`${SERVER_URLS.apiUrl}/operator/incidents`, {
    headers: { 'X-Operator-Key': OPERATOR_KEY },
  });
  const { items }: IncidentList = await response.json();
  const incident = items.find((item) => item.address === address)!;
  await page.goto(`/incidents/${incident.id}`);
  return incident;
}

/** Makes the incident's source close or withdraw it, and polls that source. */
export async function changeIncident(
  backend: Backend,
  { sourceId, externalId }: IncidentSummary,
  change: 'close' | 'withdraw',
) {
  await backend.callFixtures('POST', `/incidents/control/${sourceId}/${externalId}/${change}`);
  await backend.pollSources(sourceId);
}
