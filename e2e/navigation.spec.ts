import { expect, test } from './support/test';

test('a deep link opens its tab', async ({ page }) => {
  await page.goto('/signals');

  await expect(page.getByRole('tab', { name: 'Signals', selected: true })).toBeVisible();
});
