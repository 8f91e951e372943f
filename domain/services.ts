import type * as ExpoVideo from 'expo-video';
import type { ComponentType } from 'react';
import type { HostInstance } from 'react-native';

import type { Billing } from './billing';
import type { DeviceLocation } from './location';
import type { MapViewProps } from './map/mapView';
import type { Push } from './push';
import type { TimePickerProps } from './timePicker';
import type { Translator } from './translator';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface LiveUpdates {
  /** Reports the names of what changed on the server. Returns the function that unsubscribes. */
  subscribe(onTopics: (topics: string[]) => void): () => void;
}

export interface SystemActions {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Opens `url` outside the app. */
  openUrl(url: string): Promise<void>;
  shareText(message: string): Promise<void>;
  setColorScheme(scheme: 'dark' | 'light'): void;
  /** Moves the screen reader's focus to `element`. */
  focusElement(element: HostInstance): void;
  /** Removes what native code has saved: cookies, site storage, HTTP responses and map tiles. */
  clearNativeData(): Promise<void>;
}

export interface WebPageProps {
  url: string;
  /** `progress` runs from 0 to 1. */
  onProgress: (progress: number) => void;
  onUrlChange: (url: string) => void;
  onError: () => void;
}

export type Video = Pick<
  typeof ExpoVideo,
  'useVideoPlayer' | 'VideoView' | 'isPictureInPictureSupported'
>;

/** Everything that cannot run in a test or a browser. An entry point passes it to App. */
export interface Services {
  apiUrl: string;
  billing: Billing;
  push: Push;
  translator: Translator;
  location: DeviceLocation;
  liveUpdates: LiveUpdates;
  secureStorage: KeyValueStorage;
  /** Accepts values of several megabytes. */
  cacheStorage: KeyValueStorage;
  system: SystemActions;
  video: Video;
  MapView: ComponentType<MapViewProps>;
  TimePicker: ComponentType<TimePickerProps>;
  WebPage: ComponentType<WebPageProps>;
}
