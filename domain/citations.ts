/** Adjacent [n] markers, with the space before them and the punctuation after them. */
const CITATION_GROUP_PATTERN = /((?: ?\[\d{1,4}\])+[.,;:]?)/;

interface CitationGroup {
  citationNumbers: number[];
  punctuation: string;
}

/** Splits `text` into its prose and its groups of [n] markers, in order. */
export function splitCitations(text: string): (string | CitationGroup)[] {
  return text
    .split(CITATION_GROUP_PATTERN)
    .map((segment, index) => (index % 2 === 1 ? parseCitationGroup(segment) : segment))
    .filter((segment) => segment !== '');
}

function parseCitationGroup(text: string): CitationGroup {
  return {
    citationNumbers: text.match(/\d+/g)?.map(Number) ?? [],
    punctuation: text.slice(text.lastIndexOf(']') + 1),
  };
}
