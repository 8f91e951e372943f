import { FRENCH_HEADLINES } from '@/dev/fakes/frenchHeadlines';

import { setStartTime } from './support/clock';
import { fetchStories, ingestNews } from './support/news';
import { expect, test } from './support/test';

test.use({ locale: 'fr-FR' });

test('acceptance 6: in airplane mode, headlines are in French and no request is made', async ({
  page,
  context,
  backend,
  t,
}) => {
  await setStartTime(page, backend);
  await ingestNews(backend);
  const headlines = (await fetchStories(backend)).slice(0, 3).map((story) => story.headline);
  // Caches the stories in English, so that nothing is translated before the connection ends.
  await page.goto('/settings');
  await page.getByRole('button', { name: t('settings:language.title') }).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await page.goto('/feed');
  await page.getByText(headlines[0]!).waitFor();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await context.setOffline(true);
  const requestedUrls: string[] = [];
  context.on('request', (request) => requestedUrls.push(request.url()));

  await page.getByRole('radio', { name: 'Same as this phone' }).click();
  await page.getByRole('button', { name: t('common:actions.back') }).click();
  await page.getByRole('button', { name: t('common:actions.back') }).click();

  for (const headline of headlines) {
    await expect(page.getByText(FRENCH_HEADLINES.get(headline)!)).toBeVisible();
  }
  expect(requestedUrls).toEqual([]);
});
