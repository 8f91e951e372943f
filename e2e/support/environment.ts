import { buildServerUrls, LOOPBACK_HOST } from '@/dev/ports';

/** Set E2E_BASE_PORT to run several suites at once, each with its own ports and database. */
const basePort = Number(process.env.E2E_BASE_PORT ?? 8100);

export const PROFILE = `e2e_${basePort}`;
export const PORTS = { api: basePort, fixtures: basePort + 1, preview: basePort + 2 };
export const SERVER_URLS = buildServerUrls(LOOPBACK_HOST, PORTS);

/** Set E2E_PREVIEW_URL to reuse the preview of `npm run dev` instead of bundling another. */
export const EXISTING_PREVIEW_URL = process.env.E2E_PREVIEW_URL;
