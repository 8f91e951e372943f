import { screen } from '@testing-library/react-native';

import { updatePreferences } from '@/state/preferences';
import { SESSION_TOKEN_KEY } from '@/state/session';
import { renderApp } from '@/test/support/renderApp';
import { createTestServices } from '@/test/support/services';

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

test('a new installation discards the token that the Keychain kept', async () => {
  const services = createTestServices();
  await services.secureStorage.setItem(SESSION_TOKEN_KEY, 'previous-token');
  updatePreferences({ hasCompletedOnboarding: false });

  await renderApp({ services });

  expect(await services.secureStorage.getItem(SESSION_TOKEN_KEY)).toBeNull();
});
