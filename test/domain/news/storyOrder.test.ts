import { flattenPages, mergeWithoutReordering } from '@/domain/news/storyOrder';

function buildItems(...ids: string[]) {
  return ids.map((id) => ({ id }));
}

test('a story on two pages is listed once', () => {
  const pages = [{ items: buildItems('a', 'b') }, { items: buildItems('b', 'c') }];

  expect(flattenPages(pages)).toEqual(buildItems('a', 'b', 'c'));
});

test.each([
  {
    change: 'a new story is held back',
    latest: ['x', 'a', 'b'],
    expected: ['a', 'b'],
    newStoryCount: 1,
  },
  {
    change: 'a change of rank moves nothing',
    latest: ['b', 'a'],
    expected: ['a', 'b'],
    newStoryCount: 0,
  },
  { change: 'a removed story stays', latest: ['b'], expected: ['a', 'b'], newStoryCount: 0 },
  {
    change: 'the next page is appended',
    latest: ['a', 'b', 'c'],
    expected: ['a', 'b', 'c'],
    newStoryCount: 0,
  },
  {
    change: 'an entirely new list is held back',
    latest: ['x', 'y'],
    expected: ['a', 'b'],
    newStoryCount: 2,
  },
])('merging: $change', ({ latest, expected, newStoryCount }) => {
  const order = mergeWithoutReordering(buildItems('a', 'b'), buildItems(...latest));

  expect(order).toEqual({ stories: buildItems(...expected), newStoryCount });
});

test('merging updates the content of a displayed story', () => {
  const order = mergeWithoutReordering(
    [{ id: 'a', sourceCount: 3 }],
    [{ id: 'a', sourceCount: 4 }],
  );

  expect(order.stories).toEqual([{ id: 'a', sourceCount: 4 }]);
});
