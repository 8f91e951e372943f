import { followRegions, publishBriefs } from '../support/briefs';
import { ingestIncidents, openIncident, WAREHOUSE_FIRE } from '../support/incidents';
import { fetchStories, ingestNews } from '../support/news';
import { grantPremium, pressStoreControl } from '../support/premium';
import { test } from '../support/test';

// English needs no translation, and only French has a phrase book.
test.use({ locale: ({ locale }, provide) => provide(locale?.startsWith('en') ? 'fr-FR' : locale) });

test('Translated screens', async ({ page, backend, t, captureScreen }) => {
  const translateButton = page
    .getByRole('button', { name: t('translation:translate.apple') })
    .first();
  await publishBriefs(backend);
  await ingestIncidents(backend);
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

  await pressStoreControl(page, 'ML Kit');
  await leadBadge.click();
  await captureScreen('translation-story-android');
  await page.getByText(t('translation:translate.google')).scrollIntoViewIfNeeded();
  await captureScreen('translation-analysis-android');

  await page.goto('/briefs');
  await page.getByText(t('briefs:kind.daily')).first().click();
  await translateButton.click();
  await captureScreen('translation-brief');

  await openIncident(page, WAREHOUSE_FIRE);
  await translateButton.waitFor();
  await captureScreen('translation-incident');
});

test('Model download', async ({ page, context, backend, t, captureScreen }) => {
  await ingestNews(backend);
  // Signals has no headline that would be translated before the models are removed.
  await page.goto('/signals');
  await pressStoreControl(page, 'Remove models');
  await pressStoreControl(page, 'In progress');
  await page.getByText(t('common:tabs.feed'), { exact: true }).click();
  await captureScreen('translation-prompt');

  await page.getByRole('button', { name: t('translation:download'), exact: true }).click();
  await captureScreen('translation-downloading');

  await pressStoreControl(page, 'Fails');
  await captureScreen('translation-download-failed');

  await context.setOffline(true);
  await captureScreen('translation-offline');
});
