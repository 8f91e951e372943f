import express, { type Request, Router } from 'express';

import type { FixtureEnvironment } from '../environment';
import { type Call, listCalls, WITHDRAWN_TYPE } from './calls';
import { renderAustinCameras, renderCaltransCameras } from './cameras';
import {
  renderAustinCall,
  renderPatrolDocument,
  renderSeattleCall,
  renderSeattlePage,
} from './formats';
import { MEDIA_DIRECTORY, transcribeUpload } from './mediaFiles';
import { createMediaUploader } from './operator';
import type { SourceId } from './scenario';

const UPLOAD_INTERVAL_MS = 10_000;

export function createIncidentRouter(environment: FixtureEnvironment): Router {
  const uploadMedia = createMediaUploader(environment.apiUrl);
  const overrides = new Map<string, Partial<Call>>();

  function getCalls(sourceId: SourceId): Call[] {
    return listCalls(environment, sourceId).map((call) => ({
      ...call,
      ...overrides.get(`${sourceId}/${call.id}`),
    }));
  }

  if (environment.isAutonomous) {
    setInterval(() => uploadMedia().catch(logUploadError), UPLOAD_INTERVAL_MS);
  }

  return Router()
    .get('/seattle-fire', (_request, response) => {
      response.json(getCalls('seattle-fire').map(renderSeattleCall));
    })
    .get('/seattle-units', (_request, response) => {
      response.send(renderSeattlePage(getCalls('seattle-fire')));
    })
    .get('/austin-fire', (_request, response) => {
      response.json(getCalls('austin-fire').map(renderAustinCall));
    })
    .get('/austin-traffic', (_request, response) => {
      response.json(getCalls('austin-traffic').map(renderAustinCall));
    })
    .get('/chp', (_request, response) => {
      response.type('xml').send(renderPatrolDocument(getCalls('chp')));
    })
    .get('/caltrans-cctv', (request, response) => {
      response.json(renderCaltransCameras(getMediaUrl(request)));
    })
    .get('/austin-cameras', (request, response) => {
      response.json(renderAustinCameras(getMediaUrl(request)));
    })
    .use('/media', express.static(MEDIA_DIRECTORY))
    .post(
      '/v1/audio/transcriptions',
      express.raw({ type: 'multipart/form-data', limit: '21mb' }),
      (request, response) => {
        response.json(transcribeUpload(request.body));
      },
    )
    .post('/control/uploads', async (_request, response) => {
      await uploadMedia();
      response.sendStatus(204);
    })
    .post('/control/:sourceId/:callId/close', ({ params }, response) => {
      overrides.set(`${params.sourceId}/${params.callId}`, { closedAt: environment.getNow() });
      response.sendStatus(204);
    })
    .post('/control/:sourceId/:callId/withdraw', ({ params }, response) => {
      overrides.set(`${params.sourceId}/${params.callId}`, { type: WITHDRAWN_TYPE });
      response.sendStatus(204);
    });
}

/** Uses the host of the camera list, since the server fetches images only from a source's hosts. */
function getMediaUrl(request: Request): string {
  return `${request.protocol}://${request.host}${request.baseUrl}/media`;
}

function logUploadError(error: unknown): void {
  // fetch rejects with a TypeError while the API is still starting.
  if (!(error instanceof TypeError)) console.warn(`incident media upload failed: ${error}`);
}
