import type { SampleSentence } from './sampleSentence';

/** One sentence for each fixture radio clip. */
// prettier-ignore
export const RADIO_SUMMARIES: SampleSentence[] = [
  [/Smoke is showing/, 'Crews found smoke on the second floor of a warehouse and called a second alarm', 'Les équipes ont repéré de la fumée à l’étage d’un entrepôt et demandé des renforts'],
  [/found no one inside/, 'The first search found no one inside, and the road is closed in both directions', 'La première reconnaissance n’a trouvé personne, et la rue est fermée dans les deux sens'],
  [/drum is leaking/, 'Crews found a drum leaking on the loading dock of an empty building and set up a perimeter', 'Les équipes ont trouvé un fût qui fuit sur le quai d’un bâtiment vide et bouclé le secteur'],
  [/two left lanes/, 'Three vehicles are blocking the two left lanes, and tow trucks are on the way', 'Trois véhicules bloquent les deux voies de gauche, et des dépanneuses sont en route'],
  [/on the top floor/, 'Crews are fighting a fire in one unit on the top floor, and everyone is out', 'Les équipes combattent un feu dans un logement du dernier étage, et tout le monde est sorti'],
];
