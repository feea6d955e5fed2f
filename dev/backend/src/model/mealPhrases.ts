import { GRAMS_PER_OUNCE } from '@mesura/core/units';
import { findSampleFoods } from '../plates/foods';

// The few phrases that the scripted model understands, in place of a real model's interpretation.
const CLAUSE_SEPARATOR = /;|,(?!\d)|\b(?:and|but|with|y|pero|con)\b/i;
const WEIGHT = /(\d+(?:[.,]\d+)?) ?(g|oz)\b/i;
const NEGATION = /\b(no|not|without|sin)\b|n['’]t\b/i;
const LEFT = /\b(left\b|dej[eé])/i;
const HALF_SHARE = /\b(half|mitad)\b/i;
const WHOLE_SHARE = /\b(all of it|it all|todo)\b/i;

function readGrams(clause: string) {
  const [, quantity, unit] = WEIGHT.exec(clause.toLowerCase()) ?? [];
  if (!quantity) return undefined;
  return Number(quantity.replace(',', '.')) * (unit === 'oz' ? GRAMS_PER_OUNCE : 1);
}

/** Lists the sample foods in `text`, each with what its clause says about it. */
export const readMentions = (text: string) =>
  text.split(CLAUSE_SEPARATOR).flatMap((clause) =>
    findSampleFoods(clause).map((food) => ({
      food,
      statedGrams: readGrams(clause),
      isNegated: NEGATION.test(clause),
      isLeft: LEFT.test(clause),
    })),
  );

export function readShare(text: string) {
  if (HALF_SHARE.test(text)) return 0.5;
  return WHOLE_SHARE.test(text) ? 1 : undefined;
}
