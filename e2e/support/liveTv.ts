import { expect, type Page } from '@playwright/test';

/** Channels of the fixture catalogue. */
export const CHANNELS = {
  healthy: 'Northline 24',
  missing: 'Canal Este',
  camera: 'Rotterdam harbour',
  recording: 'Capitol Review',
};

export async function openChannel(page: Page, name: string) {
  await page.getByRole('button', { name: new RegExp(`^${name},`) }).click();
}

export function getVideoState(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => ({
    isPaused: video.paused,
    isMuted: video.muted,
    isFullscreen: document.fullscreenElement === video,
    frameCount: video.getVideoPlaybackQuality().totalVideoFrames,
  }));
}

/** Waits until about a second of new frames has been decoded. */
export async function expectPlayback(page: Page) {
  const { frameCount } = await getVideoState(page);
  await expect
    .poll(async () => (await getVideoState(page)).frameCount)
    .toBeGreaterThan(frameCount + 15);
}
