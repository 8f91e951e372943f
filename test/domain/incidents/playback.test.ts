import {
  formatPosition,
  getCurrentLineIndex,
  INITIAL_PLAYBACK,
  type PlaybackAction,
  reducePlayback,
} from '@/domain/incidents/playback';

const PLAY: PlaybackAction = { type: 'play', clipId: 'a', url: '/a' };
const RENEW_URL: PlaybackAction = { type: 'urlRenewed', clipId: 'a', url: '/a-renewed' };

function applyActions(...actions: PlaybackAction[]) {
  return actions.reduce(reducePlayback, INITIAL_PLAYBACK);
}

test('a clip that was scrubbed before loading starts at that position', () => {
  const playback = applyActions({ type: 'seek', clipId: 'a', positionS: 9 }, PLAY);

  expect(playback.command).toEqual({ shouldPlay: true, positionS: 9 });
});

test('scrubbing a paused clip does not start it', () => {
  const playback = applyActions(
    PLAY,
    { type: 'pause' },
    { type: 'seek', clipId: 'a', positionS: 9 },
  );

  expect(playback.command.shouldPlay).toBe(false);
});

test('a clip that has ended replays from its start', () => {
  const playback = applyActions({ ...PLAY, positionS: 9 }, { type: 'ended' }, PLAY);

  expect(playback.command.positionS).toBe(0);
});

test('a renewed URL is ignored after another clip was selected', () => {
  const playOther: PlaybackAction = { type: 'play', clipId: 'b', url: '/b' };

  expect(applyActions(PLAY, { type: 'failed' }, playOther, RENEW_URL).url).toBe('/b');
});

test('a clip that was paused during renewal stays paused', () => {
  const playback = applyActions(PLAY, { type: 'failed' }, { type: 'pause' }, RENEW_URL);

  expect(playback.command.shouldPlay).toBe(false);
});

test.each([
  [0, -1],
  [1, 0],
  [6.95, 1],
  [60, 1],
])('at %d s the current line has index %d', (positionS, expected) => {
  const lines = [1, 7].map((startS) => ({ startS, text: 'Line' }));

  expect(getCurrentLineIndex(lines, positionS)).toBe(expected);
});

test('a position is formatted as minutes and whole seconds', () => {
  expect(formatPosition(67.9)).toBe('1:07');
});
