import { followRegions, publishBriefs } from '../support/briefs';
import { setStartTime } from '../support/clock';
import { pressPanelControl } from '../support/controlPanel';
import { ingestIncidents, openIncident, WAREHOUSE_FIRE } from '../support/incidents';
import { fetchStories, ingestNews } from '../support/news';
import { grantPremium } from '../support/premium';
import { test } from '../support/test';

// English needs no translation, and the fake translator knows only French.
test.use({ locale: ({ locale }, provide) => provide(locale?.startsWith('en') ? 'fr-FR' : locale) });

test('Translated news', async ({ page, backend, t, captureScreen }) => {
  await setStartTime(page, backend);
  await publishBriefs(backend);
  await backend.runJob('generate-analyses');
  const { headers } = await grantPremium(page);
  await followRegions(page, headers, { europe: '07:30' });
  const [leadStory] = await fetchStories(backend);
  const leadBadge = page
    .getByText(t('common:sourceCount', { count: leadStory!.sourceCount }))
    .first();

  await page.goto('/feed');
  await leadBadge.waitFor();
  await captureScreen('translation-feed');

  await pressPanelControl(page, 'ML Kit');
  await leadBadge.click();
  await captureScreen('translation-story-android');
  await page.getByText(t('translation:translate.google')).click();
  await page.getByRole('link').last().scrollIntoViewIfNeeded();
  await captureScreen('translation-analysis-android');

  await page.goto('/briefs');
  await page.getByText(t('briefs:kind.daily')).first().click();
  await page.getByRole('button', { name: t('translation:translate.apple') }).click();
  await captureScreen('translation-brief');
});

test('Translated incident', async ({ page, backend, t, captureScreen }) => {
  await ingestIncidents(backend);
  await grantPremium(page);
  await openIncident(page, WAREHOUSE_FIRE);
  await page
    .getByRole('button', { name: t('translation:translate.apple') })
    .first()
    .click();
  await captureScreen('translation-incident');
});

test('Model download', async ({ page, context, backend, t, captureScreen }) => {
  await ingestNews(backend);
  // Signals has no headline that would be translated before the models are removed.
  await page.goto('/signals');
  await pressPanelControl(page, 'Remove models');
  await pressPanelControl(page, 'In progress');
  await page.getByText(t('common:tabs.feed'), { exact: true }).click();
  await captureScreen('translation-prompt');

  await page.getByRole('button', { name: t('translation:download'), exact: true }).click();
  await captureScreen('translation-downloading');

  await pressPanelControl(page, 'Fails');
  await captureScreen('translation-download-failed');

  await context.setOffline(true);
  await captureScreen('translation-offline');
});
