import fc from 'fast-check';
import { addDays, daysFrom } from '../../days';
import { roundTo } from '../../numbers';
import {
  activityLevels,
  goals,
  maintenanceKcal,
  sexes,
  targetsFor,
  type Person,
} from '../../targets';
import type { EnergyRecords } from '../expenditure';

const MAX_SAMPLES_PER_DAY = 14;
const FIRST_DAY = '2027-01-01';
const KCAL_PER_KG = 7700;
const WATER_STD_DEV_KG = 0.5;
const WATER_AUTOCORRELATION = 0.3;
const RELATIVE_STD_DEV = { expenditure: 0.1, intake: 0.15, logging: 0.1 };
const PROBABILITY = { missedWeighIn: 0.2, missedLog: 0.15, partialLog: 0.05, outlier: 0.02 };
/** A 20% deficit releases water worth 1.5% of the body weight. A surplus stores it. */
const WATER_SHIFT_RATIO = 0.075;
const WATER_SHIFT_TIME_CONSTANT_DAYS = 2.5;
const OUTLIER_RATIOS = [0.7, 0.9, 1.1];

function createSeededRandom(sampleCount: number) {
  const samples = fc.sample(fc.noBias(fc.integer({ min: 1, max: 2 ** 30 - 1 })), {
    seed: 1,
    numRuns: sampleCount,
  });
  const sampleUniform = (min = 0, max = 1) => min + (samples.pop()! / 2 ** 30) * (max - min);
  return {
    sampleUniform,
    sampleOption: <Option>(options: readonly Option[]) =>
      options[Math.floor(sampleUniform(0, options.length))]!,
    /** Box–Muller transform. */
    sampleNormal: (mean: number, stdDev: number) =>
      mean +
      stdDev * Math.sqrt(-2 * Math.log(sampleUniform())) * Math.cos(2 * Math.PI * sampleUniform()),
  };
}

/** Generates people with a known expenditure (`trueKcal`) who start a diet on their first day. */
export function simulatePeople(personCount: number, dayCount: number) {
  const { sampleUniform, sampleOption, sampleNormal } = createSeededRandom(
    personCount * (dayCount + 1) * MAX_SAMPLES_PER_DAY,
  );

  function simulateRecords(person: Person, trueKcal: number): EnergyRecords {
    const weighIns = [];
    const intakes = [];
    const waterStepStdDev = WATER_STD_DEV_KG * Math.sqrt(1 - WATER_AUTOCORRELATION ** 2);
    let bodyKg = person.weightKg;
    let waterKg = sampleNormal(0, WATER_STD_DEV_KG);

    const targetKcal = targetsFor(person).kcal;
    const finalWaterShiftKg = person.weightKg * WATER_SHIFT_RATIO * (targetKcal / trueKcal - 1);

    for (const [dayIndex, date] of daysFrom(FIRST_DAY, dayCount).entries()) {
      waterKg = sampleNormal(WATER_AUTOCORRELATION * waterKg, waterStepStdDev);
      const waterShiftKg =
        finalWaterShiftKg * (1 - Math.exp(-dayIndex / WATER_SHIFT_TIME_CONSTANT_DAYS));
      const readingRatio = sampleUniform() < PROBABILITY.outlier ? sampleOption(OUTLIER_RATIOS) : 1;
      if (sampleUniform() > PROBABILITY.missedWeighIn) {
        weighIns.push({ date, kg: roundTo((bodyKg + waterKg + waterShiftKg) * readingRatio, 1) });
      }

      const eatenKcal = targetKcal * sampleNormal(1, RELATIVE_STD_DEV.intake);
      const loggedRatio =
        sampleUniform() < PROBABILITY.partialLog
          ? sampleUniform(0.2, 0.7)
          : sampleNormal(1, RELATIVE_STD_DEV.logging);
      if (sampleUniform() > PROBABILITY.missedLog) {
        intakes.push({ date, kcal: Math.round(eatenKcal * loggedRatio), targetKcal });
      }
      bodyKg += (eatenKcal - trueKcal) / KCAL_PER_KG;
    }
    return { today: addDays(FIRST_DAY, dayCount), weighIns, intakes };
  }

  return Array.from({ length: personCount }, () => {
    const person = {
      goal: sampleOption(goals),
      sex: sampleOption(sexes),
      activity: sampleOption(activityLevels),
      ageYears: sampleUniform(18, 70),
      heightCm: sampleUniform(155, 195),
      weightKg: sampleUniform(55, 120),
    };
    const trueKcal = maintenanceKcal(person) * sampleNormal(1, RELATIVE_STD_DEV.expenditure);
    return { person, trueKcal, records: simulateRecords(person, trueKcal) };
  });
}
