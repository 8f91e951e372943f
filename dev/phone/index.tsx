import { createPhoneServices } from '@/adapters/phoneServices';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { DevelopmentApp } from '../DevelopmentApp';
import { buildServerUrls, LOOPBACK_HOST } from '../ports';
import { createFakeServices } from '../services';

// The API and the fixture server run on the computer that serves this bundle.
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
const urls = buildServerUrls(metroHost);
const services = { ...createPhoneServices(urls.apiUrl), ...createFakeServices(urls) };

registerRootComponent(() => <DevelopmentApp services={services} />);
