import {
  addOpenedStory,
  addViewedCategory,
  canOpenStory,
  canViewCategory,
  createUsage,
  getLocalDate,
  getRemainingStoryCount,
  getUsageOnDate,
} from '@/domain/quota';

const EMPTY_USAGE = createUsage('2027-01-08');

function buildIdentity(id: string, mergedIds: string[] = []) {
  return { id, mergedIds };
}

function openStories(storyCount: number) {
  return Array.from({ length: storyCount }, (_, index) => buildIdentity(`story-${index}`)).reduce(
    addOpenedStory,
    EMPTY_USAGE,
  );
}

function viewCategories(...categories: string[]) {
  return categories.reduce(addViewedCategory, EMPTY_USAGE);
}

describe('stories', () => {
  test('the tenth story opens', () => {
    expect(canOpenStory(openStories(9), buildIdentity('tenth'))).toBe(true);
  });

  test('the eleventh story is refused', () => {
    expect(canOpenStory(openStories(10), buildIdentity('eleventh'))).toBe(false);
  });

  test('the remaining count stops at zero', () => {
    expect(getRemainingStoryCount(openStories(11))).toBe(0);
  });

  test('an opened story stays open after the quota is used up', () => {
    expect(canOpenStory(openStories(10), buildIdentity('story-0'))).toBe(true);
  });

  test('reopening a story is free', () => {
    const usage = addOpenedStory(openStories(1), buildIdentity('story-0'));

    expect(getRemainingStoryCount(usage)).toBe(9);
  });

  test('reopening a story after a merge changed its id is free', () => {
    const usage = addOpenedStory(openStories(1), buildIdentity('survivor', ['story-0']));

    expect(getRemainingStoryCount(usage)).toBe(9);
  });
});

describe('categories', () => {
  test('a third category is refused', () => {
    expect(canViewCategory(viewCategories('conflict', 'politics'), 'security')).toBe(false);
  });

  test.each(['top', 'conflict'])('%s stays open after the quota is used up', (category) => {
    expect(canViewCategory(viewCategories('conflict', 'politics'), category)).toBe(true);
  });

  test('Top and repeated views are not counted', () => {
    expect(viewCategories('top', 'conflict', 'conflict').categoriesViewed).toEqual(['conflict']);
  });
});

describe('the daily reset', () => {
  test('the usage lasts until local midnight', () => {
    const date = getLocalDate(new Date(2027, 0, 8, 23, 59, 59).getTime());

    expect(getRemainingStoryCount(getUsageOnDate(openStories(10), date))).toBe(0);
  });

  test('the usage resets at local midnight', () => {
    const date = getLocalDate(new Date(2027, 0, 9).getTime());

    expect(getUsageOnDate(openStories(10), date)).toEqual(createUsage('2027-01-09'));
  });
});
