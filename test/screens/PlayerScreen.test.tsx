import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAX_LIVE_PAUSE_MS, STALL_TIMEOUT_MS } from '@/domain/playback';
import { PlayerScreen } from '@/screens/PlayerScreen';
import { buildChannel } from '@/test/builders/channels';
import { api } from '@/test/support/apiServer';
import { renderApp, setOnline } from '@/test/support/renderApp';
import type { TestServices } from '@/test/support/services';

const channel = buildChannel();
const otherChannel = buildChannel({ name: 'Fleuve Info' });
const recording = buildChannel({ name: 'Capitol Review', isLive: false });

let video: TestServices['video'];

afterEach(() => jest.useRealTimers());

async function renderPlayer({ id } = channel, isPremium = false) {
  api.setResponse('GET /channels', { items: [channel, otherChannel, recording] });
  ({ video } = await renderApp({ path: `channels/${id}`, isPremium }));
  await screen.findByText('Buffering…');
}

function getPlayer() {
  return video.players.at(-1)!;
}

function reportStatus(status: string) {
  act(() => getPlayer().emitEvent('statusChange', { status }));
}

function finishLoading({ isLive = true } = {}) {
  getPlayer().isLive = isLive;
  reportStatus('readyToPlay');
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** React's scheduler keeps its real queues. A task lost from them would block every later test. */
function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'performance'] });
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

test('gives the player no session token', async () => {
  await renderPlayer(channel, true);

  expect(getPlayer().sources).toEqual([{ uri: channel.streamUrl, contentType: 'hls' }]);
});

test('explains a channel that has left the catalogue', async () => {
  api.setResponse('GET /channels', { items: [channel] });

  await renderApp({ path: 'channels/removed' });

  expect(await screen.findByText('Channel not found')).toBeOnTheScreen();
});

test.each([
  ['server', recording, true],
  ['player', channel, false],
])('shows no live badge when the %s finds a recording', async (_, openedChannel, isLive) => {
  await renderPlayer(openedChannel);

  finishLoading({ isLive });

  expect(screen.queryByText('Live')).toBeNull();
});

describe('while a live stream plays', () => {
  beforeEach(async () => {
    await renderPlayer();
    finishLoading();
  });

  test('shows the live badge', () => {
    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  test('pauses', () => {
    pressButton('Pause');

    expect(getPlayer().playing).toBe(false);
  });

  test('resumes the same player after a short pause', () => {
    pressButton('Pause');

    pressButton('Play');

    expect(video.players.map((player) => player.playing)).toEqual([true]);
  });

  test('returns to the live edge after a long pause', () => {
    installFakeTimers();
    pressButton('Pause');
    advanceTime(MAX_LIVE_PAUSE_MS);

    pressButton('Play');

    expect(video.players.map((player) => player.playing)).toEqual([false, true]);
  });

  test('pauses under another screen', () => {
    act(() => screen.UNSAFE_getByType(PlayerScreen).props.navigation.navigate('Search'));

    expect(getPlayer().playing).toBe(false);
  });

  test('stops when another channel is chosen', () => {
    pressButton(otherChannel.name);

    expect(video.players.map((player) => player.playing)).toEqual([false, true]);
  });

  test('stays muted on the next channel', () => {
    pressButton('Mute');

    pressButton(otherChannel.name);

    expect(video.players.map((player) => player.muted)).toEqual([true, true]);
  });

  test('enters full screen in landscape', () => {
    pressButton('Full screen');

    expect(video.enterFullscreen).toHaveBeenCalled();
    expect(screen.getByTestId('video-view').props.fullscreenOptions.orientation).toBe('landscape');
  });

  test('exits full screen when the stream fails', () => {
    fireEvent(screen.getByTestId('video-view'), 'fullscreenEnter');

    reportStatus('error');

    expect(video.exitFullscreen).toHaveBeenCalled();
  });

  test('starts picture in picture', () => {
    pressButton('Picture in picture');

    expect(video.startPictureInPicture).toHaveBeenCalled();
  });

  test('says so when picture in picture is refused', async () => {
    video.startPictureInPicture.mockRejectedValue(new Error('disabled in the system settings'));

    pressButton('Picture in picture');

    expect(await screen.findByText(/isn’t available right now/)).toBeOnTheScreen();
  });

  test('offers Retry after a stall of 10 s', () => {
    installFakeTimers();
    reportStatus('loading');

    advanceTime(10_000);

    expect(screen.getByText('Stream unavailable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('does not add up shorter stalls', () => {
    installFakeTimers();
    for (const status of ['loading', 'readyToPlay', 'loading']) {
      reportStatus(status);
      advanceTime(STALL_TIMEOUT_MS - 1);
    }

    expect(screen.getByText('Buffering…')).toBeOnTheScreen();
  });

  test('continues when a stalled stream recovers', () => {
    installFakeTimers();
    reportStatus('loading');
    advanceTime(STALL_TIMEOUT_MS);

    reportStatus('readyToPlay');

    expect(screen.queryByText('Stream unavailable')).toBeNull();
  });

  test('says when the broadcast ends', () => {
    act(() => getPlayer().emitEvent('playToEnd'));

    expect(screen.getByText('Broadcast ended')).toBeOnTheScreen();
  });

  test('becomes the last watched channel', () => {
    pressButton('Back');

    fireEvent.press(screen.getByText('Live TV'));

    expect(screen.getByLabelText('Last watched: Prairie 24')).toBeOnTheScreen();
  });
});

describe('after an error', () => {
  beforeEach(async () => {
    await renderPlayer();
    reportStatus('error');
  });

  test('says that the stream is unavailable', () => {
    expect(screen.getByText('Stream unavailable')).toBeOnTheScreen();
  });

  test('loads the stream again on Retry', () => {
    pressButton('Retry');

    const source = { uri: channel.streamUrl };
    expect(video.players.flatMap((player) => player.sources)).toMatchObject([source, source]);
  });

  test('plays a healthy channel of the region', () => {
    pressButton(otherChannel.name);
    finishLoading();

    expect(getPlayer()).toMatchObject({
      playing: true,
      sources: [{ uri: otherChannel.streamUrl }],
    });
    expect(screen.queryByText('Stream unavailable')).toBeNull();
  });

  test('names the connection as the cause while offline', () => {
    setOnline(false);

    expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
  });

  test('reloads when the connection returns', () => {
    setOnline(false);

    setOnline(true);

    expect(video.players).toHaveLength(2);
  });
});
