import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Returns the standard output of the executable `name` from node_modules. Throws if it fails. */
export function runExpoTool(name: string, commandArguments: string[]): string {
  return execFileSync(path.resolve('node_modules/.bin', name), commandArguments, {
    encoding: 'utf8',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      GOOGLE_SERVICES_FILE: '',
    },
  });
}
