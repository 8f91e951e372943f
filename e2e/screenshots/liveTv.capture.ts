import { SERVER_URLS } from '../support/environment';
import { CHANNELS, expectPlayback, openChannel } from '../support/liveTv';
import { test } from '../support/test';

test('Live TV and Player', async ({ page, backend, t, captureScreen }) => {
  await backend.runJob('check-channels');
  await backend.runJob('check-channels');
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
  const channelsUrl = `${SERVER_URLS.apiUrl}/channels`;
  await page.route(channelsUrl, () => {});
  await page.goto('/live-tv');
  await page.getByRole('progressbar').waitFor();
  await captureScreen('live-tv-loading');

  await page.route(channelsUrl, (route) => route.abort());
  await page.reload();
  await page.getByText(t('common:failed.title')).waitFor();
  await captureScreen('live-tv-failed');

  await page.unroute(channelsUrl);
  await page.goto('/channels/removed');
  await page.getByText(t('liveTv:removed.title')).waitFor();
  await captureScreen('player-removed');

  await page.getByRole('button', { name: t('liveTv:removed.action') }).click();
  await captureScreen('live-tv-empty');
});
