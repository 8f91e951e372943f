import type { Page } from '@playwright/test';

import type { RegionId } from '@/adapters/api/generated/types.gen';

import type { Backend } from './backend';
import { SERVER_URLS } from './environment';
import { ingestNews } from './news';

export async function publishBriefs(backend: Backend) {
  await ingestNews(backend);
  await backend.runJob('generate-briefs');
}

/** Follows each region at its HH:mm time, as the user of `headers`. */
export async function followRegions(
  page: Page,
  headers: Record<string, string>,
  timesByRegion: Partial<Record<RegionId, string>>,
) {
  const items = Object.entries(timesByRegion).map(([regionId, notifyLocalTime]) => ({
    regionId,
    notifyLocalTime,
    timezone: 'Europe/London',
  }));
  const options = { headers, data: { items }, failOnStatusCode: true };
  await page.request.put(`${SERVER_URLS.apiUrl}/follows`, options);
}
