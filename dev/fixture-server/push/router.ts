import { Router } from 'express';

import type { FixtureEnvironment } from '../environment';

const MAX_QUEUED_NOTIFICATIONS = 20;

/** Stands in for APNs and FCM: queues each notification until its device collects it. */
export function createPushRouter(_environment: FixtureEnvironment): Router {
  const queuesByToken = new Map<string, unknown[]>();
  return Router()
    .post('/devices/:token/notifications', ({ params, body }, response) => {
      const queue = [...(queuesByToken.get(params.token) ?? []), body];
      queuesByToken.set(params.token, queue.slice(-MAX_QUEUED_NOTIFICATIONS));
      response.sendStatus(204);
    })
    .post('/devices/:token/dequeue', ({ params }, response) => {
      response.json(queuesByToken.get(params.token) ?? []);
      queuesByToken.delete(params.token);
    });
}
