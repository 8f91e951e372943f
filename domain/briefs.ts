import type { BriefDetail } from '@/adapters/api/generated/types.gen';

export const BRIEF_SECTIONS = ['happened', 'matters', 'watch'] as const;

export type BriefSectionName = (typeof BRIEF_SECTIONS)[number];

const WORDS_PER_MINUTE = 200;

export function estimateReadingMinutes(brief: Pick<BriefDetail, BriefSectionName>): number {
  const wordCount = BRIEF_SECTIONS.flatMap((name) => brief[name].split(/\s+/)).length;
  return Math.ceil(wordCount / WORDS_PER_MINUTE);
}

/** Removes the bold markers and escapes of the server's Markdown. Bullets and citations remain. */
export function convertToPlainText(markdown: string): string {
  return markdown.replace(/\\(\W|_)|\*\*/g, '$1');
}
