import { Router } from 'express';

import type { FixtureEnvironment } from '../environment';

export function createLayerRouter(_environment: FixtureEnvironment): Router {
  return Router();
}
