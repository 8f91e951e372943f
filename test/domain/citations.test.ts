import { splitCitations } from '@/domain/citations';

test('adjacent markers form one group with the full stop after them', () => {
  expect(splitCitations('Ships left [1][12]. Talks resumed')).toEqual([
    'Ships left',
    { citationNumbers: [1, 12], punctuation: '.' },
    ' Talks resumed',
  ]);
});

test('a marker inside a sentence has no punctuation', () => {
  expect(splitCitations('One counts 14 [2] ships')).toContainEqual({
    citationNumbers: [2],
    punctuation: '',
  });
});

test('brackets around a word stay text', () => {
  expect(splitCitations('It reopened [sic].')).toEqual(['It reopened [sic].']);
});
