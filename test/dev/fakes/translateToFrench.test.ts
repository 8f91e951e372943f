import { translateToFrench } from '@/dev/fakes/translateToFrench';
import { FEATURED_STORIES } from '@/dev/fixture-server/news/stories/featured';
import { listWordings } from '@/dev/fixture-server/news/wordings';

const LEADING_STORY_COUNT = 5;

test('translates every wording of the stories that lead the fixture feed', () => {
  const headlines = FEATURED_STORIES.slice(0, LEADING_STORY_COUNT).flatMap(([, [, ...patterns]]) =>
    listWordings(patterns),
  );

  expect(headlines.filter((headline) => translateToFrench(headline) === headline)).toEqual([]);
});

test('leaves the unknown sentences of a report unchanged', () => {
  expect(translateToFrench('The response grew from 4 to 7 units. It rained.')).toBe(
    'Le dispositif est passé de 4 à 7 unités. It rained.',
  );
});
