import { z } from 'zod';
import { checkInReport } from '../checkIn/report';
import { adviceTopics } from '../coach/advice';
import { COACH_NOTE_MAX_LENGTH } from '../coach/limits';
import { coachCard } from '../contract/coach';
import { mealIdea } from '../contract/ideas';
import { isTimeZone, MAX_INSTANT, MIN_INSTANT } from '../days';
import { unitMeasures } from '../diary/amountUnits';
import { SERVINGS_RANGE } from '../diary/recipe';
import { allergens, AVOIDED_FOOD_MAX_LENGTH, diets } from '../diet/restrictions';
import { fastStates, stateOf, type FastTimes } from '../fasting/fast';
import { FAST_HOURS_RANGE, schedules } from '../fasting/plan';
import { foodKinds } from '../foodKinds';
import { languages } from '../language';
import type { Range } from '../numbers';
import { entrySources, GRAMS_RANGE, slots } from '../nutrition';
import { reminderKinds } from '../reminders/reminder';
import { activityLevels, goals, KCAL_TARGET_RANGE, sexes } from '../targets';
import { HEIGHT_CM_RANGE, unitSystems, WEIGHT_KG_RANGE } from '../units';
import { volumeUnits, WATER_AMOUNT_ML_RANGE, WATER_GOAL_ML_RANGE } from '../water/volume';

export const EXPORT_FORMAT = 'mesura-export';
/** A change to `exportFile` needs a new version. A new field needs a default for older files. */
export const EXPORT_VERSION = 2;

const createBoundedNumber = ({ min, max }: Range) => z.number().min(min).max(max);

/** A plausible instant in seconds would otherwise be read as a day in early 1970. */
function convertToMilliseconds(value: number) {
  const isInSeconds = value * 1000 >= MIN_INSTANT && value * 1000 <= MAX_INSTANT;
  return isInSeconds ? Math.round(value * 1000) : value;
}

const id = z.string().min(1).max(200);
const name = z.string().min(1).max(1000);
/** Unbounded, because version 1.0.0 stored any year that its date picker returned. */
const day = z.iso.date();
const timestamp = z.number().min(0).max(MAX_INSTANT).overwrite(convertToMilliseconds);
const clockTime = z.iso.time({ precision: -1 });
const amount = z.number().min(0).max(10_000_000);
const kcalTarget = createBoundedNumber(KCAL_TARGET_RANGE);
const weightKg = createBoundedNumber(WEIGHT_KG_RANGE);
const waterMl = createBoundedNumber(WATER_AMOUNT_ML_RANGE);
const macroTargets = { proteinG: amount, carbsG: amount, fatG: amount };

const foodValues = {
  name,
  kind: z.enum(foodKinds),
  kcalPer100g: amount,
  proteinPer100g: amount.nullable(),
  carbsPer100g: amount.nullable(),
  fatPer100g: amount.nullable(),
  servingG: amount.positive().nullable(),
};
const storedFood = { id, ...foodValues, unweighed: z.boolean(), barcode: id.nullable() };

const storedPortion = {
  ...storedFood,
  grams: createBoundedNumber(GRAMS_RANGE),
  unit: z.enum(unitMeasures).nullable().default(null),
  unitG: amount.positive().nullable().default(null),
  catalogueId: id.nullable(),
  foodId: id.nullable(),
};

const ingredient = z.object({
  name,
  kind: z.enum(foodKinds),
  grams: createBoundedNumber(GRAMS_RANGE),
  unit: z.object({ measure: z.enum(unitMeasures), grams: amount.positive() }).optional(),
  per100g: z.object({
    kcal: amount,
    proteinG: amount.nullable(),
    carbsG: amount.nullable(),
    fatG: amount.nullable(),
  }),
  unweighed: z.boolean(),
  servingG: amount.positive().nullable(),
  catalogueId: id.nullable(),
  foodId: id.nullable(),
  barcode: id.nullable(),
});

const recipe = z.object({
  ingredients: z.array(ingredient).min(1),
  servingCount: createBoundedNumber(SERVINGS_RANGE).nullable(),
  cookedG: amount.positive().nullable(),
});

const foodEntry = z.object({
  ...storedPortion,
  date: day,
  slot: z.enum(slots),
  kcal: amount,
  proteinG: amount.nullable(),
  carbsG: amount.nullable(),
  fatG: amount.nullable(),
  source: z.enum(entrySources),
  loggedAt: timestamp,
  eatenAt: timestamp.nullable().default(null),
  mealId: id.nullable(),
  mealName: name.nullable(),
  position: z.int().min(0),
  leftoverG: amount.nullable(),
  uneatenFoods: z.array(ingredient).nullable().default(null),
  leftoversOf: id.nullable(),
});

const fastingPlan = {
  id,
  schedule: z.enum(schedules),
  targetHours: createBoundedNumber(FAST_HOURS_RANGE).int(),
};

const fastSession = z
  .object({
    ...fastingPlan,
    startAt: timestamp,
    endAt: timestamp.nullable(),
    state: z.enum(fastStates),
    timeZone: id.refine(isTimeZone),
  })
  .refine((fast) => (fast.endAt ?? Infinity) >= fast.startAt && fast.state === stateOf(fast));

function hasNoOverlap(fasts: FastTimes[]) {
  const intervals = fasts
    .map(({ startAt, endAt }) => ({ startAt, endAt: endAt ?? Number.MAX_SAFE_INTEGER }))
    .sort((first, second) => first.startAt - second.startAt || first.endAt - second.endAt);
  return intervals.every(
    ({ endAt }, index) => endAt <= (intervals[index + 1]?.startAt ?? Infinity),
  );
}

