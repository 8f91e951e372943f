import { useState } from 'react';

import type { StorySummary } from '@/adapters/api/generated';
import { mergeWithoutReordering, type StoryOrder } from '@/domain/news/storyOrder';

/** Follows the server's order while `isAtTop`. Otherwise no row moves under the reader. */
export function useStableOrder(latest: StorySummary[], isAtTop: boolean): StoryOrder<StorySummary> {
  const serverOrder = { stories: latest, newStoryCount: 0 };
  const [previous, setPrevious] = useState({ latest, isAtTop, order: serverOrder });
  if (previous.latest === latest && previous.isAtTop === isAtTop) return previous.order;

  const order = isAtTop ? serverOrder : mergeWithoutReordering(previous.order.stories, latest);
  setPrevious({ latest, isAtTop, order });
  return order;
}
