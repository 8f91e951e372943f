/** The URL section under which outlets file each category. */
export const SECTIONS = {
  conflict: 'defense',
  politics: 'politics',
  security: 'crime',
  business: 'business',
  scitech: 'science',
  sanctions: 'sanctions',
  nuclear: 'nuclear',
  entertainment: 'culture',
};

/** One event. In a headline pattern, `{a|b}` gives one wording for each alternative. */
export type StoryScript = [category: keyof typeof SECTIONS, ...patterns: string[]];

/** Returns every wording, taking the patterns in turn so that neighbours read differently. */
export function listWordings(patterns: string[]): string[] {
  return patterns
    .flatMap((pattern) => expandPattern(pattern).map((wording, index) => ({ wording, index })))
    .sort((left, right) => left.index - right.index)
    .map(({ wording }) => wording);
}

function expandPattern(pattern: string): string[] {
  const [prefix, alternatives = '', suffix = ''] = pattern.split(/[{}]/);
  return alternatives.split('|').map((alternative) => `${prefix}${alternative}${suffix}`);
}
