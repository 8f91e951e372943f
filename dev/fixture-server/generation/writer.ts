import type { SampleSentence } from './samples/sampleSentence';

export interface Fact {
  /** What the output cites the fact by. */
  number: number;
  text: string;
}

/** Stands in for the model: returns the text of each requested field. */
export type Writer = (facts: Fact[]) => Record<string, string>;

const MAX_CITATION_COUNT = 2;

/** Ends `text` with the citation of `facts` and a full stop. */
export function citeFacts(text: string, ...facts: Fact[]): string {
  return `${text.replace(/[.\s]+$/, '')} ${facts.map(({ number }) => `[${number}]`).join('')}.`;
}

/** Returns the first of `samples` that matches each fact, cited and without repetitions. */
export function selectSentences(facts: Fact[], samples: SampleSentence[]): string[] {
  const factsBySentence = new Map<string, Fact[]>();
  for (const fact of facts) {
    const [, sentence] = samples.find(([factPattern]) => factPattern.test(fact.text)) ?? [];
    if (sentence) factsBySentence.set(sentence, [...(factsBySentence.get(sentence) ?? []), fact]);
  }
  return [...factsBySentence].map(([sentence, citedFacts]) =>
    citeFacts(sentence, ...citedFacts.slice(0, MAX_CITATION_COUNT)),
  );
}

export function getHeadline({ text }: Fact): string {
  return /Headline: (.*?)(?: (?:Location|Independent sources|Summary):|$)/.exec(text)?.[1] ?? '';
}
