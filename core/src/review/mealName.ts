import { termsOf } from '../catalogue/words';
import { NAME_MAX_LENGTH } from '../diary/portion';
import { getActiveItems, type Review } from './review';

const MAX_NAMES_IN_FALLBACK = 3;
/** Not a comma, because food names start with a capital and can contain commas. */
const NAME_SEPARATOR = ' + ';

/** True if `mealName` mentions a recognized food that has since been swapped or removed. */
function isStaleName(mealName: string, review: Review) {
  const currentTerms = getActiveItems(review).flatMap((item) => termsOf(item.name));
  const recognizedTerms = review.items.flatMap((item) => termsOf(item.recognizedFood?.name ?? ''));
  return termsOf(mealName).some(
    (term) => recognizedTerms.includes(term) && !currentTerms.includes(term),
  );
}

/** Returns the user's name for the meal, else the scan's, else a list of its first foods. */
export function getMealName(review: Review): string {
  const { customName, suggestedName } = review;
  if (customName) return customName;
  if (suggestedName && !isStaleName(suggestedName, review)) return suggestedName;
  return getActiveItems(review)
    .filter((item) => !item.isCookingOil)
    .slice(0, MAX_NAMES_IN_FALLBACK)
    .map((item) => item.name)
    .join(NAME_SEPARATOR)
    .slice(0, NAME_MAX_LENGTH);
}
