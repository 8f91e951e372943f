import { Router } from 'express';
import { setTimeout as sleep } from 'node:timers/promises';

import { type FixtureEnvironment, OPERATOR_KEY } from '../environment';
import { buildReadingsCsv } from './readings';

const UPLOAD_INTERVAL_MS = 300_000;
const RETRY_INTERVAL_MS = 3_000;

/** Acts as the operator, through the API's real upload route. */
export function createSignalRouter(environment: FixtureEnvironment): Router {
  if (environment.isAutonomous) void uploadRepeatedly(environment);

  return Router().post('/control/uploads', async (_request, response) => {
    const upload = await uploadReadings(environment);
    response.status(upload.status).json(await upload.json());
  });
}

async function uploadRepeatedly(environment: FixtureEnvironment): Promise<never> {
  while (true) {
    // The connection is refused until the API has started.
    const upload = await uploadReadings(environment).catch(() => undefined);
    if (upload && !upload.ok) console.warn(`the readings upload returned ${upload.status}`);
    await sleep(upload?.ok ? UPLOAD_INTERVAL_MS : RETRY_INTERVAL_MS);
  }
}

function uploadReadings({ apiUrl, getNow, startedAt }: FixtureEnvironment): Promise<Response> {
  return fetch(`${apiUrl}/operator/signal-readings`, {
    method: 'POST',
    headers: { 'X-Operator-Key': OPERATOR_KEY, 'Content-Type': 'text/csv' },
    body: buildReadingsCsv(getNow(), startedAt),
  });
}
