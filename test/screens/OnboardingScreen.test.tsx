import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updatePreferences } from '@/state/preferences';
import { api } from '@/test/support/apiServer';
import { serveFollows } from '@/test/support/briefs';
import { pressTexts } from '@/test/support/pressTexts';
import { renderApp, setOnline } from '@/test/support/renderApp';

beforeEach(() => updatePreferences({ hasCompletedOnboarding: false }));

const findTabBar = () => screen.findByText('Live TV');

test('choosing a language changes the interface at once', async () => {
  await renderApp();

  await pressTexts('Language', 'Deutsch');

  expect(await screen.findByText('Wie dieses Handy')).toBeOnTheScreen();
});

test('skipping location opens the app without the system prompt', async () => {
  const { location } = await renderApp();

  await pressTexts('Continue', 'Continue', 'Skip');

  await findTabBar();
  expect(location.requestPermission).not.toHaveBeenCalled();
});

test.each([true, false])(
  'the app opens after the location prompt resolves to %s',
  async (isGranted) => {
    const { location } = await renderApp();
    location.requestPermission.mockResolvedValue(isGranted);

    await pressTexts('Continue', 'Continue', 'Use my location');

    await findTabBar();
    expect(location.requestPermission).toHaveBeenCalledTimes(1);
  },
);

test('the regions that remain selected are followed on the server', async () => {
  const storedFollows = serveFollows();
  await renderApp();

  await pressTexts('Continue', 'Europe', 'Oceania', 'Europe', 'Follow 1 region', 'Skip');

  await waitFor(() => expect(storedFollows.items).toMatchObject([{ regionId: 'oceania' }]));
});

test('regions chosen offline are followed when the connection returns', async () => {
  await renderApp();
  setOnline(false);
  await pressTexts('Continue', 'Europe', 'Follow 1 region', 'Skip');
  await waitFor(() => expect(api.getRequests('POST /auth/anonymous')).toHaveLength(1));

  const storedFollows = serveFollows();
  setOnline(true);

  await waitFor(() => expect(storedFollows.items).toMatchObject([{ regionId: 'europe' }]));
});

test('going back keeps the chosen regions', async () => {
  await renderApp();
  await pressTexts('Continue', 'Europe', 'Follow 1 region');

  fireEvent.press(screen.getByLabelText('Back'));

  expect(screen.getByRole('checkbox', { name: 'Europe' })).toBeChecked();
});
