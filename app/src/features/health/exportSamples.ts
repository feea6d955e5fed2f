import { dayOf, instantOf, minutesOf, type Day, type Instant } from '@mesura/core/days';
import { findEatenAt } from '@mesura/core/diary/eatenAt';
import { DEFAULT_TIMES, type Habit } from '@mesura/core/reminders/reminder';
import type { Sql } from '@/db/database';
import { logError } from '@/errors/logError';
import type { NutritionSample, WeightSample } from '@/ports/healthStore';
import type { Foundation } from '@/runtime/foundation';
import {
  markSampleWritten,
  readOrphanedSamples,
  readUnsyncedFoodEntries,
  readUnsyncedWeightEntries,
  registerSample,
  unregisterSample,
} from './sampleQueue';

interface SampleQueue<Sample> {
  takeBatch: (sql: Sql) => PromiseLike<Sample[]>;
  sendSample: (sample: Sample) => Promise<void>;
  acknowledgeSample: (sql: Sql, sampleId: string) => PromiseLike<unknown>;
}

/** Sends queued writes and deletions to the health store. Resolves to false if any failed. */
export async function exportSamples(deps: Foundation, isEnabled: () => boolean): Promise<boolean> {
  const { calendar, clock, db, language } = deps;
  const { healthStore } = deps.services;

  /** Without a `knownTime`, the sample gets the habit's default time on `date`. */
  function getSampleTime(date: Day, habit: Habit, knownTime: Instant | null) {
    const defaultMinutes = minutesOf(DEFAULT_TIMES[language()][habit]);
    return Math.min(knownTime ?? instantOf(date, defaultMinutes, clock.timeZone()), clock.now());
  }

  async function takeNutritionBatch(sql: Sql) {
    const samples: NutritionSample[] = [];
    for (const entry of await readUnsyncedFoodEntries(sql, calendar.today())) {
      const { id, name, slot, kcal, proteinG, carbsG, fatG } = entry;
      const at = getSampleTime(entry.date, slot, findEatenAt(entry, clock.timeZone()));
      const registered = await registerSample(sql, { id, kind: 'nutrition', at }, clock.now());
      samples.push({ ...registered, name, slot, kcal, proteinG, carbsG, fatG });
    }
    return samples;
  }

  async function takeWeightBatch(sql: Sql) {
    const samples: WeightSample[] = [];
    for (const entry of await readUnsyncedWeightEntries(sql, calendar.today())) {
      const { id, kg, date, loggedAt } = entry;
      const wasLoggedThatDay = dayOf(loggedAt, clock.timeZone()) === date;
      const at = getSampleTime(date, 'weigh_in', wasLoggedThatDay ? loggedAt : null);
      const registered = await registerSample(sql, { id, kind: 'weight', at }, clock.now());
      samples.push({ ...registered, kg });
    }
    return samples;
  }

  /** A failed sample stays queued without blocking the others. Stops when a whole batch fails. */
  async function drainQueue<Sample extends { id: string }>(queue: SampleQueue<Sample>) {
    while (isEnabled()) {
      const batch = await db.write(queue.takeBatch);
      if (batch.length === 0) break;
      let failureCount = 0;
      for (const sample of batch) {
        try {
          await queue.sendSample(sample);
          await db.write((sql) => queue.acknowledgeSample(sql, sample.id));
        } catch (error) {
          logError('health.exportSample', error);
          failureCount += 1;
        }
      }
      if (failureCount === batch.length) return false;
    }
    return true;
  }

  // Writes run first: they relink the sample of an edited entry, which is then not an orphan.
  const results = [
    await drainQueue({
      takeBatch: takeWeightBatch,
      sendSample: (sample) => healthStore.writeWeight(sample),
      acknowledgeSample: markSampleWritten,
    }),
    await drainQueue({
      takeBatch: takeNutritionBatch,
      sendSample: (sample) => healthStore.writeNutrition(sample),
      acknowledgeSample: markSampleWritten,
    }),
    await drainQueue({
      takeBatch: readOrphanedSamples,
      sendSample: (sample) => healthStore.deleteSample(sample),
      acknowledgeSample: unregisterSample,
    }),
  ];
  return results.every(Boolean);
}
