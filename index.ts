import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createStoreBilling } from '@/adapters/billing/storeBilling';
import { createPhoneServices } from '@/adapters/phoneServices';
import { createDevicePush } from '@/adapters/push/devicePush';
import { createDeviceTranslator } from '@/adapters/translation/deviceTranslator';
import { App } from '@/App';
import type { Services } from '@/domain/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
}

const services: Services = {
  ...createPhoneServices(apiUrl),
  billing: createStoreBilling(),
  push: createDevicePush(),
  translator: createDeviceTranslator(),
};

registerRootComponent(() => createElement(App, { services }));
