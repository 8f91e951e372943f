import { View } from 'react-native';

import { createFakeBilling } from '@/dev/fakes/billing';
import { createFakePush } from '@/dev/fakes/push';
import { createFakeTranslator } from '@/dev/fakes/translator';
import type { Services, WebPageProps } from '@/domain/services';
import { FakeMapView } from '@/test/fakes/FakeMapView';
import { FakeTimePicker } from '@/test/fakes/FakeTimePicker';
import { createFakeLiveUpdates } from '@/test/fakes/liveUpdates';
import { createFakeLocation } from '@/test/fakes/location';
import { createMemoryStorage } from '@/test/fakes/storage';
import { createFakeVideo } from '@/test/fakes/video';

import { api } from './apiServer';

function FakeWebPage(props: WebPageProps) {
  return <View testID="web-page" {...props} />;
}

export function createTestServices() {
  return {
    apiUrl: api.getUrl(),
    billing: createFakeBilling(api.getUrl()),
    push: createFakePush(),
    translator: createFakeTranslator(),
    location: createFakeLocation(),
    liveUpdates: createFakeLiveUpdates(),
    secureStorage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    system: {
      openSettings: jest.fn(async () => {}),
      openUrl: jest.fn(async (_url: string) => {}),
      shareText: jest.fn(async (_message: string) => {}),
      setColorScheme: jest.fn(),
      focusElement: jest.fn(),
      clearNativeData: jest.fn(async () => {}),
    },
    video: createFakeVideo(),
    MapView: FakeMapView,
    TimePicker: FakeTimePicker,
    WebPage: FakeWebPage,
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
