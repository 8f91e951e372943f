import { Router } from 'express';

import type { FixtureEnvironment } from '../environment';

export function createIncidentRouter(_environment: FixtureEnvironment): Router {
  return Router();
}
