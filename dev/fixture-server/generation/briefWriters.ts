import type { Writer } from './writer';

/** By the name of the request. */
export const BRIEF_WRITERS: Record<string, Writer> = {};
