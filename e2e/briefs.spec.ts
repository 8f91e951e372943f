import { publishBriefs } from './support/briefs';
import { setStartTime } from './support/clock';
import { grantPremium } from './support/premium';
import { expect, test } from './support/test';

test('acceptance 7: the push at 07:30 opens the Europe daily brief', async ({ page, backend }) => {
  await setStartTime(page, backend, new Date('2027-01-08T07:00:00Z'));
  await publishBriefs(backend);
  await grantPremium(page);
  await page.goto('/briefs');

  await page.getByRole('button', { name: 'Choose regions' }).click();
  await page.getByRole('checkbox', { name: 'Europe' }).click();
  const deviceRegistration = page.waitForResponse((response) => {
    const { pathname } = new URL(response.url());
    return pathname.startsWith('/devices/') && response.ok();
  });
  await page.getByRole('button', { name: 'Done' }).click();
  await deviceRegistration;

  await page.getByRole('button', { name: 'Notification for Europe' }).click();
  const followUpdate = page.waitForResponse(
    (response) => response.request().postData()?.includes('07:30') ?? false,
  );
  await page.getByLabel('Delivery time').fill('07:30');
  await followUpdate;
  await page.getByRole('button', { name: 'Close' }).click();

  await backend.setClock(new Date('2027-01-08T07:30:00Z'));
  await backend.runJob('deliver-notifications');
  await page.getByRole('button', { name: 'Notification: Europe · Daily brief' }).click();

  await expect(page.getByText(/^Daily brief · Friday,? 8 January/)).toBeVisible();
  for (const name of ['Europe', 'What happened', 'Why it matters', 'What to watch']) {
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
});
