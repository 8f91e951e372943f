import { CHANNELS, expectPlayback, openChannel } from '../support/liveTv';
import { captureRequestStates } from '../support/requestStates';
import { test } from '../support/test';

/** The failed checks after which the server lists a channel as off air. */
const OFF_AIR_FAILURE_COUNT = 3;

test('Live TV and Player', async ({ page, backend, t, captureScreen }) => {
  for (let count = 0; count < OFF_AIR_FAILURE_COUNT; count++)
    await backend.runJob('check-channels');
  await page.goto('/live-tv');
  await page.getByText(CHANNELS.recording).waitFor();
  await captureScreen('live-tv-first-visit');

  await page.getByRole('radio', { name: t('common:regions.europe') }).click();
  await openChannel(page, CHANNELS.missing);
  await page.getByText(t('liveTv:unavailable.title')).waitFor();
  await captureScreen('player-unavailable');

  await openChannel(page, CHANNELS.camera);
  await expectPlayback(page);
  await captureScreen('player-camera');

  await openChannel(page, CHANNELS.healthy);
  await expectPlayback(page);
  await captureScreen('player');

  await page.getByRole('button', { name: t('liveTv:player.pause') }).click();
  await captureScreen('player-paused');

  await page.route('**/*.m3u8', () => {});
  await openChannel(page, 'Meridian Info');
  await captureScreen('player-buffering');

  await page.context().setOffline(true);
  await page.getByText(t('liveTv:offline.message')).waitFor();
  await captureScreen('player-offline');

  await page.getByRole('button', { name: t('common:actions.back') }).click();
  await captureScreen('live-tv-offline');

  await page.context().setOffline(false);
  await captureScreen('live-tv');
});

test('Live TV without channels', async ({ page, t, captureScreen }) => {
  await captureRequestStates({ page, t, captureScreen }, 'live-tv', '/channels');

  await page.goto('/channels/removed');
  await page.getByText(t('liveTv:removed.title')).waitFor();
  await captureScreen('player-removed');

  await page.getByRole('button', { name: t('liveTv:removed.action') }).click();
  await captureScreen('live-tv-empty');
});
