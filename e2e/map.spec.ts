import type { Page } from '@playwright/test';
import { addMinutes } from 'date-fns/addMinutes';

import { PALETTES } from '@/lib/theme/colors';

import { setStartTime } from './support/clock';
import { freezeAircraft, pollAircraft } from './support/layers';
import {
  getCamera,
  listDrawnPoints,
  moveCamera,
  omitBasemap,
  tapCentralPoint,
  waitForMapIdle,
} from './support/map';
import { ingestNews } from './support/news';
import { expect, test } from './support/test';

const OPEN_PICKER_MAX_TOP = 100;

test.beforeEach(({ page }) => omitBasemap(page));

/** Waits for the sheet to open, since Playwright would scroll to and click a row that is off screen. */
async function openLayerPicker(page: Page) {
  await page.getByRole('button', { name: 'Layers' }).click();
  const heading = page.getByRole('heading', { name: 'Layers' });
  await expect.poll(async () => (await heading.boundingBox())?.y).toBeLessThan(OPEN_PICKER_MAX_TOP);
}

test('acceptance 2: buying weekly from a locked layer unlocks it on the map', async ({
  page,
  backend,
}) => {
  await backend.pollSources('wikidata-sites');
  await page.goto('/map');
  await openLayerPicker(page);

  await page.getByRole('switch', { name: 'Nuclear sites, needs Premium' }).click();
  await expect(page.getByRole('heading', { name: 'Tripoint Premium' })).toBeVisible();
  await page.getByRole('button', { name: /^Subscribe for/ }).click();

  await expect(page.getByRole('switch', { name: /^Nuclear sites/ })).toBeChecked();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  await expect.poll(() => listDrawnPoints(page, 'site-dot')).not.toHaveLength(0);
});

test('acceptance 3: three layers that were turned off are still off after a relaunch', async ({
  page,
}) => {
  const names = [/^Conflict zones/, /^Earthquakes/, /^Wildfires/];
  await page.goto('/map');
  await openLayerPicker(page);
  for (const name of names) await page.getByRole('switch', { name, checked: true }).click();

  await page.reload();
  await openLayerPicker(page);

  await expect(page.getByText('3 of 17 on')).toBeVisible();
  for (const name of names) await expect(page.getByRole('switch', { name })).not.toBeChecked();
});

test('acceptance 4: an aircraft at 35,000 ft is red, and gone after 6 minutes without an update', async ({
  page,
  backend,
}) => {
  async function findMarkerColor() {
    const points = await listDrawnPoints(page, 'aircraft');
    return points.find(({ properties }) => properties.altitudeLabel === '35,000 ft')?.properties
      .color;
  }
  await setStartTime(page, backend);
  await pollAircraft(backend);
  await freezeAircraft(backend);
  await page.goto('/map');
  await expect.poll(findMarkerColor).toBe(PALETTES.dark.red);

  await backend.setClock(addMinutes(await page.evaluate(() => Date.now()), 6));
  await page.clock.fastForward('06:00');

  await expect.poll(findMarkerColor).toBeUndefined();
});

test('acceptance 9: with location denied, locate explains why and the map does not move', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.goto('/map');
  await waitForMapIdle(page);
  const expectedCamera = await getCamera(page);

  await page.getByRole('button', { name: 'Show my location' }).click();

  await expect(page.getByRole('heading', { name: 'Location access is off' })).toBeInViewport();
  expect(await getCamera(page)).toEqual(expectedCamera);
});

test('with location granted, locate centres the map on the device', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ longitude: -9.14, latitude: 38.72 });
  await page.goto('/map');
  await waitForMapIdle(page);

  await page.getByRole('button', { name: 'Show my location' }).click();

  await expect.poll(async () => (await getCamera(page)).center[0]).toBeCloseTo(-9.14);
});

test('markers stay drawn and tappable after the style changes dark, light, dark', async ({
  page,
  backend,
}) => {
  await backend.pollSources('usgs-earthquakes');
  await page.goto('/map');
  await waitForMapIdle(page);
  await page.getByRole('button', { name: 'Switch to the light style' }).click();
  await page.getByRole('button', { name: 'Switch to the dark style' }).click();

  await tapCentralPoint(page, 'marker-glyph');

  await expect(page.getByText('Data: USGS')).toBeInViewport();
});

test('with reduced motion, tapping a marker opens its sheet', async ({ page, backend }) => {
  await backend.pollSources('usgs-earthquakes');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/map');

  await tapCentralPoint(page, 'marker-ring');

  await expect(page.getByRole('button', { name: 'Share' })).toBeInViewport({ ratio: 1 });
});

test('tapping stories that share a point lists them', async ({ page, backend }) => {
  await setStartTime(page, backend);
  await ingestNews(backend);
  await page.goto('/map');
  await moveCamera(page, { center: [36.25, 50], zoom: 7 });

  await tapCentralPoint(page, 'news-cluster');

  await expect(page.getByRole('heading', { name: 'At this location' })).toBeInViewport();
  await expect(page.getByRole('button', { name: /Kharkiv/ }).nth(1)).toBeInViewport();
});

test('dragging a sheet down returns to the list', async ({ page, backend }) => {
  await backend.pollSources('usgs-earthquakes');
  await page.goto('/map');
  const row = page.getByRole('button', { name: /Aegean Sea/ }).first();
  await expect(row).toBeInViewport({ ratio: 0.95 });
  await row.click();
  await expect(page.getByRole('button', { name: 'Share' })).toBeInViewport({ ratio: 1 });

  await page.getByRole('heading', { name: /Aegean Sea/ }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'In view' })).toBeInViewport();
});
