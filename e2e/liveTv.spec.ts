import type { Page, Request } from '@playwright/test';

import { CHANNELS, expectPlayback, getVideoState, openChannel } from './support/liveTv';
import { grantPremium } from './support/premium';
import { expect, test } from './support/test';

test.beforeEach(({ backend }) => backend.runJob('check-channels'));

async function openPlayer(page: Page, name: string, region = 'Europe') {
  await page.goto('/live-tv');
  await page.getByRole('radio', { name: region }).click();
  await openChannel(page, name);
}

function recordRequests(page: Page, urlPattern: RegExp) {
  const requests: Request[] = [];
  page.on('request', (request) => {
    if (urlPattern.test(request.url())) requests.push(request);
  });
  return requests;
}

test('acceptance 10: a stream that returns 404 is unavailable, and Retry requests it again', async ({
  page,
}) => {
  const requests = recordRequests(page, /missing\/master\.m3u8/);
  await openPlayer(page, CHANNELS.missing);
  await expect(page.getByText('Stream unavailable')).toBeVisible();
  expect(requests).toHaveLength(1);

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect.poll(() => requests.length).toBe(2);
  // Chromium hides the status of a failed cross-origin media request.
  expect((await page.request.get(requests[1]!.url())).status()).toBe(404);
  await expect(page.getByText('Stream unavailable')).toBeVisible();
});

test('a stream that never loads becomes unavailable', async ({ page }) => {
  await page.clock.install();
  await page.route('**/*.m3u8', () => {});
  await openPlayer(page, CHANNELS.healthy);
  await page.getByText('Buffering…').waitFor();

  await page.clock.fastForward('00:10');

  await expect(page.getByText('Stream unavailable')).toBeVisible();
});

test('a healthy channel plays live after a dead one', async ({ page }) => {
  await openPlayer(page, CHANNELS.missing);
  await page.getByText('Stream unavailable').waitFor();

  await openChannel(page, CHANNELS.healthy);

  await expectPlayback(page);
  await expect(page.getByText('Live', { exact: true }).filter({ visible: true })).toHaveCount(1);
});

test('a playlist with an end tag plays without a live badge', async ({ page }) => {
  await openPlayer(page, CHANNELS.recording, 'North America');

  await expectPlayback(page);

  await expect(page.getByText('Live', { exact: true }).filter({ visible: true })).toHaveCount(0);
});

test('the controls act on the video', async ({ page }) => {
  await openPlayer(page, CHANNELS.camera);
  await expectPlayback(page);

  for (const name of ['Mute', 'Pause', 'Full screen']) {
    await page.getByRole('button', { name }).click();
  }

  await expect
    .poll(() => getVideoState(page))
    .toMatchObject({ isMuted: true, isPaused: true, isFullscreen: true });
});

test('playback stops on leaving the player', async ({ page }) => {
  await openPlayer(page, CHANNELS.healthy);
  await expectPlayback(page);
  const video = await page.locator('video').elementHandle();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect
    .poll(() => video!.evaluate((element: HTMLVideoElement) => element.paused))
    .toBe(true);
});

test('the session token is not sent to the host of a stream', async ({ page }) => {
  await grantPremium(page);
  const requests = recordRequests(page, /\.(m3u8|mpegts)/);

  await openPlayer(page, CHANNELS.healthy);
  await expectPlayback(page);

  const tokens = await Promise.all(requests.map((request) => request.headerValue('authorization')));
  expect(new Set(tokens)).toEqual(new Set([null]));
});
