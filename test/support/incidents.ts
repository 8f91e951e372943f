import { screen } from '@testing-library/react-native';

import type { IncidentDetail } from '@/adapters/api/generated';
import { buildIncident, INCIDENT_ID } from '@/test/builders/incidents';

import { api } from './apiServer';
import { renderApp } from './renderApp';
import type { TestServices } from './services';

export const INCIDENT_PATH = `incidents/${INCIDENT_ID}`;
export const INCIDENT_ROUTE = `GET /${INCIDENT_PATH}`;

export function serveIncident(overrides: Partial<IncidentDetail>) {
  api.setResponse(INCIDENT_ROUTE, buildIncident(overrides));
}

export async function openIncident(
  overrides: Partial<IncidentDetail> = {},
  { isPremium = false } = {},
) {
  serveIncident(overrides);
  const services = await renderApp({ path: INCIDENT_PATH, isPremium });
  await screen.findByText('Situation report');
  return services;
}

export function emitIncidentChange(services: TestServices) {
  services.liveUpdates.emitTopics(`incident:${INCIDENT_ID}`);
}

/** Changes the incident on the server, and waits until the screen has refetched it. */
export async function updateIncident(services: TestServices, overrides: Partial<IncidentDetail>) {
  serveIncident({ ...overrides, report: 'Updated report.' });
  emitIncidentChange(services);
  await screen.findByText('Updated report.');
}
