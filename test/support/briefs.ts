import type { BriefDetail } from '@/adapters/api/generated';
import type { Follow } from '@/domain/follows';
import { buildSession } from '@/test/builders/accounts';
import { buildBrief, buildRegion } from '@/test/builders/briefs';

import { api } from './apiServer';

/** Makes the API store follows. Returns the object that holds them. */
export function serveFollows(items: Follow[] = []) {
  const storedFollows = { items };
  api.setResponse('POST /auth/anonymous', buildSession());
  api.setResponse('GET /follows', storedFollows);
  api.setHandler('PUT /follows', ({ body }) => ({ body: Object.assign(storedFollows, body) }));
  return storedFollows;
}

/** Makes a brief the latest daily edition of Europe, and returns it. */
export function serveBrief(overrides: Partial<BriefDetail> = {}) {
  const brief = buildBrief(overrides);
  api.setResponse('GET /regions', { items: [buildRegion({ latestDaily: brief })] });
  api.setResponse(`GET /briefs/${brief.id}`, brief);
  api.setResponse('GET /briefs', { items: [], nextCursor: null });
  return brief;
}
