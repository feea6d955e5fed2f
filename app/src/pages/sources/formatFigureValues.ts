import { listHelpRegions } from '@mesura/core/coach/helplines';
import {
  eatingHours,
  FAST_HOURS_RANGE,
  presetPlan,
  type FastingPlan,
} from '@mesura/core/fasting/plan';
import { roundTo } from '@mesura/core/numbers';
import { KCAL_PER_GRAM } from '@mesura/core/nutrition';
import { KCAL_PER_KG, MIN_SAMPLE_COUNTS } from '@mesura/core/progress/expenditure';
import { TREND_REACH_DAYS } from '@mesura/core/progress/trend';
import { WATER_SHIFT_DAYS } from '@mesura/core/progress/weighIns';
import { computeLikelyRange } from '@mesura/core/recognition/likelyRange';
import {
  ACTIVITY_FACTOR,
  AGE_YEARS_RANGE,
  FAT_SHARE,
  GOAL_FACTOR,
  KCAL_TARGET_RANGE,
  PROTEIN_G_PER_KG,
  RESTING_KCAL_TERMS,
  UNDERWEIGHT_BMI,
} from '@mesura/core/targets';
import { KG_PER_LB } from '@mesura/core/units';
import { DEFAULT_WATER_AMOUNTS } from '@mesura/core/water/settings';
import type { Format } from '@/locales/format';

const EXAMPLE_MEAL_KCAL = 500;

const formatPlan = (plan: FastingPlan) => `${plan.targetHours}:${eatingHours(plan)}`;

/** The values that the app uses. All come from core, so that the page changes with the rules. */
function formatAppValues({ number, signed, percent, kcal, grams }: Format) {
  const photoRange = computeLikelyRange(EXAMPLE_MEAL_KCAL, 'photo');
  return {
    restingPerKg: number(RESTING_KCAL_TERMS.perKg),
    restingPerCm: number(RESTING_KCAL_TERMS.perCm, 2),
    restingPerYear: number(-RESTING_KCAL_TERMS.perYear),
    restingMale: signed(RESTING_KCAL_TERMS.male),
    restingFemale: signed(RESTING_KCAL_TERMS.female),
    minAge: AGE_YEARS_RANGE.min,
    minActivity: number(ACTIVITY_FACTOR[1], 3),
    maxActivity: number(ACTIVITY_FACTOR[5], 3),
    activityFactors: Object.values(ACTIVITY_FACTOR)
      .map((factor) => number(factor, 3))
      .join('; '),
    deficit: percent(1 - GOAL_FACTOR.fat_loss),
    surplus: percent(GOAL_FACTOR.muscle_gain - 1),
    minKcal: kcal(KCAL_TARGET_RANGE.min),
    maxKcal: kcal(KCAL_TARGET_RANGE.max),
    proteinPerKg: grams(PROTEIN_G_PER_KG),
    proteinPerLb: grams(PROTEIN_G_PER_KG * KG_PER_LB),
    fatShare: percent(FAT_SHARE),
    bmi: number(UNDERWEIGHT_BMI, 1),
    ...MIN_SAMPLE_COUNTS,
    kcalPerKg: kcal(KCAL_PER_KG),
    kcalPerLb: kcal(roundTo(KCAL_PER_KG * KG_PER_LB, -2)),
    waterShiftDays: WATER_SHIFT_DAYS,
    trendDays: TREND_REACH_DAYS,
    shortPlan: formatPlan(presetPlan('16_8')),
    longPlan: formatPlan(presetPlan('18_6')),
    oneMealHours: presetPlan('omad').targetHours,
    minFastHours: FAST_HOURS_RANGE.min,
    maxFastHours: FAST_HOURS_RANGE.max,
    waterMl: number(DEFAULT_WATER_AMOUNTS.ml.goal),
    waterFlOz: number(DEFAULT_WATER_AMOUNTS.flOz.goal),
    proteinKcal: kcal(KCAL_PER_GRAM.proteinG),
    carbsKcal: kcal(KCAL_PER_GRAM.carbsG),
    fatKcal: kcal(KCAL_PER_GRAM.fatG),
    mealKcal: kcal(EXAMPLE_MEAL_KCAL),
    photoMin: number(photoRange.min),
    photoMax: kcal(photoRange.max),
    helplines: listHelpRegions()
      .flatMap(({ helplines }) => helplines)
      .map(({ name, phoneNumber }) => `${name}: ${phoneNumber.replaceAll(' ', '\u00a0')}`)
      .join('\n'),
  };
}

/** The values quoted from a citation that need the region's separators. */
const formatCitedValues = ({ number, kcal, grams }: Format) => ({
  citedWomenKcal: kcal(1200),
  citedMenKcal: kcal(1500),
  citedMinProtein: number(1.4, 1),
  citedMaxProtein: grams(2),
  citedMinKgPerWeek: number(0.5, 1),
  citedWomenLiters: number(1.6, 1),
});

/** Returns the interpolation values for every string in `sources:figures`. */
export const formatFigureValues = (format: Format) => ({
  ...formatAppValues(format),
  ...formatCitedValues(format),
});
