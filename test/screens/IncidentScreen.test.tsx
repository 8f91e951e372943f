import { fireEvent, screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { buildClip, buildTimelineEntry } from '@/test/builders/incidents';
import { api } from '@/test/support/apiServer';
import {
  emitIncidentChange,
  INCIDENT_PATH,
  INCIDENT_ROUTE,
  openIncident,
  serveIncident,
  updateIncident,
} from '@/test/support/incidents';
import { acceptPurchases } from '@/test/support/premium';
import { renderApp, setOnline } from '@/test/support/renderApp';

test('the heading shows the status, type, start and block', async () => {
  await openIncident();

  expect(screen.getByText('Active')).toBeOnTheScreen();
  expect(screen.getByText(/^Fire · Started .+ · \d+ min ago$/)).toBeOnTheScreen();
  expect(screen.getByText('1200 block of Harbor Ave · Seattle, WA')).toBeOnTheScreen();
});

test('an incident that its source has stopped confirming is not shown as active', async () => {
  await openIncident({ confirmedAt: subHours(Date.now(), 2).toISOString() });

  expect(screen.getByText('No recent update')).toBeOnTheScreen();
});

test.each([
  ['model', /^AI-written · /],
  ['compiled', /^Compiled from sources · /],
] as const)('a %s report is labelled with its origin', async (reportOrigin, expected) => {
  await openIncident({ reportOrigin });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a long list of units expands on request', async () => {
  await openIncident({ units: [1, 2, 3, 4, 5, 6, 7].map((number) => `Engine ${number}`) });
  expect(screen.queryByText('Engine 7')).toBeNull();

  fireEvent.press(screen.getByText('+2'));

  expect(screen.getByText('Engine 7')).toBeOnTheScreen();
});

test.each([
  [0, 'The agency hasn’t listed any units for this incident.'],
  [2, '2 units assigned'],
])('%d unnamed units are described in words', async (unitCount, expected) => {
  await openIncident({ units: [], unitCount });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('an incident without media offers nothing to unlock', async () => {
  await openIncident();

  expect(screen.getByText(/^No radio clips or photos so far/)).toBeOnTheScreen();
  expect(screen.queryByText('Unlock with Premium')).toBeNull();
});

test('a free reader sees the media counts', async () => {
  await openIncident({ clipCount: 2, photoCount: 1 });

  expect(screen.getByText('2 clips · 1 photo')).toBeOnTheScreen();
});

test('a purchase from the locked state returns to the unlocked clips', async () => {
  acceptPurchases();
  await openIncident({ clipCount: 1 });
  fireEvent.press(screen.getByText('Unlock with Premium'));
  serveIncident({ clips: [buildClip()] });

  fireEvent.press(await screen.findByRole('button', { name: /^Subscribe for/ }));

  expect(await screen.findByText('Smoke showing.')).toBeOnTheScreen();
});

test('a live update shows the closure in the status and the timeline', async () => {
  const services = await openIncident();
  const timeline = [buildTimelineEntry({ id: 2, kind: 'closed' }), buildTimelineEntry()];

  await updateIncident(services, { status: 'closed', timeline });

  expect(screen.getByText('Closed')).toBeOnTheScreen();
  expect(screen.getByText('Incident closed')).toBeOnTheScreen();
});

test('an incident that is removed while open is no longer shown', async () => {
  const services = await openIncident();

  api.setError(INCIDENT_ROUTE, 404);
  emitIncidentChange(services);

  expect(await screen.findByText('Incident no longer available')).toBeOnTheScreen();
  expect(screen.queryByText('Situation report')).toBeNull();
});

test('a failed load can be retried', async () => {
  await renderApp({ path: INCIDENT_PATH });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  serveIncident({});

  fireEvent.press(retryButton);

  expect(await screen.findByText('Situation report')).toBeOnTheScreen();
});

test('offline, the incident stays under the stale banner', async () => {
  await openIncident();

  setOnline(false);

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByText('Situation report')).toBeOnTheScreen();
});

test('sharing sends the title, block, agency and link', async () => {
  const { system } = await openIncident();

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(system.shareText.mock.calls[0]![0].split('\n')).toEqual([
    'Fire in a building',
    '1200 block of Harbor Ave · Seattle, WA',
    expect.stringContaining('Seattle Fire Department'),
    `tripoint://${INCIDENT_PATH}`,
  ]);
});
