export interface Fact {
  /** What the output cites the fact by. */
  number: number;
  text: string;
}

/** Stands in for the model: returns the text of each requested field. */
export type Writer = (facts: Fact[], fieldNames: string[]) => Record<string, string>;

const MAX_SENTENCES_PER_FIELD = 3;

/** Ends `text` with the citation of `facts` and a full stop. */
export function citeFacts(text: string, ...facts: Fact[]): string {
  return `${text.replace(/[.\s]+$/, '')} ${facts.map(({ number }) => `[${number}]`).join('')}.`;
}

/** Distributes the facts over the fields, which is valid output for any request. */
export const restateFacts: Writer = (facts, fieldNames) =>
  Object.fromEntries(
    fieldNames.map((name, fieldIndex) => {
      const sentences = facts
        .filter((_fact, index) => index % fieldNames.length === fieldIndex % facts.length)
        .slice(0, MAX_SENTENCES_PER_FIELD)
        .map((fact) => citeFacts(fact.text, fact));
      return [name, sentences.join(' ')];
    }),
  );