/** Excludes the account, the subscription and health sync, which belong to one device. */
const profile = z.object({
  id,
  goal: z.enum(goals),
  sex: z.enum(sexes),
  birthYear: z.int().min(1900).max(2200),
  heightCm: createBoundedNumber(HEIGHT_CM_RANGE),
  weightKg,
  declinedWeightKg: weightKg.nullable().default(null),
  goalWeightKg: weightKg.nullable().default(null),
  goalStartKg: weightKg.nullable().default(null),
  expenditureOffsetKcal: z.number().default(0),
  activity: z.literal(activityLevels),
  units: z.enum(unitSystems),
  language: z.enum(languages),
  kcalTarget,
  ...macroTargets,
  targetsEdited: z.boolean(),
  macrosEdited: z.boolean().default(false),
  createdAt: timestamp,
});

const restrictions = z.object({
  diet: z.enum(diets),
  allergens: z.array(z.enum(allergens)),
  avoidedFoods: z.array(z.string().max(AVOIDED_FOOD_MAX_LENGTH)),
});

const waterSettings = z.object({
  id,
  unit: z.enum(volumeUnits).nullable(),
  goalMl: createBoundedNumber(WATER_GOAL_ML_RANGE).nullable(),
  glassMl: waterMl.nullable(),
  isHidden: z.boolean(),
});

/** One array per database table. */
export const exportRecords = z.object({
  targetPeriods: z.array(z.object({ since: day, kcal: kcalTarget, ...macroTargets })),
  foods: z.array(
    z.object({ ...storedFood, lastUsedAt: timestamp, recipe: recipe.nullable().default(null) }),
  ),
  foodEntries: z.array(foodEntry),
  dayConfirmations: z.array(z.object({ date: day, isComplete: z.boolean() })),
  favoriteFoods: z.array(z.object({ ...storedPortion, id: name, addedAt: timestamp })),
  usualAmounts: z.array(z.object({ foodKey: name, grams: createBoundedNumber(GRAMS_RANGE) })),
  usualFoods: z.array(
    z.object({
      foodKey: name,
      ...foodValues,
      nutrientSource: z.enum(['catalogue', 'estimate', 'user']),
      catalogueId: id.nullable(),
    }),
  ),
  weightEntries: z.array(
    z.object({
      id,
      date: day,
      kg: weightKg,
      source: z.enum(['manual', 'health', 'imported']),
      loggedAt: timestamp,
    }),
  ),
  unconfirmedReadings: z.array(z.object({ id, date: day, kg: weightKg, loggedAt: timestamp })),
  checkIns: z.array(
    z.object({
      id: day,
      report: checkInReport,
      decision: z.enum(['accepted', 'declined']).nullable(),
      focusText: z.string().nullable(),
      focusKey: z.string().nullable(),
    }),
  ),
  fastSessions: z.array(fastSession).refine(hasNoOverlap),
  fastingPlans: z.array(z.object(fastingPlan)).max(1),
  waterEntries: z.array(z.object({ id, date: day, ml: waterMl, loggedAt: timestamp })),
  waterSettings: z.array(waterSettings).max(1),
  pantryItems: z.array(z.object({ id, name, quantity: name.nullable(), addedAt: timestamp })),
  dietaryRestrictions: z.array(restrictions.extend({ id })).max(1),
  coachNotes: z.array(z.object({ id, text: name.max(COACH_NOTE_MAX_LENGTH), addedAt: timestamp })),
  ideaBatches: z.array(
    z.object({
      date: day,
      slot: z.enum(slots),
      restrictions,
      ideas: z.array(mealIdea.extend({ loggedEntryId: id.optional() })),
    }),
  ),
  chatMessages: z.array(
    z.object({
      id,
      thread: z.enum(['coach', 'support']),
      role: z.enum(['user', 'assistant', 'team']),
      text: z.string(),
      createdAt: timestamp,
      status: z.enum(['sending', 'sent', 'failed']),
      errorLog: z.string().nullable().default(null),
      concern: z.enum(adviceTopics).nullable().default(null),
      conflicts: restrictions.nullable().default(null),
      card: coachCard.nullable().default(null),
      loggedEntryId: id.nullable().default(null),
    }),
  ),
  reminders: z
    .array(
      z.object({
        id,
        kind: z.enum(reminderKinds),
        slot: z.enum(slots).nullable(),
        time: clockTime,
        days: z.array(z.int().min(1).max(7)).max(7),
        enabled: z.boolean(),
      }),
    )
    .max(100),
  quietHours: z
    .array(z.object({ id, startTime: clockTime, endTime: clockTime, enabled: z.boolean() }))
    .max(1),
});
export type ExportRecords = z.infer<typeof exportRecords>;
export type SectionName = keyof ExportRecords;

export const exportFile = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.int().min(1).max(EXPORT_VERSION),
  exportedAt: timestamp,
  appearance: z.enum(['system', 'light', 'dark']),
  /** Null if it was on a damaged page. */
  profile: profile.nullable(),
  ...exportRecords.shape,
  // Version 1 files lack these sections.
  unconfirmedReadings: exportRecords.shape.unconfirmedReadings.default([]),
  dayConfirmations: exportRecords.shape.dayConfirmations.default([]),
  checkIns: exportRecords.shape.checkIns.default([]),
  favoriteFoods: exportRecords.shape.favoriteFoods.default([]),
  coachNotes: exportRecords.shape.coachNotes.default([]),
  ideaBatches: exportRecords.shape.ideaBatches.default([]),
  waterEntries: exportRecords.shape.waterEntries.default([]),
  waterSettings: exportRecords.shape.waterSettings.default([]),
});
export type ExportFile = z.infer<typeof exportFile>;
