import { Router } from 'express';

import type { FixtureEnvironment } from '../environment';

export function createGenerationRouter(_environment: FixtureEnvironment): Router {
  return Router();
}
