import type { Video } from '@/domain/services';
import * as video from 'expo-video';

const PLAYBACK_ERROR_NAMES = ['AbortError', 'NotSupportedError'];

// expo-video's web player drops the promise of play(), which rejects for a dead or replaced
// stream. The app receives the same failure as a statusChange event.
addEventListener('unhandledrejection', (event) => {
  if (event.reason instanceof DOMException && PLAYBACK_ERROR_NAMES.includes(event.reason.name)) {
    event.preventDefault();
  }
});

export const browserVideo: Video = {
  ...video,
  // expo-video implements this for phones only.
  isPictureInPictureSupported: () => document.pictureInPictureEnabled,
};
