import { BRIEF_CONSEQUENCES, BRIEF_OUTLOOKS } from './samples/briefCommentary';
import { BRIEF_EVENTS } from './samples/briefEvents';
import { BRIEF_SUMMARIES } from './samples/briefSummaries';
import { citeFacts, getHeadline, selectSentences, type Writer } from './writer';

const MIN_SAMPLE_COUNT = 3;
const MAX_HEADLINE_COUNT = 4;
const MAX_COMMENT_COUNT = 2;

/** Writes prose about the stories that have samples, and otherwise lists the top headlines. */
export const writeBrief: Writer = (facts) => {
  const sampledFacts = facts.filter(({ text }) =>
    BRIEF_EVENTS.some(([factPattern]) => factPattern.test(text)),
  );
  return sampledFacts.length >= MIN_SAMPLE_COUNT
    ? writeProse(sampledFacts)
    : writeHeadlineList(facts.slice(0, MAX_HEADLINE_COUNT));
};

const writeProse: Writer = (facts) => ({
  summary: selectSentences(facts, BRIEF_SUMMARIES)[0] ?? '',
  happened: selectSentences(facts, BRIEF_EVENTS).join(' '),
  ...writeCommentary(facts),
});

const writeHeadlineList: Writer = (facts) => {
  const headlines = facts.map((fact) => citeFacts(getHeadline(fact), fact));
  return {
    summary: headlines[0] ?? '',
    happened: headlines.map((headline) => `- ${headline}`).join('\n'),
    ...writeCommentary(facts),
  };
};

/** With no matching topic a section is empty, and the server compiles the brief instead. */
const writeCommentary: Writer = (facts) => ({
  matters: selectSentences(facts, BRIEF_CONSEQUENCES).slice(0, MAX_COMMENT_COUNT).join(' '),
  watch: selectSentences(facts, BRIEF_OUTLOOKS).slice(0, MAX_COMMENT_COUNT).join(' '),
});
