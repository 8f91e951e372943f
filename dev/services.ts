import { createFakeBilling } from './fakes/billing';
import { createFakePush } from './fakes/push';
import { createFakeTranslator } from './fakes/translator';
import type { ServerUrls } from './ports';

export interface FakeServices {
  billing: ReturnType<typeof createFakeBilling>;
  push: ReturnType<typeof createFakePush>;
  translator: ReturnType<typeof createFakeTranslator>;
}

/** The stand-ins that both development entry points pass to App. */
export function createFakeServices({ apiUrl, fixtureUrl }: ServerUrls): FakeServices {
  return {
    billing: createFakeBilling(apiUrl),
    push: createFakePush(fixtureUrl),
    translator: createFakeTranslator(),
  };
}
