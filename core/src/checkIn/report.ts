import { z } from 'zod';
import { slots } from '../nutrition';
import { goals, KCAL_TARGET_RANGE } from '../targets';

const day = z.iso.date();
const count = z.int().min(0);
const sampleCounts = z.object({ spanDays: count, loggedDays: count, weighIns: count });
const intake = z.object({ kcal: z.number().min(0), proteinG: z.number().min(0) });

const suggestion = z.discriminatedUnion('isReady', [
  z.object({ isReady: z.literal(false), missingCounts: sampleCounts }),
  z.object({
    isReady: z.literal(true),
    sampleCounts,
    expenditure: z.object({
      intakeKcal: z.number(),
      kgPerWeek: z.number(),
      weightChangeKcal: z.number(),
      shrinkageKcal: z.number(),
      kcal: z.number(),
    }),
    goal: z.enum(goals),
    goalAdjustmentKcal: z.number(),
    clampAdjustmentKcal: z.number(),
    targetKcal: z.number().min(KCAL_TARGET_RANGE.min).max(KCAL_TARGET_RANGE.max),
  }),
]);

/** Daily means over a week's fully logged days, in whole units. */
export const weekAverages = z.object({
  fullDayCount: z.int().min(1).max(7),
  eaten: intake,
  target: intake,
  meals: z
    .array(intake.extend({ slot: z.enum(slots) }))
    .max(slots.length)
    .describe('The mean of each meal, over the days that have it.'),
});
export type WeekAverages = z.infer<typeof weekAverages>;

/** A stored format: the phone's database and the export file hold it as JSON. */
export const checkInReport = z.object({
  week: z.object({ from: day, to: day }),
  days: z
    .array(
      z.object({
        date: day,
        kcal: z.number().min(0),
        targetKcal: z.number().positive(),
        isComplete: z.boolean().optional(),
      }),
    )
    .length(7),
  averages: weekAverages.nullable(),
  /** The number of days on which a completed fast ended. */
  fastDayCount: count,
  weight: z
    .object({
      points: z.array(z.object({ date: day, kg: z.number(), trendKg: z.number() })).max(100),
      trendKg: z.number(),
      weekChangeKg: z.number().nullable(),
      /** The sustained rate over up to six weeks. */
      kgPerWeek: z.number().nullable(),
    })
    .nullable(),
  goalWeight: z.object({ kg: z.number(), projectedDate: day.nullable() }).nullable(),
  /** The target that `suggestion` would replace. */
  currentKcal: z.number(),
  suggestion,
});
export type CheckInReport = z.infer<typeof checkInReport>;
