import { parseFoodName } from '../catalogue/foodName';
import { termsOf } from '../catalogue/words';
import { foldText } from '../text';

const CLAUSE_SEPARATOR = /[;\n]|[.,](?!\d)|(?<!\d),|\s(?:and|with|but|y|con|pero|\+)\s/i;
const NEGATION =
  /\b(?:no|not|never|without|remove|delete|(?:is|was|are|were|did|does)n['’]?t|sin|ni|quita\w*|elimina\w*)\b/;

export const splitClauses = (text: string) => text.split(CLAUSE_SEPARATOR);

/** True if `text` has a term that identifies the food `name` and is not also in `otherName`. */
export function mentionsFood(text: string, name: string, otherName = '') {
  const textTerms = termsOf(text);
  const sharedTerms = termsOf(otherName);
  return parseFoodName(name).foodTerms.some(
    (term) => textTerms.includes(term) && !sharedTerms.includes(term),
  );
}

/** Truncates each clause at its negation: "turkey not ham, no cheese" leaves only "turkey". */
export const removeNegatedText = (text: string) =>
  splitClauses(text)
    .map((clause) => foldText(clause).split(NEGATION)[0])
    .join(', ');
