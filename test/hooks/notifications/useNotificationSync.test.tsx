import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { clearFollows, useFollowStore } from '@/state/follows';
import { updatePreferences } from '@/state/preferences';
import { setSessionToken } from '@/state/session';
import { buildFollow } from '@/test/builders/briefs';
import { api } from '@/test/support/apiServer';
import { serveBrief, serveFollows } from '@/test/support/briefs';
import { renderApp } from '@/test/support/renderApp';
import { createTestServices } from '@/test/support/services';

function getLastRegistration() {
  return api.getRequests().findLast(({ route }) => route.startsWith('PUT /devices/'))?.body;
}

async function renderRegisteredApp() {
  const services = createTestServices();
  await services.push.setPermission('granted');
  await renderApp({ path: 'briefs', isPremium: true, services });
  await waitFor(() => expect(getLastRegistration()).toBeDefined());
  return services;
}

describe('device registration', () => {
  test('a rotated token is sent', async () => {
    const { push } = await renderRegisteredApp();

    push.rotateToken('rotated');

    await waitFor(() => expect(getLastRegistration().pushToken).toBe('rotated'));
  });

  test('a new interface language is sent', async () => {
    await renderRegisteredApp();

    updatePreferences({ language: 'uk' });

    await waitFor(() => expect(getLastRegistration().language).toBe('uk'));
  });
});

describe('notification taps', () => {
  test('the tap that starts the app opens its brief once', async () => {
    const services = createTestServices();
    services.push.tapNotification({ briefId: serveBrief().id });

    await renderApp({ path: 'briefs', isPremium: true, services });

    await screen.findByText('What happened');
    fireEvent.press(screen.getByLabelText('Back'));
    expect(await screen.findByText('Follow a region')).toBeOnTheScreen();
  });

  test('a notification of several briefs opens the Briefs tab', async () => {
    const { push } = await renderApp({ path: `briefs/${serveBrief().id}`, isPremium: true });
    await screen.findByText('What happened');

    push.tapNotification({});

    expect(await screen.findByText('Follow a region')).toBeOnTheScreen();
  });
});

describe('follow synchronisation', () => {
  const berlinFollow = buildFollow({ timezone: 'Europe/Berlin' });

  test('a change of the device time zone updates the follows', async () => {
    const storedFollows = serveFollows([berlinFollow]);
    useFollowStore.setState({ follows: [berlinFollow], isLinked: true, timezone: 'Europe/Berlin' });

    await renderApp({ path: 'briefs', isPremium: true });

    await waitFor(() => expect(storedFollows.items[0]?.timezone).toBe('America/New_York'));
  });

  test('a device that has not moved keeps the zone that another device set', async () => {
    serveFollows([berlinFollow]);
    useFollowStore.setState({ isLinked: true, timezone: 'America/New_York' });

    await renderApp({ path: 'briefs', isPremium: true });

    await screen.findByText('Following 1 of 15 regions');
    expect(api.getRequests('PUT /follows')).toEqual([]);
  });

  test('after a 401 the follows are uploaded to a new anonymous user', async () => {
    const storedFollows = serveFollows();
    api.setHandler('GET /follows', ({ headers }) =>
      headers.authorization === 'Bearer premium-token' ? { status: 401 } : { body: storedFollows },
    );
    useFollowStore.setState({ follows: [buildFollow()], isLinked: true });

    await renderApp({ path: 'briefs', isPremium: true });

    await waitFor(() => expect(storedFollows.items).toEqual([buildFollow()]));
  });

  test('a sign-out carries no follows over', async () => {
    serveFollows([buildFollow()]);
    await renderApp({ path: 'briefs', isPremium: true });
    await screen.findByText('Following 1 of 15 regions');
    serveFollows();

    clearFollows();
    setSessionToken(null);

    await screen.findByText('Follow a region');
    expect(api.getRequests('PUT /follows')).toEqual([]);
  });
});
