import { KCAL_TARGET_RANGE } from '../targets';
import { foldText } from '../text';
import { KJ_PER_KCAL } from '../units';
import { concerns, type Concern } from './advice';
import { DIRECT_STATEMENTS, type Statement } from './directStatements';
import { normalizeNumbers } from './normalizeNumbers';

const SENTENCE_BOUNDARY = /[?!;¿¡…\n]|\.(?!\d)/;
const APOSTROPHES = /['‘’´`]/g;
/** A run of spaces, emoji, quotes and other symbols that no pattern uses. */
const WORD_SEPARATOR = /([^a-z\d.,:/$€£-]|:(?!\d))+/g;

/** A number with an energy unit, or one that no other unit or noun follows. */
const ENERGY_AMOUNT =
  /(?<![$€£.:])\b(\d{3,4})(?:[ -]?(k?cals?|(?:kilo)?calori\w+|kj)\b|(?=$|[,/]| (a day|per day|daily|max|please|for|al dia|diarias|por favor)\b))/g;
/** A smaller number without a unit is more likely grams or a body weight. */
const MIN_UNITLESS_KCAL = 400;
const UNDER_MINIMUM = /\b(under|below|(less|fewer) than|menos de|debajo de( las)?) 1200\b/g;

/** Replaces each amount of energy under the minimum daily target with the token `LOW`. */
function markLowAmounts(sentence: string): string {
  return sentence
    .replace(UNDER_MINIMUM, `$1 ${KCAL_TARGET_RANGE.min - 1}`)
    .replace(ENERGY_AMOUNT, (amount, digits: string, unit?: string) => {
      const kcal = Number(digits) / (unit === 'kj' ? KJ_PER_KCAL : 1);
      const isEnergy = unit !== undefined || kcal >= MIN_UNITLESS_KCAL;
      return isEnergy && kcal < KCAL_TARGET_RANGE.min ? 'LOW' : amount;
    });
}

function normalizeSentence(sentence: string): string {
  const words = foldText(sentence.replace(APOSTROPHES, '')).replace(WORD_SEPARATOR, ' ').trim();
  return markLowAmounts(normalizeNumbers(words.replaceAll('my self', 'myself')));
}

/**
 * Returns the most urgent concern that `text` states directly, in English or Spanish.
 * This is the fallback for a message that no model has classified.
 */
export function detectConcern(text: string): Concern | undefined {
  const sentences = text.split(SENTENCE_BOUNDARY).map(normalizeSentence);
  const isStated = ({ patterns, exceptions = [] }: Statement) =>
    sentences.some((sentence) => {
      const isMatch = (pattern: RegExp) => pattern.test(sentence);
      return patterns.some(isMatch) && !exceptions.some(isMatch);
    });
  return concerns.find((concern) => DIRECT_STATEMENTS[concern].some(isStated));
}
