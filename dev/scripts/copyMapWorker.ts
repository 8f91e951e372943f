/** MapLibre loads its worker by URL, so the preview serves it as a static file. */
import { cpSync } from 'node:fs';

cpSync(
  'node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs',
  'dev/browser/public/maplibre-gl-worker.mjs',
);
