import { citeFacts, type Fact, type Writer } from './writer';

const QUOTATION = /“(.+)”/;
const RADIO_PREFIXES = ['Crews reported that', 'They later reported that'];

export const writeSituationReport: Writer = (facts) => {
  const dispatchFacts = facts.filter((fact) => !QUOTATION.test(fact.text));
  const radioFacts = facts.filter((fact) => QUOTATION.test(fact.text));
  const sentences = dispatchFacts.map((fact) => citeFacts(fact.text, fact));
  if (radioFacts.length === 0) return { report: sentences.join(' ') };

  const radioSentences = radioFacts
    .slice(-RADIO_PREFIXES.length)
    .map((fact, index) => citeFacts(`${RADIO_PREFIXES[index]} ${getMainClause(fact)}`, fact));
  return { report: [...radioSentences, sentences[1]].join(' ') };
};

/** Returns the longest sentence of a quoted transcript, starting in lower case. */
function getMainClause(fact: Fact): string {
  const sentences = QUOTATION.exec(fact.text)?.[1]?.split('. ') ?? [];
  const [longest = ''] = sentences.sort((first, second) => second.length - first.length);
  return longest.charAt(0).toLowerCase() + longest.slice(1);
}
