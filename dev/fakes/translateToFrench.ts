import { FRENCH_HEADLINES } from './frenchHeadlines';
import {
  ANALYSIS_AGREEMENTS,
  ANALYSIS_DIFFERENCES,
} from '../fixture-server/generation/samples/analyses';
import {
  BRIEF_CONSEQUENCES,
  BRIEF_OUTLOOKS,
} from '../fixture-server/generation/samples/briefCommentary';
import { BRIEF_EVENTS } from '../fixture-server/generation/samples/briefEvents';
import { BRIEF_SUMMARIES } from '../fixture-server/generation/samples/briefSummaries';
import { RADIO_SUMMARIES } from '../fixture-server/generation/samples/radioSummaries';

const FRENCH_SENTENCES = new Map(
  [
    ...ANALYSIS_AGREEMENTS,
    ...ANALYSIS_DIFFERENCES,
    ...BRIEF_SUMMARIES,
    ...BRIEF_EVENTS,
    ...BRIEF_CONSEQUENCES,
    ...BRIEF_OUTLOOKS,
    ...RADIO_SUMMARIES,
  ].map(([, english, french]) => [english, french]),
);

/** The sentences of analyses and situation reports that contain names, counts or times. */
// prettier-ignore
const FRENCH_TEMPLATES: [pattern: RegExp, replacement: string][] = [
  [/^Sources agree on the main facts, first reported by (.+) and confirmed by (.+) and (.+)$/, 'Les sources concordent sur l’essentiel, révélé par $1 puis confirmé par $2 et $3'],
  [/^They differ in emphasis: (.+) leads with “(.+)”$/, 'Elles diffèrent par l’angle : $1 titre « $2 »'],
  [/^A fire in a building was reported in the (\d+) block of (.+) at (.+) local time$/, 'Un incendie a été signalé à hauteur du $1 $2 à $3, heure locale'],
  [/^The response grew from (\d+) to (\d+) units.*$/, 'Le dispositif est passé de $1 à $2 unités'],
  [/^Dispatchers assigned (\d+) units$/, 'Le centre d’appels a engagé $1 unités'],
  [/^The first unit arrived at (.+)$/, 'La première unité est arrivée à $1'],
  [/^The (.+) has not yet listed it as closed$/, 'L’intervention est toujours en cours selon le $1'],
];

const SENTENCE_END = /(\.(?: |$))/;

/** Translates a fixture headline, or each known sentence of `text`. The rest is unchanged. */
export function translateToFrench(text: string): string {
  return FRENCH_HEADLINES.get(text) ?? text.split(SENTENCE_END).map(translateSentence).join('');
}

function translateSentence(sentence: string): string {
  const template = FRENCH_TEMPLATES.find(([pattern]) => pattern.test(sentence));
  return template ? sentence.replace(...template) : (FRENCH_SENTENCES.get(sentence) ?? sentence);
}
