import { ANALYSIS_AGREEMENTS, ANALYSIS_DIFFERENCES } from './samples/analyses';
import { citeFacts, type Fact, getHeadline, selectSentences, type Writer } from './writer';

/** The stories that lead the feed have samples. Every other story gets a template. */
export const writeAnalysis: Writer = (facts) => {
  const [agreement] = selectSentences(facts, ANALYSIS_AGREEMENTS);
  const differences = selectSentences(facts, ANALYSIS_DIFFERENCES).join(' ');
  return agreement && differences ? { agreement, differences } : fillTemplate(facts);
};

const fillTemplate: Writer = (facts) => {
  const [first, second, third] = facts as [Fact, Fact, Fact];
  return {
    agreement: citeFacts(
      `Sources agree on the main facts, first reported by ${getOutlet(first)} and confirmed by ${getOutlet(second)} and ${getOutlet(third)}`,
      first,
      second,
      third,
    ),
    differences: citeFacts(
      `They differ in emphasis: ${getOutlet(second)} leads with “${getHeadline(second)}”`,
      second,
    ),
  };
};

function getOutlet({ text }: Fact): string {
  return /Outlet: (.*?) Headline:/.exec(text)?.[1] ?? '';
}
