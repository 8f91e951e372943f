/** Synthesised speech and drawn illustrations of invented incidents. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import transcripts from './media/transcripts.json';

export const MEDIA_DIRECTORY = join(__dirname, 'media');

export type ClipFile = keyof typeof transcripts;

export function readMediaFile(fileName: string): Buffer<ArrayBuffer> {
  return readFileSync(join(MEDIA_DIRECTORY, fileName));
}

/** Returns the transcript as the operator would type it. Every clip is shorter than a minute. */
export function formatTranscript(fileName: ClipFile): string {
  return transcripts[fileName]
    .map(({ start, text }) => `0:${start.toFixed(1).padStart(4, '0')} ${text}`)
    .join('\n');
}

/** Answers as a speech server would, by recognising the bytes of a clip in the request body. */
export function transcribeUpload(body: Buffer): object {
  const [, segments = []] =
    Object.entries(transcripts).find(([fileName]) => body.includes(readMediaFile(fileName))) ?? [];
  return { language: 'en', text: segments.map(({ text }) => text).join(' '), segments };
}
