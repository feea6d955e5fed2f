import { termsOf } from '../catalogue/words';
import type { FoodKind } from '../foodKinds';
import { KIND_PICTURES, PICTURE_KEYWORDS, type FoodPictureName } from './pictureKeywords';

/** Separates a name's main food from its accompaniments: "oats | with banana". */
const ACCOMPANIMENT_SEPARATOR = /[,(]| (?:with|and|in|on|con(?! carne)|y|en|al|a la) /i;

/** Kinds that do not look like the ingredients in their names, such as banana bread. */
const PROCESSED_KINDS: FoodKind[] = [
  'alcohol',
  'bread',
  'coffee',
  'dairy',
  'drink',
  'pizza',
  'sandwich',
  'sauce',
  'soup',
  'sweet',
];

/** Pads with spaces so that `includes` matches whole terms only. */
const joinTerms = (terms: string[]) => ` ${terms.join(' ')} `;

/** Longer phrases come first, so that "peanut butter" is not butter. */
const keywords = Object.entries(PICTURE_KEYWORDS)
  .flatMap(([kind, group]) =>
    Object.entries(group).flatMap(([picture, phrases]) =>
      phrases
        .split(',')
        .map(termsOf)
        .map((terms) => ({
          kind,
          picture: picture as FoodPictureName,
          firstTerm: terms[0],
          phrase: joinTerms(terms),
          termCount: terms.length,
        })),
    ),
  )
  .sort((first, second) => second.termCount - first.termCount);

const keywordIndexesByFirstTerm = new Map<string | undefined, number[]>();
keywords.forEach(({ firstTerm }, index) => {
  const indexes = keywordIndexesByFirstTerm.get(firstTerm) ?? [];
  keywordIndexesByFirstTerm.set(firstTerm, [...indexes, index]);
});

function findKeywordPicture(text: string, kind: FoodKind) {
  const terms = termsOf(text);
  const joinedTerms = joinTerms(terms);
  const matches = terms
    .flatMap((term) => keywordIndexesByFirstTerm.get(term) ?? [])
    .sort((first, second) => first - second)
    .flatMap((index) => keywords[index] ?? [])
    .filter(({ phrase }) => joinedTerms.includes(phrase));
  const sameKindMatch = matches.find((match) => match.kind === kind);
  return (PROCESSED_KINDS.includes(kind) ? sameKindMatch : (sameKindMatch ?? matches[0]))?.picture;
}

/** Chooses by the main food in `name`, which may be English or Spanish, and otherwise by `kind`. */
export function chooseFoodPicture(name: string, kind: FoodKind = 'dish'): FoodPictureName {
  const [mainFood = ''] = name.split(ACCOMPANIMENT_SEPARATOR);
  return (
    findKeywordPicture(mainFood, kind) ?? findKeywordPicture(name, kind) ?? KIND_PICTURES[kind]
  );
}
