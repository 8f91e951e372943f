import { defineConfig } from '@playwright/test';

import { LOOPBACK_HOST } from './dev/ports';
import {
  buildStackCommands,
  EXPO_ENVIRONMENT,
  PREPARE_PREVIEW_COMMAND,
} from './dev/scripts/commands';
import { findChromium, requireUv } from './dev/scripts/prerequisites';
import { EXISTING_PREVIEW_URL, PORTS, PROFILE, SERVER_URLS } from './e2e/support/environment';
import type { AppOptions } from './e2e/support/test';

requireUv();

const commands = buildStackCommands({
  profile: PROFILE,
  ports: PORTS,
  publicHost: LOOPBACK_HOST,
  isAutonomous: false,
});
const previewUrl = EXISTING_PREVIEW_URL ?? `http://localhost:${PORTS.preview}`;
const serverTimeout = 600_000;

const backendServers = [
  { command: commands.fixtures, url: `${SERVER_URLS.fixtureUrl}/health`, timeout: serverTimeout },
  {
    command: `${commands.prepare} --reset && ${commands.api}`,
    url: `${SERVER_URLS.apiUrl}/health`,
    timeout: serverTimeout,
  },
];

const previewServer = {
  command: `${PREPARE_PREVIEW_COMMAND} && cd dev/browser && expo export --platform web && tsx ../scripts/servePreview.ts ${PORTS.preview}`,
  env: EXPO_ENVIRONMENT,
  url: previewUrl,
  timeout: serverTimeout,
};

const screenshots = { testMatch: '*.capture.ts' };

export default defineConfig<AppOptions>({
  testDir: 'e2e',
  outputDir: `test-results/${PROFILE}`,
  // Tests share one server, whose data and clock each of them resets.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'dark', ...screenshots, use: { deviceScaleFactor: 2 } },
    { name: 'light', ...screenshots, use: { deviceScaleFactor: 2, mapStyle: 'light' } },
    {
      name: 'german-320',
      ...screenshots,
      use: { deviceScaleFactor: 2, locale: 'de-DE', viewport: { width: 320, height: 640 } },
    },
  ],
  webServer: EXISTING_PREVIEW_URL ? backendServers : [...backendServers, previewServer],
});
