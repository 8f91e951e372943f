/** Checks the production bundles that `expo export --source-maps` wrote to dist/. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { exitWithMessage } from './prerequisites';

const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_MODULE_PATTERN =
  /^\/?(dev|test|e2e)\/|node_modules\/(maplibre-gl|@maplibre|react-native-web|react-dom|world-atlas)\//;

for (const platform of ['ios', 'android']) {
  const directory = path.join('dist/_expo/static/js', platform);
  const bundleName =
    readdirSync(directory).find((name) => /\.(hbc|js)$/.test(name)) ??
    exitWithMessage(`${directory} contains no bundle`);
  const bundlePath = path.join(directory, bundleName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentModules = sources
    .map((source) => source.replace(process.cwd(), ''))
    .filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  const byteCount = statSync(bundlePath).size;

  if (developmentModules.length > 0) {
    exitWithMessage(`The ${platform} bundle contains ${developmentModules.join(', ')}`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    exitWithMessage(
      `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
    );
  }
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules, no development code`);
}
