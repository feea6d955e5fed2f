import { termsOf } from '../catalogue/words';
import { buildNameKey } from '../recognition/mealItem';
import { limitFlags } from './flags';
import type { Review, ReviewItem } from './review';

type MatchRule = (item: ReviewItem, scannedItem: ReviewItem) => boolean;

/** The item as it is now, and as the scan first reported it. */
const listVersions = (item: ReviewItem) =>
  item.recognizedFood ? [item, item.recognizedFood] : [item];

const haveCommonTerm = (firstName: string, secondName: string) =>
  termsOf(firstName).some((term) => termsOf(secondName).includes(term));

/** From the strictest to the loosest, because a second model call can name a food differently. */
const MATCH_RULES: MatchRule[] = [
  (item, scanned) =>
    listVersions(item).some(({ name }) => buildNameKey(name) === buildNameKey(scanned.name)),
  (item, scanned) =>
    listVersions(item).some(
      ({ kind, name }) => kind === scanned.kind && haveCommonTerm(name, scanned.name),
    ),
  (item, scanned) => item.recognizedFood?.kind === scanned.kind,
];

/** Each of `items`, removed ones included, accounts for at most one of `scannedItems`. */
function findMissingItems(items: ReviewItem[], scannedItems: ReviewItem[]) {
  const unmatchedItems = new Set(items);
  const missingItems = new Set(scannedItems);
  for (const isMatch of MATCH_RULES) {
    for (const item of unmatchedItems) {
      const match = [...missingItems].find((scannedItem) => isMatch(item, scannedItem));
      if (!match) continue;
      unmatchedItems.delete(item);
      missingItems.delete(match);
    }
  }
  return [...missingItems];
}

/** Completes `review` with the foods that only `rescanned`, a later scan of the same meal, has. */
export const addMissingFoods = (review: Review, rescanned: Review): Review => ({
  ...review,
  items: limitFlags([...review.items, ...findMissingItems(review.items, rescanned.items)]),
  suggestedName: review.suggestedName ?? rescanned.suggestedName,
  scaleG: rescanned.scaleG,
});
