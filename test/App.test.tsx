import { screen } from '@testing-library/react-native';

import { updatePreferences } from '@/state/preferences';
import { renderApp } from '@/test/support/renderApp';

test.each(['Map', 'Feed', 'Briefs', 'Live TV', 'Signals'])('the tab bar has %s', async (name) => {
  await renderApp({ path: 'signals' });

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('the interface uses the saved language', async () => {
  updatePreferences({ language: 'de' });

  await renderApp({ path: 'signals' });

  expect(screen.getByRole('button', { name: 'Karte' })).toBeOnTheScreen();
});

test('system controls follow the saved style', async () => {
  updatePreferences({ mapStyle: 'light' });

  const { system } = await renderApp({ path: 'signals' });

  expect(system.setColorScheme).toHaveBeenLastCalledWith('light');
});
