import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildClip, buildPhoto } from '@/test/builders/incidents';
import {
  emitIncidentChange,
  openIncident,
  serveIncident,
  updateIncident,
} from '@/test/support/incidents';
import { lapsePremium } from '@/test/support/premium';
import { setForeground, setOnline } from '@/test/support/renderApp';
import type { TestServices } from '@/test/support/services';

const clip = buildClip();
const secondClip = buildClip({ label: 'Fireground', audioUrl: '/media/other', lines: [] });
const renewedClip = { ...clip, audioUrl: '/media/audio?signature=second' };
const photo = buildPhoto();
const cameraPhoto = buildPhoto({ caption: null, cameraName: 'I-5 at Oak St', credit: 'Caltrans' });
const renewedPhoto = { ...photo, thumbnailUrl: '/media/thumbnail?signature=second' };

let services: TestServices;

beforeEach(async () => {
  const media = { clips: [clip, secondClip], photos: [photo, cameraPhoto] };
  services = await openIncident(media, { isPremium: true });
});

function getPlayer() {
  return services.video.players.at(-1)!;
}

function countMountedPlayers() {
  return screen.queryAllByTestId('video-view', { includeHiddenElements: true }).length;
}

function emitPlayerEvent(name: string, payload: Record<string, unknown>) {
  act(() => getPlayer().emitEvent(name, payload));
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name })[0]!);
}

function playFirstClip() {
  pressButton(/^Play Fire dispatch/);
  emitPlayerEvent('statusChange', { status: 'readyToPlay' });
}

describe('audio', () => {
  test('nothing is loaded until the reader presses play', () => {
    expect(services.video.players).toEqual([]);
  });

  test('play loads the signed URL from the API and starts it', () => {
    playFirstClip();

    expect(getPlayer()).toMatchObject({
      playing: true,
      sources: [services.apiUrl + clip.audioUrl],
    });
  });

  test.each([
    ['the pause button', () => pressButton(/^Pause Fire dispatch/)],
    ['opening another screen', () => pressButton(/^Open the photo/)],
    ['leaving the app', () => setForeground(false)],
  ])('%s pauses the clip', async (_name, interrupt) => {
    playFirstClip();

    interrupt();

    await waitFor(() => expect(getPlayer().playing).toBe(false));
  });

  test('a pause by the system shows the play button', () => {
    playFirstClip();

    emitPlayerEvent('playingChange', { isPlaying: false });

    expect(screen.getByRole('button', { name: /^Play Fire dispatch/ })).toBeOnTheScreen();
  });

  test('the transcript highlights the line at the playback position', () => {
    playFirstClip();

    emitPlayerEvent('timeUpdate', { currentTime: 8 });

    expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/Smoke showing/);
  });

  test('pressing a transcript line plays from its time', () => {
    fireEvent.press(screen.getByText('Smoke showing.'));
    emitPlayerEvent('statusChange', { status: 'readyToPlay' });

    expect(getPlayer()).toMatchObject({ playing: true, currentTime: 7 });
  });

  test('releasing the slider seeks', () => {
    playFirstClip();
    const slider = screen.getByTestId('playback-slider', { includeHiddenElements: true });

    fireEvent(slider, 'slidingComplete', 15);

    expect(getPlayer().currentTime).toBe(15);
  });

  test('a screen reader seeks in steps of 5 s', () => {
    playFirstClip();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getPlayer().currentTime).toBe(5);
  });

  test('playing a second clip replaces the first', () => {
    playFirstClip();

    pressButton(/^Play Fireground/);

    expect(countMountedPlayers()).toBe(1);
    expect(getPlayer().sources).toEqual([services.apiUrl + secondClip.audioUrl]);
  });

  test('a refetch with a new signature does not reload the playing clip', async () => {
    playFirstClip();

    await updateIncident(services, { clips: [renewedClip] });

    expect(getPlayer()).toMatchObject({
      playing: true,
      sources: [services.apiUrl + clip.audioUrl],
    });
  });

  test('an expired URL is renewed and resumes at the same position', async () => {
    playFirstClip();
    emitPlayerEvent('timeUpdate', { currentTime: 8 });
    serveIncident({ clips: [renewedClip] });

    emitPlayerEvent('statusChange', { status: 'error' });
    await waitFor(() =>
      expect(getPlayer().sources).toEqual([services.apiUrl + renewedClip.audioUrl]),
    );
    await act(async () => {});
    emitPlayerEvent('statusChange', { status: 'readyToPlay' });

    expect(getPlayer()).toMatchObject({ playing: true, currentTime: 8 });
  });

  test('a clip that fails again after renewal is reported as unavailable', async () => {
    pressButton(/^Play Fire dispatch/);
    emitPlayerEvent('statusChange', { status: 'error' });
    await waitFor(() => expect(services.video.players).toHaveLength(2));
    await act(async () => {});

    emitPlayerEvent('statusChange', { status: 'error' });

    expect(await screen.findByText('Audio unavailable')).toBeOnTheScreen();
  });

  test('a clip that failed offline plays after Retry', async () => {
    setOnline(false);
    pressButton(/^Play Fire dispatch/);
    emitPlayerEvent('statusChange', { status: 'error' });
    await screen.findByText('Audio unavailable');
    setOnline(true);

    pressButton('Retry');
    emitPlayerEvent('statusChange', { status: 'readyToPlay' });

    expect(getPlayer().playing).toBe(true);
  });

  test('a clip that the operator removes stops playing', async () => {
    playFirstClip();

    await updateIncident(services, { clips: [secondClip] });

    expect(countMountedPlayers()).toBe(0);
  });

  test('a lapse of Premium stops the clip and locks the media', async () => {
    playFirstClip();
    serveIncident({ clipCount: 2 });

    await lapsePremium(services);

    await waitFor(() => expect(screen.getByText('Unlock with Premium')).toBeOnTheScreen());
    expect(countMountedPlayers()).toBe(0);
  });
});

describe('photos', () => {
  function getThumbnail() {
    return screen.getAllByTestId('photo-thumbnail')[0]!;
  }

  test('a refetch with a new signature does not reload a photo', async () => {
    await updateIncident(services, { photos: [renewedPhoto] });

    expect(getThumbnail().props.source[0].uri).toBe(services.apiUrl + photo.thumbnailUrl);
  });

  test('a photo whose URL has expired loads a renewed one', async () => {
    serveIncident({ photos: [renewedPhoto] });

    fireEvent(getThumbnail(), 'error', { nativeEvent: { error: 'status 410' } });

    await waitFor(() =>
      expect(getThumbnail().props.source[0].uri).toBe(services.apiUrl + renewedPhoto.thumbnailUrl),
    );
  });

  test('the viewer opens on the pressed photo and names its traffic camera', async () => {
    fireEvent.press(screen.getAllByRole('button', { name: /^Open the photo/ })[1]!);

    expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('I-5 at Oak St')).toBeOnTheScreen();
  });

  test('a thumbnail in the viewer selects its photo', async () => {
    pressButton(/^Open the photo/);

    fireEvent.press(await screen.findByRole('button', { name: 'Photo 2 of 2' }));

    expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
  });

  test('the viewer stops showing a photo that the operator removes', async () => {
    pressButton(/^Open the photo/);
    await screen.findByText('Photo 1 of 2');

    serveIncident({ photos: [cameraPhoto] });
    emitIncidentChange(services);

    expect(await screen.findByText('This photo can no longer be shown.')).toBeOnTheScreen();
  });
});
