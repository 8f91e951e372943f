import '@expo/metro-runtime';
import { createLiveSocket } from '@/adapters/api/liveSocket';
import { deviceLocation } from '@/adapters/location/deviceLocation';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { DevelopmentApp } from '../DevelopmentApp';
import { buildServerUrls, LOOPBACK_HOST, type ServerUrls } from '../ports';
import { createFakeServices } from '../services';
import { browserSystemActions } from './browserSystemActions';
import { BrowserTimePicker } from './BrowserTimePicker';
import { browserVideo } from './browserVideo';
import { FrameWebPage } from './FrameWebPage';
import { MapLibreMap } from './map/MapLibreMap';
import { isDesktopWindow, PhoneFrame } from './PhoneFrame';

declare global {
  /** Set by end-to-end tests, which run their own servers. */
  var tripointServerUrls: ServerUrls | undefined;
}

const host = location.hostname === 'localhost' ? LOOPBACK_HOST : location.hostname;
const urls = globalThis.tripointServerUrls ?? buildServerUrls(host);

const services = {
  ...createFakeServices(urls),
  apiUrl: urls.apiUrl,
  location: deviceLocation,
  liveUpdates: createLiveSocket(urls.apiUrl),
  secureStorage: AsyncStorage,
  cacheStorage: AsyncStorage,
  system: browserSystemActions,
  video: browserVideo,
  MapView: MapLibreMap,
  TimePicker: BrowserTimePicker,
  WebPage: FrameWebPage,
};

registerRootComponent(
  isDesktopWindow() ? PhoneFrame : () => <DevelopmentApp services={services} />,
);
