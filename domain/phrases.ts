/** A list or heading marker, a line break, or citations with the punctuation that follows them. */
const MARKUP_PATTERN = /(^ *(?:[-*]|#+) +| *\n|(?: ?\[\d+\])+[.,;:]? *)/m;

/** Bold text that is complete in itself, as in "**Odesa:** The port reopened". */
const LEAD_IN_PATTERN = /^\*\*([^*]+?)([.:]\*\* *|\*\*[.:] *|\*\*$)(.*)$/;

interface Segment {
  text: string;
  isPhrase: boolean;
}

/** Returns the prose in `markdown`. Translation models drop or corrupt markup, so they get none. */
export function listPhrases(markdown: string): string[] {
  return splitSegments(markdown)
    .filter((segment) => segment.isPhrase)
    .map((segment) => segment.text);
}

/** Rebuilds `markdown` with each phrase replaced by its entry in `translations`. */
export function replacePhrases(markdown: string, translations: Map<string, string>): string {
  return splitSegments(markdown)
    .map(({ text, isPhrase }) => (isPhrase ? (translations.get(text) ?? text) : text))
    .join('');
}

function splitSegments(markdown: string): Segment[] {
  return markdown
    .split(MARKUP_PATTERN)
    .flatMap((text, index) => (index % 2 === 1 ? createMarkup(text) : splitLeadIn(text)));
}

function splitLeadIn(text: string): Segment[] {
  const [, leadIn, closingMarkup = '', remainder = ''] = LEAD_IN_PATTERN.exec(text) ?? [];
  if (!leadIn) return [createPhrase(text)];
  return [
    createMarkup('**'),
    createPhrase(leadIn),
    createMarkup(closingMarkup),
    createPhrase(remainder),
  ];
}

function createMarkup(text: string): Segment {
  return { text, isPhrase: false };
}

/** Drops bold inside a sentence, because translating the parts separately breaks its grammar. */
function createPhrase(text: string): Segment {
  return { text: text.replaceAll('**', ''), isPhrase: text.trim() !== '' };
}
