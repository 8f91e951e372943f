import { addHours } from 'date-fns/addHours';

import { setStartTime } from '../support/clock';
import { captureRequestStates } from '../support/requestStates';
import { test } from '../support/test';

/** 02:20 in Washington. */
const LATE_NIGHT = new Date('2027-01-08T07:20:00Z');

test('Signals', async ({ page, backend, t, captureScreen }) => {
  await setStartTime(page, backend, LATE_NIGHT);
  await page.goto('/signals');
  await page.getByText(t('signals:empty.title')).waitFor();
  await captureScreen('signals-empty');

  await backend.callFixtures('POST', '/signals/control/uploads');
  const chart = page.getByRole('slider');
  await chart.waitFor();
  await captureScreen('signals');

  await chart.click({ position: { x: 190, y: 80 } });
  await page.getByRole('button', { name: t('signals:guide.action') }).scrollIntoViewIfNeeded();
  await captureScreen('signals-selected');

  await page.context().setOffline(true);
  await page.clock.setSystemTime(addHours(LATE_NIGHT, 7));
  await page.clock.fastForward('00:30');
  await page.getByText(t('common:stale.offline')).scrollIntoViewIfNeeded();
  await captureScreen('signals-outdated');
});

test('Signals without a response', async ({ page, t, captureScreen }) => {
  await captureRequestStates({ page, t, captureScreen }, 'signals', '/signals');
});
