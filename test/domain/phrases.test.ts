import { listPhrases, replacePhrases } from '@/domain/phrases';

function replaceWithUpperCase(markdown: string) {
  const phrases = listPhrases(markdown);
  return replacePhrases(markdown, new Map(phrases.map((phrase) => [phrase, phrase.toUpperCase()])));
}

test('phrases contain no bullet, bold marker or citation', () => {
  const markdown =
    '- **Odesa:** The port reopened [1][2]. Ships left [3].\n\n## Outlook\n- **Calm**';

  expect(listPhrases(markdown)).toEqual([
    'Odesa',
    'The port reopened',
    'Ships left',
    'Outlook',
    'Calm',
  ]);
});

test.each([
  ['bullets and citations', '- First [1].\n- Second [2][10], third [3].'],
  ['paragraphs', 'First.\n\nSecond.'],
  ['a bold lead-in', '**Reach:** twelve sources [1].'],
  ['a minus sign', '-5 degrees overnight'],
  ['an empty text', ''],
])('replacing phrases keeps %s', (_name, markdown) => {
  expect(replaceWithUpperCase(markdown)).toBe(markdown.toUpperCase());
});

test('a sentence with bold words is translated whole', () => {
  expect(listPhrases('**Odesa** reopened its **main** port.')).toEqual([
    'Odesa reopened its main port.',
  ]);
});
