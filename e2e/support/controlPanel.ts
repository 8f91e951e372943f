import type { Page } from '@playwright/test';

/** Taps a control in the development panel, such as "Lapse Premium". */
export async function pressPanelControl(page: Page, label: string) {
  await page.getByRole('button', { name: 'Sample data' }).click();
  const panel = page.getByRole('dialog');
  await panel.getByText(label, { exact: true }).first().click();
  await panel.getByRole('button', { name: 'Back to the app' }).click();
  await page.getByRole('heading', { name: 'Stand-ins' }).waitFor({ state: 'hidden' });
}
