import { fireEvent, screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { buildHourSeries, buildSignalReport } from '@/test/builders/signals';
import { api } from '@/test/support/apiServer';
import { renderApp } from '@/test/support/renderApp';

async function renderSignals(report = buildSignalReport()) {
  api.setResponse('GET /signals', report);
  await renderApp({ path: 'signals' });
  await screen.findByText('How to read it');
}

function getChart() {
  return screen.getByRole('adjustable');
}

function performChartAction(actionName: string) {
  fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('compares the current level with its usual range', async () => {
  await renderSignals();

  expect(screen.getByLabelText('72 of 100, Above usual')).toBeOnTheScreen();
});

test('gives the time of the reading in Washington', async () => {
  await renderSignals();

  expect(screen.getByText(/updated 0?2:00.* local/)).toBeOnTheScreen();
});

test('does not show the reading of an old response as current', async () => {
  await renderSignals(buildSignalReport({}, subHours(new Date(), 5.5)));

  expect(screen.queryByLabelText(/72 of 100/)).toBeNull();
  expect(screen.getByText('The last one, 5 h ago, was 72.')).toBeOnTheScreen();
});

test('explains that there are no readings', async () => {
  await renderSignals({
    current: null,
    currentUntil: null,
    localHour: null,
    usualRange: null,
    readings: [],
    series: [],
  });

  expect(screen.getByText('No recent readings')).toBeOnTheScreen();
});

test('summarises the chart for a screen reader', async () => {
  await renderSignals();

  expect(getChart()).toHaveAccessibleName(
    /^Last 14 nights\. .* Lowest 26, highest 72\. The usual range is 26 to 44\. 1 reading is missing$/,
  );
});

test('shows the value under a touch', async () => {
  await renderSignals();
  fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: 320, height: 168 } } });

  fireEvent(getChart(), 'responderGrant', { nativeEvent: { locationX: 52 } });

  expect(screen.getByText('Level 28 · Saturday, January 2')).toBeOnTheScreen();
});

test('a screen reader steps back to a missing reading', async () => {
  await renderSignals();

  performChartAction('decrement');

  expect(getChart()).toHaveAccessibilityValue({ text: 'Wednesday, January 13: No reading' });
});

test('a screen reader cannot step past the last day', async () => {
  await renderSignals();

  performChartAction('increment');

  expect(getChart()).toHaveAccessibilityValue({ text: 'Thursday, January 14: Level 72' });
});

test('each hour has its own usual range', async () => {
  const usualRange = { low: 60, high: 80, sampleCount: 40 };
  const series = [
    buildHourSeries([70, 75], { localHour: 19, usualRange }),
    buildHourSeries([30, 72]),
  ];
  await renderSignals(buildSignalReport({ series }));

  fireEvent.press(screen.getByRole('button', { name: 'Earlier hour' }));

  expect(screen.getByText('Usual range 60–80')).toBeOnTheScreen();
});
