import * as video from 'expo-video';

import type { Services } from '@/domain/services';

import { createLiveSocket } from './api/liveSocket';
import { deviceLocation } from './location/deviceLocation';
import { MapboxMap } from './map/MapboxMap';
import { fileStorage } from './storage/fileStorage';
import { secureStorage } from './storage/secureStorage';
import { NativeTimePicker } from './system/NativeTimePicker';
import { NativeWebPage } from './system/NativeWebPage';
import { systemActions } from './system/systemActions';

/** The services that work on any phone, without a store account, push credentials or a model. */
export function createPhoneServices(
  apiUrl: string,
): Omit<Services, 'billing' | 'push' | 'translator'> {
  const baseUrl = apiUrl.replace(/\/+$/, '');
  return {
    apiUrl: baseUrl,
    location: deviceLocation,
    liveUpdates: createLiveSocket(baseUrl),
    secureStorage,
    cacheStorage: fileStorage,
    system: systemActions,
    video,
    MapView: MapboxMap,
    TimePicker: NativeTimePicker,
    WebPage: NativeWebPage,
  };
}
