const CITATION_PATTERN = /\[(\d{1,4})\]/;
const NO_BREAK_SPACE = '\u00A0';

/** Splits `text` into its words and the numbers of its [n] markers, in order. */
export function splitCitations(text: string): (string | number)[] {
  return text
    .replace(/ (?=\[\d)/g, NO_BREAK_SPACE)
    .split(CITATION_PATTERN)
    .map((segment, index) => (index % 2 === 1 ? Number(segment) : segment))
    .filter((segment) => segment !== '');
}
