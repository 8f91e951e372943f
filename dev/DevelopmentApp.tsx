import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import type { Services } from '@/domain/services';

import { ControlPanel } from './panel/ControlPanel';
import type { FakeServices } from './services';

export function DevelopmentApp({ services }: { services: Services & FakeServices }): ReactNode {
  return (
    <SafeAreaProvider>
      <App services={services} />
      <ControlPanel services={services} />
    </SafeAreaProvider>
  );
}
