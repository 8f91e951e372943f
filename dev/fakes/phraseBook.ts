import { listWordings } from '../fixture-server/news/wordings';

/** French for the fixture headlines that lead the feed. Each `{a|b}` matches either alternative. */
const FRENCH_BY_PATTERN = {
  'Odesa port reopens and grain exports resume after drone attack':
    'Le port d’Odessa rouvre et les exportations de céréales reprennent après une attaque de drones',
};

export const FRENCH_PHRASES = new Map(
  Object.entries(FRENCH_BY_PATTERN).flatMap(([pattern, french]) =>
    listWordings([pattern]).map((english) => [english, french] as const),
  ),
);
