import type { Page } from '@playwright/test';

import type { Backend } from './backend';

/** A Friday morning, after the day's briefs are due. */
export const DEFAULT_START_TIME = new Date('2027-01-08T09:41:00Z');

/** Resets the backend, and starts its clocks and the page's at `time`. Call it before any setup. */
export async function setStartTime(page: Page, backend: Backend, time = DEFAULT_START_TIME) {
  await backend.resetState(time);
  await page.clock.install({ time });
}
