import { Router } from 'express';

import type { FixtureEnvironment } from '../environment';

export function createSignalRouter(_environment: FixtureEnvironment): Router {
  return Router();
}
