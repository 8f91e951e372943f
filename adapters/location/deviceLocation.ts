import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { DeviceLocation } from '@/domain/location';

const MAX_POSITION_AGE_MS = 120_000;
const POSITION_TIMEOUT_MS = 15_000;

export const deviceLocation: DeviceLocation = {
  async requestPermission() {
    return (await requestForegroundPermissionsAsync()).granted;
  },
  async getCoordinate() {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await getCurrentPosition());
    return [coords.longitude, coords.latitude];
  },
};

/** getCurrentPositionAsync has no timeout option, and can wait indefinitely indoors. */
function getCurrentPosition(): Promise<LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
