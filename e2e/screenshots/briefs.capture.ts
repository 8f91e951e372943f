import type { Locator } from '@playwright/test';

import { followRegions, publishBriefs } from '../support/briefs';
import { setStartTime } from '../support/clock';
import { fetchStories, ingestNews, setNewsFailure } from '../support/news';
import { grantPremium } from '../support/premium';
import { captureRequestStates } from '../support/requestStates';
import { test } from '../support/test';

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test.beforeEach(({ page, backend }) => setStartTime(page, backend));

test('Briefs of a free reader', async ({ page, backend, t, captureScreen }) => {
  await backend.callApi('POST', '/dev/past-week');
  await publishBriefs(backend);
  await page.goto('/briefs');
  await page.getByText(t('briefs:empty.title')).waitFor();
  await captureScreen('briefs-empty');

  await page.getByRole('button', { name: t('briefs:chooseRegions') }).click();
  await page.getByRole('checkbox', { name: t('common:regions.central_america_caribbean') }).click();
  await page.getByRole('checkbox', { name: t('common:regions.europe') }).click();
  await captureScreen('briefs-picker');

  await page.getByRole('button', { name: t('common:actions.done') }).click();
  await page.getByText(t('briefs:locked.row')).first().waitFor();
  await captureScreen('briefs-locked');
});

test('Briefs of a Premium reader', async ({ page, context, backend, t, captureScreen }) => {
  const goBack = () =>
    page.getByRole('button', { name: t('common:actions.back'), exact: true }).click();
  await backend.callApi('POST', '/dev/past-week');
  await publishBriefs(backend);
  const { headers } = await grantPremium(page);
  await followRegions(page, headers, { europe: '07:30', middle_east: '18:00', oceania: '08:00' });
  await page.goto('/briefs');
  await page.getByText(t('briefs:quiet.title')).waitFor();
  await captureScreen('briefs-permission');

  await page.getByRole('button', { name: t('briefs:permission.allow') }).click();
  await captureScreen('briefs');

  await page.getByRole('button', { name: /07:30/ }).click();
  await page.getByRole('switch').click({ trial: true });
  await captureScreen('briefs-delivery');
  await page.getByRole('button', { name: t('common:actions.close') }).click();

  await page.getByText(t('briefs:kind.daily')).first().click();
  await page.getByText(t('briefs:brief.happened')).waitFor();
  await captureScreen('brief');
  await scrollToTop(page.getByText(t('briefs:brief.citedStories')));
  await captureScreen('brief-stories');
  await scrollToTop(page.getByText(t('briefs:brief.earlierEditions')));
  await captureScreen('brief-earlier');
  await goBack();

  await page.getByText(t('briefs:kind.weekly')).first().click();
  await page.getByText(t('briefs:brief.happened')).waitFor();
  await captureScreen('brief-weekly');
  await goBack();

  await page.getByText(t('briefs:quiet.title')).click();
  await captureScreen('brief-quiet');
  await goBack();

  await page.evaluate(() => localStorage.setItem('fakePushPermission', 'denied'));
  await page.reload();
  await page.getByText(t('briefs:quiet.title')).waitFor();
  await context.setOffline(true);
  await page.getByText(t('common:stale.offline')).waitFor();
  await captureScreen('briefs-offline-denied');
});

test('Briefs that are unavailable', async ({ page, backend, t, captureScreen }) => {
  const { headers } = await grantPremium(page);
  await followRegions(page, headers, { europe: '07:30', russia_caucasus: '07:30' });
  await captureRequestStates({ page, t, captureScreen }, 'briefs', '/regions');

  await page.getByRole('button', { name: t('common:actions.retry') }).click();
  await page.getByText(t('briefs:upcoming.title')).first().waitFor();
  await captureScreen('briefs-upcoming');

  await setNewsFailure(backend, true);
  await publishBriefs(backend);
  await page.getByText(t('briefs:outage.title')).first().waitFor();
  await captureScreen('briefs-outage');

  await page.goto(`/briefs/${crypto.randomUUID()}`);
  await page.getByText(t('briefs:brief.missingTitle')).waitFor();
  await captureScreen('brief-missing');
});

test('Analysis of a story', async ({ page, backend, t, captureScreen }) => {
  await ingestNews(backend);
  const [story] = await fetchStories(backend, { query: 'odesa' });
  await grantPremium(page);
  await page.goto(`/stories/${story!.id}`);
  await scrollToTop(page.getByText(t('briefs:analysis.pendingTitle')));
  await captureScreen('analysis-pending');

  await backend.runJob('generate-analyses');
  await scrollToTop(page.getByText(t('briefs:analysis.title.model')));
  await captureScreen('analysis');
});
