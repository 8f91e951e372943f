import { screen } from '@testing-library/react-native';

import type { EntitlementStatus } from '@/adapters/api/generated';
import { setAccountEmail } from '@/state/account';
import { usePreferences } from '@/state/preferences';
import { SESSION_TOKEN_KEY } from '@/state/session';
import { buildEntitlement, FREE_ENTITLEMENT } from '@/test/builders/accounts';
import { buildLayers } from '@/test/builders/map';
import { api } from '@/test/support/apiServer';
import { pressTexts } from '@/test/support/pressTexts';
import { renderApp } from '@/test/support/renderApp';
import { createTestServices } from '@/test/support/services';

const EMAIL = 'reader@example.com';

function renderSettings(services = createTestServices()) {
  return renderApp({ path: 'settings', services });
}

async function renderSignedIn(entitlement: EntitlementStatus = FREE_ENTITLEMENT) {
  const services = createTestServices();
  await services.secureStorage.setItem(SESSION_TOKEN_KEY, 'account-token');
  setAccountEmail(EMAIL);
  api.setResponse('GET /entitlement', entitlement);
  return renderSettings(services);
}

describe('account', () => {
  test('a signed-out reader can open sign-in', async () => {
    await renderSettings();

    await pressTexts('Sign in');

    expect(await screen.findByText('Send code')).toBeOnTheScreen();
  });

  test('signing out removes the address', async () => {
    api.setHandler('DELETE /auth/session', () => ({ status: 204 }));
    await renderSignedIn();

    await pressTexts('Sign out', 'Sign out of this phone');

    await screen.findByText('You’re signed out');
    expect(screen.queryByText(EMAIL)).toBeNull();
  });

  test('the deletion prompt says that a subscription continues', async () => {
    await renderSignedIn();

    await pressTexts('Delete account');

    expect(await screen.findByText(/subscription continues until you cancel it/)).toBeOnTheScreen();
  });

  test('cancelling the deletion sends no request', async () => {
    await renderSignedIn();

    await pressTexts('Delete account', 'Cancel');

    expect(api.getRequests('DELETE /account')).toEqual([]);
  });

  test('deleting the account returns to the first step of onboarding', async () => {
    api.setHandler('DELETE /account', () => ({ status: 204 }));
    await renderSignedIn();

    await pressTexts('Delete account', 'Delete permanently');

    expect(await screen.findByText('See what happens, and who confirms it.')).toBeOnTheScreen();
  });

  test('a failed deletion is reported and keeps the account', async () => {
    await renderSignedIn();

    await pressTexts('Delete account', 'Delete permanently');

    await screen.findByText(/^The deletion didn’t finish/);
    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });
});

describe('subscription', () => {
  test('the free plan opens the Paywall', async () => {
    await renderSettings();

    await pressTexts('Free plan');

    expect(await screen.findByText('Tripoint Premium')).toBeOnTheScreen();
  });

  test.each([
    [true, 'Renews Jan 15'],
    [false, 'Ends Jan 15'],
  ])(
    'weekly with hasRenewingSubscription=%s shows "%s"',
    async (hasRenewingSubscription, expectedText) => {
      await renderSignedIn(
        buildEntitlement('weekly', { expiresAt: '2099-01-15T12:00:00Z', hasRenewingSubscription }),
      );

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('managing it opens the store', async () => {
    const { system, billing } = await renderSignedIn(buildEntitlement('weekly'));

    await pressTexts('Manage subscription');

    expect(system.openUrl).toHaveBeenCalledWith(billing.manageUrl);
  });

  test('lifetime warns of a weekly plan that still renews', async () => {
    await renderSignedIn(buildEntitlement('lifetime', { hasRenewingSubscription: true }));

    expect(await screen.findByText('Your weekly plan still renews')).toBeOnTheScreen();
  });

  test('restoring without a purchase says so', async () => {
    await renderSettings();

    await pressTexts('Restore purchases');

    expect(await screen.findByText('No purchase found')).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  test('a map style is saved', async () => {
    await renderSettings();

    await pressTexts('Map style', 'Light');

    expect(usePreferences.getState().mapStyle).toBe('light');
  });

  test('a language of the translator can be chosen for headlines', async () => {
    await renderSettings();

    await pressTexts('Language', 'Japanese');

    expect(await screen.findByText('Read the news in Japanese')).toBeOnTheScreen();
  });

  test('the language can follow the device again', async () => {
    await renderSettings();

    await pressTexts('Language', 'Japanese', 'Same as this phone');

    expect(usePreferences.getState().language).toBeNull();
  });

  test('notifications that were never requested can be turned on', async () => {
    const services = createTestServices();
    await services.push.setPermission('undetermined');
    await renderSettings(services);

    await pressTexts('Turn on');

    expect(await screen.findByText('On')).toBeOnTheScreen();
  });

  test('denied notifications lead to the system settings', async () => {
    const services = createTestServices();
    await services.push.setPermission('denied');
    await renderSettings(services);

    await pressTexts('Off');

    expect(services.system.openSettings).toHaveBeenCalled();
  });
});

describe('data sources', () => {
  test('a source of several layers is credited once', async () => {
    const credits = [{ name: 'GDACS', url: 'https://gdacs.example/', license: 'CC BY 4.0' }];
    api.setResponse('GET /layers', {
      items: buildLayers({ storms: { credits }, floods: { credits } }),
    });
    await renderSettings();

    await pressTexts('Data sources');

    expect(await screen.findByText('Storms, Floods · CC BY 4.0')).toBeOnTheScreen();
  });

  test('a bundled credit opens its page while the server is unreachable', async () => {
    await renderSettings();

    await pressTexts('Data sources', 'GeoNames');

    expect(await screen.findByTestId('web-page')).toHaveProp('url', 'https://www.geonames.org/');
  });
});
