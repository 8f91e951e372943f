import type { Page } from '@playwright/test';
import { addMinutes } from 'date-fns/addMinutes';

import {
  changeIncident,
  prepareIncidents,
  openIncident,
  WAREHOUSE_FIRE,
} from './support/incidents';
import { omitBasemap } from './support/map';
import { grantPremium } from './support/premium';
import { expect, test } from './support/test';

test.beforeEach(async ({ page, backend }) => {
  await omitBasemap(page);
  await prepareIncidents(page, backend);
});

function getAudioPosition(page: Page) {
  return page.locator('video').evaluate((element: HTMLVideoElement) => element.currentTime);
}

async function playFirstClip(page: Page) {
  await page.getByRole('button', { name: /^Play Fire dispatch 1/ }).click();
}

async function openFirstPhoto(page: Page) {
  await page
    .getByRole('button', { name: /^Open the photo/ })
    .first()
    .click();
  const photo = page.getByRole('img', { name: /^Fire on the second floor/ });
  await photo.waitFor();
  // The pager ignores gestures until it has measured itself and moved the next photo aside.
  await expect(page.getByTestId('photo-full').nth(1)).not.toBeInViewport();
  return photo;
}

async function dragMouse(page: Page, from: [number, number], to: [number, number]) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 8 });
  await page.mouse.up();
}

test('acceptance 8: the free tier sees the report and locked clips', async ({ page }) => {
  await openIncident(page, WAREHOUSE_FIRE);

  await expect(page.getByText(/A fire in a building was reported in the 1200 block/)).toBeVisible();
  await expect(page.getByText('2 clips · 4 photos')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Play/ })).toHaveCount(0);
  await expect(page.getByText(/smoke/i)).toHaveCount(0);
});

test.describe('with Premium', () => {
  test.beforeEach(({ page }) => grantPremium(page));

  test('acceptance 8: audio plays and the transcript lines show', async ({ page }) => {
    await openIncident(page, WAREHOUSE_FIRE);
    await expect(page.getByText('2 clips')).toBeVisible();

    await playFirstClip(page);

    await expect.poll(() => getAudioPosition(page)).toBeGreaterThan(1);
    await expect(page.getByTestId('playback-position')).not.toHaveText('0:00');
    await expect(page.getByRole('button', { name: /0:00 Engine 10 on scene/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /Requesting a second alarm/ })).toBeVisible();
  });

  test('dragging the slider seeks the audio', async ({ page }) => {
    await openIncident(page, WAREHOUSE_FIRE);
    await playFirstClip(page);
    await expect.poll(() => getAudioPosition(page)).toBeGreaterThan(0);
    await page.getByRole('button', { name: /^Pause/ }).click();
    await page.getByTestId('playback-slider').scrollIntoViewIfNeeded();
    const { x, y, width, height } = (await page.getByTestId('playback-slider').boundingBox())!;

    await dragMouse(page, [x + 20, y + height / 2], [x + width * 0.8, y + height / 2]);

    await expect.poll(() => getAudioPosition(page)).toBeGreaterThan(13);
  });

  test('a live update keeps the loaded audio', async ({ page, backend }) => {
    const incident = await openIncident(page, WAREHOUSE_FIRE);
    await playFirstClip(page);
    await expect.poll(() => getAudioPosition(page)).toBeGreaterThan(0);
    const audio = await page.locator('video').elementHandle();

    await changeIncident(backend, incident, 'close');

    await expect(page.getByText('Incident closed')).toBeVisible();
    const wasInterrupted = await audio!.evaluate(
      (element: HTMLVideoElement) => element.paused && !element.ended,
    );
    expect(wasInterrupted).toBe(false);
  });

  test('a clip plays after its URL has expired', async ({ page, backend }) => {
    await openIncident(page, WAREHOUSE_FIRE);
    await expect(page.getByText('2 clips')).toBeVisible();
    await page.waitForLoadState('networkidle');
    await backend.setClock(addMinutes(await page.evaluate(() => Date.now()), 20));

    await playFirstClip(page);

    await expect(page.getByTestId('playback-position')).not.toHaveText('0:00');
  });

  test('a swipe in the viewer shows the next photo', async ({ page }) => {
    await openIncident(page, WAREHOUSE_FIRE);
    await openFirstPhoto(page);

    await dragMouse(page, [350, 400], [30, 400]);

    await expect(page.getByRole('heading', { name: 'Photo 2 of 4' })).toBeVisible();
  });

  test('a pinch in the viewer enlarges the photo', async ({ page }) => {
    await openIncident(page, WAREHOUSE_FIRE);
    const photo = await openFirstPhoto(page);
    const initialWidth = (await photo.boundingBox())!.width;
    const session = await page.context().newCDPSession(page);

    for (const [index, offset] of [30, 50, 70, 100, 130, 160].entries()) {
      await session.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [195 - offset, 195 + offset].map((x, id) => ({ x, y: 400, id })),
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect
      .poll(async () => (await photo.boundingBox())!.width)
      .toBeGreaterThan(initialWidth * 1.3);
  });
});
