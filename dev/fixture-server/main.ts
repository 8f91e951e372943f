/** Stands in for every upstream of the server, each in its real format. */
import cors from 'cors';
import express, { Router } from 'express';
import { parseArgs } from 'node:util';

import { createChannelRouter } from './channels/router';
import type { FixtureEnvironment } from './environment';
import { createGenerationRouter } from './generation/router';
import { createIncidentRouter } from './incidents/router';
import { createLayerRouter } from './layers/router';
import { createNewsRouter } from './news/router';
import { createPushRouter } from './push/router';
import { createSignalRouter } from './signals/router';

const { values: options } = parseArgs({
  options: {
    host: { type: 'string', default: '127.0.0.1' },
    port: { type: 'string', default: '' },
    'public-url': { type: 'string', default: '' },
    'api-url': { type: 'string', default: '' },
    autonomous: { type: 'boolean', default: false },
  },
});

let clockOffsetMs = 0;
let fixtureRouter = createFixtureRouter();

function createFixtureRouter(): Router {
  const environment: FixtureEnvironment = {
    getNow: () => Date.now() + clockOffsetMs,
    startedAt: Date.now() + clockOffsetMs,
    isAutonomous: options.autonomous,
    publicUrl: options['public-url'],
    apiUrl: options['api-url'],
  };
  return Router()
    .use('/news', createNewsRouter(environment))
    .use('/layers', createLayerRouter(environment))
    .use('/incidents', createIncidentRouter(environment))
    .use('/generation', createGenerationRouter(environment))
    .use('/channels', createChannelRouter(environment))
    .use('/signals', createSignalRouter(environment))
    .use('/push', createPushRouter(environment));
}

express()
  .use(cors(), express.json({ limit: '1mb' }))
  .get('/health', (_request, response) => {
    response.sendStatus(200);
  })
  .put('/control/clock', (request, response) => {
    clockOffsetMs = Date.parse(request.body.time) - Date.now();
    response.sendStatus(204);
  })
  .post('/control/reset', (_request, response) => {
    fixtureRouter = createFixtureRouter();
    response.sendStatus(204);
  })
  .use((request, response, next) => fixtureRouter(request, response, next))
  .listen(Number(options.port), options.host, (error) => {
    if (error) throw error;
  });
