import type { FoodKind } from '../foodKinds';
import type { LibraryFood } from './food';
import { splitWords, termOf, termsOf } from './words';

/** Words that a food's names omit, although they are true of it: "de res" in "bistec de res". */
interface Qualifier {
  words: string;
  /** The kinds of food that it can apply to. Undefined means every kind. */
  kinds?: FoodKind[];
  /** Must match USDA's description of the food. Undefined means every description. */
  description?: RegExp;
}

const QUALIFIERS: Qualifier[] = [
  { words: 'beef res', kinds: ['meat'], description: /\bbeef\b/i },
  { words: 'pork cerdo puerco', kinds: ['meat', 'snack'], description: /\b(pork|ham)\b/i },
  { words: 'gallina', description: /^Egg, (whole|white|yolk)/ },
  { words: 'vaca', description: /^(Milk, (whole|reduced|lowfat|nonfat)|Cream|Butter),? / },
  { words: 'fish pescado', description: /^Fish,/ },
  { words: 'cheese queso', description: /^Cheese,/ },
  { words: 'nut', description: /^(Nuts|Peanuts),/ },
  { words: 'seed semilla', description: /^Seeds,/ },
  { words: 'fruit fruta', kinds: ['fruit'] },
  {
    words: `red green yellow white purple golden baby seedless
      rojo roja verde amarillo amarilla blanco blanca morado morada`,
    kinds: ['fruit', 'vegetable'],
  },
  { words: 'leaf leaves hoja', kinds: ['vegetable'], description: /\b(raw|fresh)\b/ },
  { words: 'frozen congelado congelada', kinds: ['fruit', 'vegetable', 'meat', 'poultry', 'fish'] },
  { words: 'raw crudo cruda', kinds: ['fruit', 'vegetable', 'nut'], description: /\braw\b/ },
  { words: 'canned lata enlatado enlatada', description: /\bcanned\b/ },
  { words: 'ground dried powder molido molida seco seca polvo', description: /^Spices,/ },
  { words: 'natural pure puro pura organico organica regular normal jumbo' },
];

const qualifiersByTerm = new Map(
  QUALIFIERS.flatMap((qualifier) => termsOf(qualifier.words).map((term) => [term, qualifier])),
);

const findQualifier = (word: string) => qualifiersByTerm.get(termOf(word) ?? word);

/** Separates the qualifiers in `query` from the words that name the food. */
export function splitQualifiers(query: string) {
  const words = splitWords(query);
  return {
    foodQuery: words.filter((word) => termOf(word) && !findQualifier(word)).join(' '),
    qualifiers: words.flatMap((word) => findQualifier(word) ?? []),
  };
}

/** Only everyday foods qualify, since the kinds of other foods are inferred from their names. */
export const satisfiesQualifier = (food: LibraryFood, { kinds, description }: Qualifier) =>
  food.source === 'everyday' &&
  (kinds?.includes(food.kind) ?? true) &&
  (description?.test(food.description) ?? true);
