import type { Page } from '@playwright/test';

import { LAYER_IDS } from '@/domain/map/layers';
import type { Coordinate } from '@/domain/map/mapView';

import { setStartTime } from '../support/clock';
import { SERVER_URLS } from '../support/environment';
import { recordAircraftTracks } from '../support/layers';
import { moveCamera, tapCentralPoint, waitForMapIdle } from '../support/map';
import { grantPremium } from '../support/premium';
import { test as base } from '../support/test';

interface MapFixtures {
  captureMap: (name: string) => Promise<void>;
  closeSheet: () => Promise<void>;
}

const test = base.extend<MapFixtures>({
  closeSheet: async ({ page, t }, provide) => {
    await provide(() => pressButton(page, t('common:actions.close')));
  },
  captureMap: async ({ page, captureScreen }, provide) => {
    await provide(async (name) => {
      await page.getByRole('progressbar').waitFor({ state: 'hidden' });
      await waitForMapIdle(page);
      await captureScreen(`map-${name}`);
    });
  },
});

// Without a GPU, each frame of the map is drawn in software, so the camera jumps instead of flying.
test.slow();
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(({ page, backend }) => setStartTime(page, backend));

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function selectPoint(page: Page, styleLayerId: string, center: Coordinate, zoom: number) {
  await moveCamera(page, { center, zoom });
  await tapCentralPoint(page, styleLayerId);
}

test('Map, free', async ({ page, context, backend, t, captureMap, closeSheet }) => {
  await backend.pollSources();
  await context.grantPermissions([]);
  await page.goto('/map');
  await page.getByText(/Odesa/).first().waitFor();
  await captureMap('free');

  await pressButton(page, t('map:sheet.expand'));
  await captureMap('list');
  await page.getByText(/Odesa/).first().click();
  await captureMap('story');

  await pressButton(page, t('map:picker.title'));
  await captureMap('layers');
  await closeSheet();
  await pressButton(page, t('map:timeRange.label', { range: t('map:timeRange.options.24') }));
  await captureMap('time-range');
  await closeSheet();
  await pressButton(page, t('map:locate.label'));
  await captureMap('location-denied');
  await closeSheet();

  await moveCamera(page, { center: [-87.6, 41.9], zoom: 5.5 });
  await captureMap('no-dispatch-feed');
  await selectPoint(page, 'marker-ring', [-122.33, 47.6], 10);
  await captureMap('incident');
  await closeSheet();
  await selectPoint(page, 'zone-anchor', [37.5, 48], 5);
  await captureMap('locked-details');

  await closeSheet();
  await context.setOffline(true);
  await captureMap('offline');
});

test('Map, Premium with every layer', async ({ page, backend, captureMap, closeSheet }) => {
  await recordAircraftTracks(backend, await page.evaluate(() => Date.now()));
  await backend.pollSources();
  await grantPremium(page);
  await page.addInitScript((activeLayers) => {
    localStorage.mapSettings = JSON.stringify({ state: { activeLayers }, version: 0 });
  }, LAYER_IDS);
  await page.goto('/map');
  await page.getByText(/Odesa/).first().waitFor();
  await captureMap('premium');

  await selectPoint(page, 'marker-ring', [26.6, 36.4], 5);
  await captureMap('earthquake');
  await closeSheet();
  await selectPoint(page, 'aircraft', [32.5, 42.4], 4.6);
  await captureMap('aircraft');
  await closeSheet();
  await selectPoint(page, 'marker-ring', [51.8, -19], 4);
  await captureMap('storm');
  await closeSheet();
  await selectPoint(page, 'news-cluster', [36.25, 49.6], 6);
  await captureMap('shared-location');

  await closeSheet();
  await moveCamera(page, { center: [20, 15], zoom: 0.6 });
  await captureMap('world');
});

test('Map, failed and loading', async ({ page, t, captureMap, captureScreen }) => {
  const layersUrl = `${SERVER_URLS.apiUrl}/layers`;
  await page.route(layersUrl, (route) => route.abort());
  await page.goto('/map');
  await page.getByRole('heading', { name: t('common:failed.title') }).waitFor();
  await captureMap('failed');

  // The first request could time out before the base map is drawn, so the retry is captured.
  await page.route(layersUrl, () => {});
  await pressButton(page, t('common:actions.retry'));
  await page.getByRole('progressbar').waitFor();
  await captureScreen('map-loading');
});
