import { Router } from 'express';

import type { FixtureEnvironment } from '../environment';

export function createNewsRouter(_environment: FixtureEnvironment): Router {
  return Router();
}
