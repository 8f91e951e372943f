import { millisecondsInHour } from 'date-fns/constants';
import { Router, type Request, type RequestHandler } from 'express';

import type { FixtureEnvironment } from '../environment';
import { buildAircraftResponse } from './aircraft';
import { buildBotnetServers, buildNetworkList } from './blocklists';
import { buildCableResponse } from './cables';
import { buildConflictRelease } from './conflicts';
import { buildEarthquakeFeed } from './earthquakes';
import { buildEonetEvents, buildGdacsFeed } from './hazards';
import { buildEiaPipelines, buildGemPipelines } from './pipelines';
import { buildSiteResults } from './sites';
import { buildActiveAlerts, buildZone } from './weatherAlerts';
import { buildWildfireLayer } from './wildfires';

/** Events age for this long and then start again, so that a long session never looks stale. */
const EVENT_CYCLE_MS = 6 * millisecondsInHour;

/** Serves each source under its id. */
export function createLayerRouter(environment: FixtureEnvironment): Router {
  const { getNow, startedAt, isAutonomous } = environment;
  let aircraftFrozenAt: number | undefined;
  let areAircraftMoving = isAutonomous;

  function getCycleStart(): number {
    return startedAt + Math.trunc((getNow() - startedAt) / EVENT_CYCLE_MS) * EVENT_CYCLE_MS;
  }

  function buildAircraft(): object {
    const time = aircraftFrozenAt ?? getNow();
    return buildAircraftResponse(
      time,
      areAircraftMoving ? (time - startedAt) / millisecondsInHour : 0,
    );
  }

  const builders: Record<string, (request: Request) => object | string | undefined> = {
    '/adsb-lol': buildAircraft,
    '/usgs-earthquakes': () => buildEarthquakeFeed(getCycleStart()),
    '/nifc-wfigs': () => buildWildfireLayer(getCycleStart()),
    '/gdacs-rss': () => buildGdacsFeed(getCycleStart()),
    '/nasa-eonet': ({ query }) => buildEonetEvents(String(query.category), getCycleStart()),
    '/nws-alerts': (request) => buildActiveAlerts(getZonesUrl(request), getCycleStart()),
    '/nws-alerts/zones/:type/:code': (request) =>
      buildZone(getZonesUrl(request), `${request.params.type}/${request.params.code}`),
    '/ucdp-candidate/GEDEvent_v:"year"_0_:month.csv': ({ params }) =>
      buildConflictRelease(2000 + Number(params.year), Number(params.month)),
    '/wikidata-sites': ({ query }) => buildSiteResults(String(query.query)),
    '/osm-cables': () => buildCableResponse(startedAt),
    '/gem-pipelines': buildGemPipelines,
    '/eia-pipelines/:service/FeatureServer/0/query': ({ params }) =>
      buildEiaPipelines(String(params.service)),
    '/spamhaus-asndrop': () => buildNetworkList(getCycleStart()),
    '/feodo-tracker': () => buildBotnetServers(getCycleStart()),
  };

  const router = Router().post('/control/aircraft/freeze', (_request, response) => {
    aircraftFrozenAt = getNow();
    response.sendStatus(204);
  });
  router.post('/control/aircraft/start', (_request, response) => {
    areAircraftMoving = true;
    response.sendStatus(204);
  });
  for (const [path, buildBody] of Object.entries(builders)) {
    router.all(path, createHandler(buildBody));
  }
  return router;
}

function createHandler(buildBody: (request: Request) => unknown): RequestHandler {
  return (request, response) => {
    const body = buildBody(request);
    response.status(body === undefined ? 404 : 200).send(body);
  };
}

/** The server fetches zones only from the host that it polls, which `publicUrl` may not be. */
function getZonesUrl(request: Request): string {
  return `${request.protocol}://${request.host}${request.baseUrl}/nws-alerts/zones`;
}
