import { isWithin, roundTo, sum } from '../numbers';
import { GRAMS_RANGE } from '../nutrition';
import type { ReviewEdit } from './edits';
import { getActiveItems, type Review, type ReviewItem, type Weighing } from './review';

/** Inedible weights are fractional, so fixed amounts may miss a total by this much. */
const TOTAL_TOLERANCE_G = 0.5;

export type WeightDistribution =
  | { ok: true; gramsById: Map<string, number> }
  /** The total is unreachable given the fixed amounts, which weigh `fixedG`. */
  | { ok: false; fixedG: number };

/** The weight of the cooking oil item is part of the foods' grams. */
const hasOwnWeight = (item: ReviewItem) => !item.unweighed && !item.isCookingOil;
const getGrossFactor = ({ inedibleRatio = 0 }: ReviewItem) => 1 + inedibleRatio;
const sumGrossGrams = (items: ReviewItem[]) =>
  sum(items.map((item) => item.grams * getGrossFactor(item)));

export const sumGrams = (items: ReviewItem[]) =>
  roundTo(sum(items.filter(hasOwnWeight).map((item) => item.grams)), 1);

/** The recognized solid foods. Failing that, the added ones, and failing that, the drinks. */
function listPlateItems(review: Review) {
  const items = getActiveItems(review).filter(hasOwnWeight);
  const solidItems = items.filter((item) => !item.isDrink);
  const recognizedItems = solidItems.filter((item) => item.recognizedFood);
  return [recognizedItems, solidItems].find((list) => list.length > 0) ?? items;
}

/** A weight supersedes the amounts that the model estimated in a fix. */
const releaseEstimate = (item: ReviewItem): ReviewItem =>
  item.amountSource === 'fix' ? { ...item, amountSource: 'scan' } : item;

/** Sets the weight of the plate's food. Changing an earlier total keeps the items that it covers. */
export const setWeighedTotal =
  (totalG: number, tareG?: number): ReviewEdit =>
  (review) => {
    const plateIds = listPlateItems(review).map(({ id }) => id);
    const weighing = { plateIds, answers: {}, ...review.weighing, totalG, tareG };
    return { ...review, items: review.items.map(releaseEstimate), weighing };
  };

/** Sets the total from a scale's reading, which includes a plate of `tareG` if that is given. */
export const setScaleReading = (readingG: number, tareG?: number) =>
  setWeighedTotal(roundTo(readingG - (tareG ?? 0), 1), tareG);

export const dismissScaleReading: ReviewEdit = (review) => ({ ...review, scaleG: undefined });

export const clearWeighedTotal: ReviewEdit = (review) => ({ ...review, weighing: undefined });

function isOnScale({ id, isRemoved }: ReviewItem, { plateIds, answers }: Weighing) {
  // The answer about a removal lapses when the item is restored.
  if (plateIds.includes(id)) return !isRemoved || (answers[id] ?? true);
  return answers[id] ?? false;
}

/**
 * Returns an item that was added to or removed from a weighed plate, if the user has not yet said
 * whether it was on the scale. Until they do, the other items keep their amounts.
 */
export function findScaleQuestionItem({ items, weighing }: Review) {
  if (!weighing) return undefined;
  const { plateIds, answers } = weighing;
  return items.find(
    (item) =>
      hasOwnWeight(item) &&
      !item.isDrink &&
      answers[item.id] === undefined &&
      item.isRemoved === plateIds.includes(item.id),
  );
}

export const answerScaleQuestion =
  (id: string, wasOnScale: boolean): ReviewEdit =>
  (review) => {
    const { weighing } = review;
    if (!weighing) return review;
    const answers = { ...weighing.answers, [id]: wasOnScale };
    return { ...review, weighing: { ...weighing, answers } };
  };

/**
 * Scales the estimated items that were on the scale, so that all of those on it weigh the total,
 * inedible parts included. Returns their edible grams, or undefined for a meal that is not weighed.
 */
export function distributeWeight({ items, weighing }: Review): WeightDistribution | undefined {
  if (!weighing) return undefined;
  const weighedItems = items.filter((item) => hasOwnWeight(item) && isOnScale(item, weighing));
  const fixedItems = weighedItems.filter((item) => item.amountSource !== 'scan');
  const scalableItems = weighedItems
    .filter((item) => item.amountSource === 'scan')
    .sort((first, second) => first.grams - second.grams);
  const gramsById = new Map(fixedItems.map((item) => [item.id, item.grams]));
  const fixedG = sumGrossGrams(fixedItems);

  let remainingG = weighing.totalG - fixedG;
  const scaleFactor = remainingG / sumGrossGrams(scalableItems);
  for (const item of scalableItems) {
    // The heaviest item is last and absorbs the rounding error.
    const grams =
      item === scalableItems.at(-1)
        ? roundTo(remainingG / getGrossFactor(item), 1)
        : Math.max(GRAMS_RANGE.min, Math.round(item.grams * scaleFactor));
    gramsById.set(item.id, grams);
    remainingG -= grams * getGrossFactor(item);
  }

  const areAmountsValid = [...gramsById.values()].every((grams) => isWithin(grams, GRAMS_RANGE));
  return Math.abs(remainingG) <= TOTAL_TOLERANCE_G && areAmountsValid
    ? { ok: true, gramsById }
    : { ok: false, fixedG: roundTo(fixedG, 1) };
}
