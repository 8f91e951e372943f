import type { Locator } from '@playwright/test';

import { SERVER_URLS } from '../support/environment';
import {
  changeIncident,
  DOWNED_WIRE,
  FREEWAY_CRASH,
  prepareIncidents,
  openIncident,
  WAREHOUSE_FIRE,
} from '../support/incidents';
import { waitForMapIdle } from '../support/map';
import { grantPremium } from '../support/premium';
import { expect, test } from '../support/test';

const INCIDENT_ROUTE = `${SERVER_URLS.apiUrl}/incidents/*`;

test.beforeEach(({ page, backend }) => prepareIncidents(page, backend));

function scrollToCenter(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('incident with Premium', async ({ page, t, captureScreen }) => {
  await grantPremium(page);
  await openIncident(page, WAREHOUSE_FIRE);
  await page.getByText(t('incident:report')).waitFor();
  await waitForMapIdle(page, 'tripointMiniMap');
  await captureScreen('incident');

  await page.getByRole('button', { name: /Smoke is showing/ }).click();
  await scrollToCenter(page.getByRole('button', { name: /Smoke is showing/ }));
  await expect(page.getByTestId('playback-position')).not.toHaveText(/0:0[05]/);
  await captureScreen('incident-playing');

  await page.route('**/media/audio/**', (route) => route.abort());
  await page.getByRole('button', { name: /Fireground 3/ }).click();
  await scrollToCenter(page.getByText(t('incident:radio.unavailable')));
  await captureScreen('incident-audio-failed');

  await page.getByTestId('photo-thumbnail').first().click();
  await captureScreen('incident-photo-viewer');

  await page.route('**/media/photo/**', (route) => route.abort());
  await page.getByLabel(t('incident:photos.position', { index: 4, total: 4 })).click();
  await page.getByText(t('incident:photos.unavailable')).waitFor();
  await captureScreen('incident-photo-failed');
});

test('incident with a traffic camera', async ({ page, t, captureScreen }) => {
  await grantPremium(page);
  await openIncident(page, FREEWAY_CRASH);
  await scrollToCenter(page.getByText(t('incident:photos.cameraNote')));
  await captureScreen('incident-camera');

  await page.getByTestId('photo-thumbnail').click();
  await captureScreen('incident-camera-viewer');
});

test('incident on the free tier', async ({ page, backend, t, captureScreen }) => {
  const incident = await openIncident(page, WAREHOUSE_FIRE);
  await scrollToCenter(page.getByRole('button', { name: t('common:actions.unlock') }));
  await captureScreen('incident-locked');

  await changeIncident(backend, incident, 'withdraw');
  await page.getByText(t('incident:removed.title')).waitFor();
  await captureScreen('incident-removed');
});

test('incident loading, failed, closed and offline', async ({ page, t, captureScreen }) => {
  await page.route(INCIDENT_ROUTE, () => {});
  await openIncident(page, DOWNED_WIRE);
  await page.getByRole('button', { name: t('common:actions.back') }).waitFor();
  await captureScreen('incident-loading');

  await page.getByRole('heading', { name: t('common:failed.title') }).waitFor();
  await captureScreen('incident-failed');

  await page.unroute(INCIDENT_ROUTE);
  await page.getByRole('button', { name: t('common:actions.retry') }).click();
  await page.getByText(t('incident:report')).waitFor();
  await waitForMapIdle(page, 'tripointMiniMap');
  await captureScreen('incident-closed');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: t('common:actions.retry') }).waitFor();
  await captureScreen('incident-offline');
});
