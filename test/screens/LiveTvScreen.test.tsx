import { act, fireEvent, screen } from '@testing-library/react-native';

import type { ChannelSummary } from '@/adapters/api/generated';
import { addFollows } from '@/domain/follows';
import { useFollowStore } from '@/state/follows';
import { markChannelWatched } from '@/state/lastWatched';
import { buildChannel } from '@/test/builders/channels';
import { api } from '@/test/support/apiServer';
import { renderApp, setOnline } from '@/test/support/renderApp';

const newsChannel = buildChannel();
const europeanChannel = buildChannel({ name: 'Northline 24', regionId: 'europe' });
const offAirChannel = buildChannel({ name: 'Fleuve Info', active: false, isLive: null });
const recording = buildChannel({ name: 'Capitol Review', isLive: false });

async function renderChannels(...items: ChannelSummary[]) {
  api.setResponse('GET /channels', { items });
  await renderApp({ path: 'live-tv' });
  await screen.findByText(/^\d+ .* on air$/);
}

test('shows the language and country of a channel', async () => {
  await renderChannels(newsChannel);

  expect(screen.getByRole('button', { name: 'Prairie 24, English · Canada' })).toBeOnTheScreen();
});

test('shows the local time of a camera', async () => {
  await renderChannels(buildChannel({ kind: 'cam', language: null, utcOffsetMinutes: 0 }));

  expect(screen.getByText(/^Canada · \d+:\d\d.* local$/)).toBeOnTheScreen();
});

test.each([
  ['Off air', offAirChannel],
  ['Recording', recording],
])('marks a channel as %s', async (label, channel) => {
  await renderChannels(newsChannel, channel);

  expect(screen.getByRole('button', { name: channel.name })).toHaveTextContent(label, {
    exact: false,
  });
});

test('counts neither recordings nor off-air channels as on air', async () => {
  await renderChannels(newsChannel, europeanChannel, offAirChannel, recording);

  expect(screen.getByText('2 channels and cameras on air')).toBeOnTheScreen();
});

test('lists only the channels of the selected region', async () => {
  await renderChannels(newsChannel, europeanChannel);

  fireEvent.press(screen.getByRole('radio', { name: 'Europe' }));

  expect(await screen.findByLabelText(/^Northline 24,/)).toBeOnTheScreen();
  expect(screen.queryByText('Prairie 24')).toBeNull();
});

test('starts at the first followed region', async () => {
  await renderChannels(newsChannel, europeanChannel);

  act(() => void useFollowStore.setState({ follows: addFollows([], ['europe'], 'UTC') }));

  const [firstChip] = screen.getAllByRole('radio');
  expect(firstChip).toHaveAccessibleName('Europe, followed');
  expect(firstChip).toBeChecked();
});

test('features the last watched channel in every region', async () => {
  markChannelWatched(europeanChannel.id);

  await renderChannels(newsChannel, europeanChannel);

  expect(screen.getByLabelText('Last watched: Northline 24')).toBeOnTheScreen();
});

test('features another channel while the last watched one is off air', async () => {
  markChannelWatched(offAirChannel.id);

  await renderChannels(offAirChannel, newsChannel);

  expect(screen.getByLabelText('Watch now: Prairie 24')).toBeOnTheScreen();
});

test('gives a featured recording no live badge', async () => {
  markChannelWatched(recording.id);

  await renderChannels(newsChannel, recording);

  expect(screen.getByLabelText('Last watched: Capitol Review')).not.toHaveTextContent(/Live/);
});

test('explains a region without channels', async () => {
  await renderChannels(europeanChannel);

  expect(screen.getByText('No channels here yet')).toBeOnTheScreen();
});

test('keeps the channels under a banner while offline', async () => {
  await renderChannels(newsChannel);

  setOnline(false);

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Prairie 24,/)).toBeOnTheScreen();
});
