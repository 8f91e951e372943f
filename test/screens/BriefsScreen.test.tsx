import {
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { QUERY_CACHE_KEY } from '@/adapters/api/persistence';
import { useFollowStore } from '@/state/follows';
import { buildFollow } from '@/test/builders/briefs';
import { api } from '@/test/support/apiServer';
import { serveBrief, serveFollows } from '@/test/support/briefs';
import { pressTexts } from '@/test/support/pressTexts';
import { renderApp, setForeground, setOnline } from '@/test/support/renderApp';
import { createTestServices } from '@/test/support/services';

const renderBriefs = (options = {}) => renderApp({ path: 'briefs', isPremium: true, ...options });

async function openDeliverySheet() {
  await renderBriefs();
  fireEvent.press(await screen.findByLabelText('Notification for Europe: 07:30'));
}

describe('without follows', () => {
  let storedFollows: ReturnType<typeof serveFollows>;

  beforeEach(() => {
    storedFollows = serveFollows();
    serveBrief();
  });

  test('no user is created before the first follow', async () => {
    await renderBriefs({ isPremium: false });

    await screen.findByText('Follow a region');
    expect(api.getRequests('POST /auth/anonymous')).toHaveLength(0);
  });

  test('a free reader follows two regions in quick succession', async () => {
    await renderBriefs({ isPremium: false });

    await pressTexts('Choose regions');
    await pressTexts('Oceania');
    await pressTexts('Europe');

    await waitFor(() =>
      expect(storedFollows.items.map((follow) => follow.regionId)).toEqual(['oceania', 'europe']),
    );
  });

  test('Follow all follows the 15 regions', async () => {
    await renderBriefs();

    await pressTexts('Choose regions');
    await pressTexts('Follow all');

    await waitFor(() => expect(storedFollows.items).toHaveLength(15));
  });

  test('selecting a region does not request permission', async () => {
    const { push } = await renderBriefs();

    await pressTexts('Choose regions', 'Europe');

    await screen.findByRole('checkbox', { checked: true });
    expect(await push.getPermission()).toBe('undetermined');
  });

  test('Done requests permission after a region is selected', async () => {
    const { push } = await renderBriefs();
    await pressTexts('Choose regions', 'Europe');
    await screen.findByRole('checkbox', { checked: true });

    await pressTexts('Done');

    await waitFor(async () => expect(await push.getPermission()).toBe('granted'));
  });
});

describe('following Europe', () => {
  let storedFollows: ReturnType<typeof serveFollows>;
  let brief: ReturnType<typeof serveBrief>;

  beforeEach(() => {
    storedFollows = serveFollows([buildFollow()]);
    brief = serveBrief();
  });

  test('reading a brief clears its unread mark', async () => {
    await renderBriefs();
    await screen.findByLabelText('Unread');

    await pressTexts(brief.summary);
    await screen.findByText('What happened');
    fireEvent.press(screen.getByLabelText('Back'));

    await screen.findByText('Following 1 of 15 regions');
    expect(screen.queryByLabelText('Unread')).toBeNull();
  });

  test('a brief that was never opened can be read offline', async () => {
    const { cacheStorage } = await renderBriefs();
    await waitFor(async () =>
      expect(await cacheStorage.getItem(QUERY_CACHE_KEY)).toContain(brief.watch),
    );
    setOnline(false);

    await pressTexts(brief.summary);

    expect(await screen.findByText(brief.watch)).toBeOnTheScreen();
  });

  test.each([
    ['quiet', 'Quiet period'],
    ['outage', 'Coverage interrupted'],
  ] as const)('the status %s shows "%s"', async (status, title) => {
    serveBrief({ status });

    await renderBriefs();

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('a locked brief opens the Paywall', async () => {
    useFollowStore.setState({ follows: [buildFollow()] });
    await renderBriefs({ isPremium: false });

    await pressTexts('Read with Premium');

    expect(await screen.findByText('Tripoint Premium')).toBeOnTheScreen();
  });

  test('a closing sheet is hidden from screen readers before its animation ends', async () => {
    await openDeliverySheet();
    const closeButton = await screen.findByRole('button', { name: 'Close' });

    fireEvent.press(closeButton);

    expect(closeButton).toBeOnTheScreen();
    expect(isHiddenFromAccessibility(closeButton)).toBe(true);
  });

  test('a picked time is saved', async () => {
    await openDeliverySheet();

    fireEvent.changeText(await screen.findByLabelText('Delivery time'), '18:00');

    await waitFor(() =>
      expect(storedFollows.items).toEqual([buildFollow({ notifyLocalTime: '18:00' })]),
    );
  });

  test('notifications are turned off for the region', async () => {
    await openDeliverySheet();

    await pressTexts('Daily notification');

    await waitFor(() =>
      expect(storedFollows.items).toEqual([buildFollow({ notificationsEnabled: false })]),
    );
  });

  test('Unfollow removes the region', async () => {
    await openDeliverySheet();

    await pressTexts('Unfollow');

    await waitFor(() => expect(storedFollows.items).toEqual([]));
  });

  test('a change keeps a follow that another device added', async () => {
    await openDeliverySheet();
    storedFollows.items = [buildFollow(), buildFollow({ regionId: 'oceania' })];

    await pressTexts('Unfollow');

    await waitFor(() =>
      expect(storedFollows.items).toEqual([buildFollow({ regionId: 'oceania' })]),
    );
  });

  test('a change shows before the server responds', async () => {
    api.setHandler('PUT /follows', () => new Promise(() => {}));
    await openDeliverySheet();

    fireEvent.changeText(await screen.findByLabelText('Delivery time'), '18:00');

    expect(await screen.findByDisplayValue('18:00')).toBeOnTheScreen();
  });

  test('a change that fails to save is rolled back and says so', async () => {
    api.setError('PUT /follows', 500);
    await openDeliverySheet();

    fireEvent.changeText(await screen.findByLabelText('Delivery time'), '18:00');

    await screen.findByText(/Your change wasn’t saved/);
    expect(await screen.findByDisplayValue('07:30')).toBeOnTheScreen();
  });

  test('denied permission links to the system settings', async () => {
    const services = createTestServices();
    await services.push.setPermission('denied');
    await renderBriefs({ services });

    await pressTexts('Open settings');

    expect(services.system.openSettings).toHaveBeenCalled();
  });

  test('the banner is removed when the reader returns with permission granted', async () => {
    const services = createTestServices();
    await services.push.setPermission('denied');
    await renderBriefs({ services });
    await screen.findByText('Notifications are off');

    setForeground(false);
    await services.push.setPermission('granted');
    setForeground(true);

    await waitFor(() => expect(screen.queryAllByText('Notifications are off').length).toBe(0));
  });
});
