import { BRIEF_TOPICS } from './briefTopics';
import { citeFacts, type Fact, type Writer } from './writer';

const MAX_EVENT_COUNT = 4;
const MAX_COMMENT_COUNT = 2;
const MAX_CITATION_COUNT = 3;

/** With no matching topic a section is empty, and the server compiles the brief instead. */
const writeBrief: Writer = (facts) => {
  const topics = facts
    .flatMap((fact) => {
      const topic = BRIEF_TOPICS.find(([pattern]) => pattern.test(getHeadline(fact)));
      return topic ? [{ fact, matters: topic[1], watch: topic[2] }] : [];
    })
    .filter((topic, index, all) => all.findIndex(({ watch }) => watch === topic.watch) === index)
    .slice(0, MAX_COMMENT_COUNT);
  const events = facts.slice(0, MAX_EVENT_COUNT).map((fact) => citeFacts(getHeadline(fact), fact));
  return {
    summary: events[0] ?? '',
    happened: events.join(' '),
    matters: topics.map(({ fact, matters }) => citeFacts(matters, fact)).join(' '),
    watch: topics.map(({ fact, watch }) => citeFacts(watch, fact)).join(' '),
  };
};

const writeAnalysis: Writer = (facts) => {
  const [first, last] = [facts[0]!, facts.at(-1)!];
  return {
    agreement: citeFacts(
      `Sources agree on the event that ${getOutlet(first)} reported first: “${getHeadline(first)}”`,
      ...facts.slice(0, MAX_CITATION_COUNT),
    ),
    differences: citeFacts(
      `They differ in emphasis. The latest report, from ${getOutlet(last)}, leads with “${getHeadline(last)}”`,
      last,
    ),
  };
};

/** By the name of the request. */
export const BRIEF_WRITERS: Record<string, Writer> = { brief: writeBrief, analysis: writeAnalysis };

function getHeadline({ text }: Fact): string {
  return /Headline: (.*?)(?: (?:Location|Independent sources|Summary):|$)/.exec(text)?.[1] ?? '';
}

function getOutlet({ text }: Fact): string {
  return /Outlet: (.*?) Headline:/.exec(text)?.[1] ?? '';
}
