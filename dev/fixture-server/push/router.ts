import { Router } from 'express';

import type { FixtureEnvironment } from '../environment';

export function createPushRouter(_environment: FixtureEnvironment): Router {
  return Router();
}
