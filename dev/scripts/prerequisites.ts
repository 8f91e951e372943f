import { existsSync } from 'node:fs';
import which from 'which';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const LOCAL_ENVIRONMENT_FILE = '.env.local';

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

export function loadLocalEnvironment(): void {
  if (existsSync(LOCAL_ENVIRONMENT_FILE)) process.loadEnvFile(LOCAL_ENVIRONMENT_FILE);
}

export function requireUv(): void {
  if (!which.sync('uv', { nothrow: true })) {
    exitWithMessage('Install uv (`pip install uv`), then run `uv sync --project server`.');
  }
}

export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ||
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ||
    exitWithMessage('Install Chromium, or set CHROMIUM_PATH to its executable.')
  );
}
