import { RADIO_SUMMARIES } from './samples/radioSummaries';
import { citeFacts, selectSentences, type Writer } from './writer';

/** Summarises the fixture radio clips. Without any, it restates the dispatch facts. */
export const writeSituationReport: Writer = (facts) => {
  const radioSentences = selectSentences(facts, RADIO_SUMMARIES);
  const dispatchSentences = facts
    .filter(({ text }) => !text.startsWith('Radio traffic'))
    .map((fact) => citeFacts(fact.text, fact));
  const [, responseSentence] = dispatchSentences;
  const sentences =
    radioSentences.length > 0 ? [...radioSentences, responseSentence] : dispatchSentences;
  return { report: sentences.join(' ') };
};
