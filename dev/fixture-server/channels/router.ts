import { Router } from 'express';

import type { FixtureEnvironment } from '../environment';

export function createChannelRouter(_environment: FixtureEnvironment): Router {
  return Router();
}
