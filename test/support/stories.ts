import type { StoryDetail } from '@/adapters/api/generated';
import { DAILY_STORY_LIMIT } from '@/domain/quota';
import { recordOpenedStory } from '@/state/usage';
import { buildStoryList } from '@/test/builders/stories';

import { api } from './apiServer';

/** Serves `stories` as every list, and each of them by its id. */
export function serveStories(...stories: StoryDetail[]) {
  api.setResponse('GET /stories', buildStoryList(stories));
  stories.forEach((story) => api.setResponse(`GET /stories/${story.id}`, story));
}

export function exhaustStoryQuota() {
  for (let index = 0; index < DAILY_STORY_LIMIT; index++) {
    recordOpenedStory({ id: `opened-${index}`, mergedIds: [] });
  }
}
