import { test as base, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '@/lib/i18n';
import { getInterfaceLanguage } from '@/lib/i18n/languages';

import { Backend } from './backend';
import { SERVER_URLS } from './environment';

export { expect } from '@playwright/test';

export interface AppOptions {
  mapStyle: 'dark' | 'light';
  hasCompletedOnboarding: boolean;
}

interface Fixtures {
  backend: Backend;
  /** Interface text in the project's language, as in `t('common:tabs.feed')`. */
  t: TFunction<any>;
  /** Saves the page as screenshots/<project>/<name>.png. */
  captureScreen: (name: string) => Promise<void>;
}

const ANIMATION_SETTLE_MS = 700;

export const test = base.extend<AppOptions & Fixtures>({
  mapStyle: ['dark', { option: true }],
  hasCompletedOnboarding: [true, { option: true }],

  backend: [
    async ({ request }, provide) => {
      const backend = new Backend(request);
      await backend.resetState();
      await provide(backend);
    },
    { auto: true },
  ],

  page: async ({ page, mapStyle, hasCompletedOnboarding }, provide) => {
    await emulateSafeArea(page);
    await page.addInitScript(
      ({ urls, state }) => {
        if (window !== window.top) return;
        Object.assign(globalThis, { tripointServerUrls: urls });
        localStorage.preferences ??= JSON.stringify({ state, version: 0 });
      },
      { urls: SERVER_URLS, state: { mapStyle, hasCompletedOnboarding } },
    );
    // A reused development preview must not hot-reload in the middle of a test.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {});
    await provide(page);
  },

  t: async ({ locale }, provide) => {
    await provide(i18n.getFixedT(getInterfaceLanguage(locale ?? 'en')));
  },

  captureScreen: async ({ page }, provide, { project }) => {
    await provide(async (name) => {
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
    });
  },
});

async function emulateSafeArea(page: Page) {
  const isSmallPhone = page.viewportSize()!.height < 700;
  const insets = isSmallPhone ? { top: 20, bottom: 0 } : { top: 47, bottom: 30 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
