import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { SERVER_URLS } from './environment';

interface CaptureFixtures {
  page: Page;
  t: TFunction<any>;
  captureScreen: (name: string) => Promise<void>;
}

/** Captures the tab at `/${tabName}` while its request for `apiPath` is pending, then failed. */
export async function captureRequestStates(
  { page, t, captureScreen }: CaptureFixtures,
  tabName: string,
  apiPath: string,
) {
  const url = `${SERVER_URLS.apiUrl}${apiPath}`;
  await page.route(url, () => {});
  await page.goto(`/${tabName}`);
  await page.getByRole('progressbar').waitFor();
  await captureScreen(`${tabName}-loading`);

  await page.route(url, (route) => route.abort());
  await page.reload();
  await page.getByText(t('common:failed.title')).waitFor();
  await captureScreen(`${tabName}-failed`);
  await page.unroute(url);
}
