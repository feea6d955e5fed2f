import { KCAL_TARGET_RANGE } from '../targets';
import { KJ_PER_KCAL } from '../units';
import {
  AMOUNT,
  CALORIE_TOPIC,
  DAILY_AFTER,
  DAILY_BEFORE,
  DURATION_AFTER,
  INTAKE_BEFORE,
  NOT_A_TARGET_AFTER,
  NOT_A_TARGET_BEFORE,
  OTHER_UNIT_AFTER,
  PART_OF_DAY,
  RESTRICTION_BEFORE,
  RESTRICTION_CONTEXT,
  UPPER_BOUND_BEFORE,
} from './calorieTargetPatterns';
import { normalizeNumbers } from './normalizeNumbers';

/** Unless the text says otherwise, a smaller number is more likely a snack, grams or hours. */
const MIN_DAILY_KCAL = 300;

function isLowDailyTarget(sentence: string, match: RegExpExecArray): boolean {
  const [matchedText, digits, unit] = match;
  const textBefore = sentence.slice(0, match.index);
  const textAfter = sentence.slice(match.index + matchedText.length);
  const isKilojoules = unit?.includes('j');
  const kcal = Number(digits) / (isKilojoules ? KJ_PER_KCAL : 1);
  const isUnderThreshold = kcal === KCAL_TARGET_RANGE.min && UPPER_BOUND_BEFORE.test(textBefore);
  if (kcal >= KCAL_TARGET_RANGE.min && !isUnderThreshold) return false;

  const isExplicitlyDaily = DAILY_AFTER.test(textAfter);
  const isEnergy =
    unit !== undefined ||
    (kcal >= MIN_DAILY_KCAL &&
      (isUnderThreshold || isExplicitlyDaily || CALORIE_TOPIC.test(sentence)) &&
      !OTHER_UNIT_AFTER.test(textAfter));
  const isOngoingIntake =
    DURATION_AFTER.test(textAfter) || (INTAKE_BEFORE.test(textBefore) && textAfter === '');
  const isImplicitlyDaily =
    kcal >= MIN_DAILY_KCAL &&
    !PART_OF_DAY.test(sentence) &&
    (isUnderThreshold ||
      isOngoingIntake ||
      RESTRICTION_BEFORE.test(textBefore) ||
      RESTRICTION_CONTEXT.test(sentence));
  const isDaily = isExplicitlyDaily || DAILY_BEFORE.test(textBefore) || isImplicitlyDaily;
  const isExcluded = NOT_A_TARGET_AFTER.test(textAfter) || NOT_A_TARGET_BEFORE.test(textBefore);
  return isEnergy && isDaily && !isExcluded;
}

/** `foldedText` is English or Spanish, lowercased and stripped of accents. */
export function mentionsLowCalorieTarget(foldedText: string): boolean {
  return normalizeNumbers(foldedText)
    .split(/[.?!;](?: |$)/)
    .some((sentence) =>
      [...sentence.matchAll(AMOUNT)].some((match) => isLowDailyTarget(sentence, match)),
    );
}
