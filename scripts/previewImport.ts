import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { clockTimeOf, wallClock, type Instant } from '@mesura/core/days';
import { dateOrders, weightUnits, type History } from '@mesura/core/history/history';
import { readWholeHistory } from '@mesura/core/history/readHistory';
import { roundTo } from '@mesura/core/numbers';
import { z } from 'zod';
import { resolveArgumentPath, runCommand } from './cli';

const USAGE = 'Usage: npm run -s import:preview -- <file> [--unit kg|lb] [--date-order dmy|mdy]';
const QUESTION_HINTS = {
  weightUnit: 'has no weight unit. Pass --unit kg or --unit lb.',
  dateOrder: 'has an unknown date order. Pass --date-order dmy or --date-order mdy.',
};
const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

const commandArguments = z.object({
  paths: z.tuple([z.string()]),
  weightUnit: z.enum(weightUnits).optional(),
  dateOrder: z.enum(dateOrders).optional(),
});

function readArguments() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { unit: { type: 'string' }, 'date-order': { type: 'string' } },
  });
  const { data } = commandArguments.safeParse({
    paths: positionals,
    weightUnit: values.unit,
    dateOrder: values['date-order'],
  });
  if (!data) throw new Error(USAGE);
  return data;
}

function sumByKey(values: [string, number][]) {
  const totals = new Map<string, number>();
  for (const [key, value] of values) totals.set(key, (totals.get(key) ?? 0) + value);
  return Object.fromEntries([...totals].sort().map(([key, total]) => [key, roundTo(total, 2)]));
}

function formatInstant(instant: Instant, isUtc: boolean) {
  if (isUtc) return new Date(instant).toISOString().replace('.000', '');
  const { day, minutes } = wallClock(instant, timeZone);
  return `${day}T${clockTimeOf(minutes)}`;
}

const summarizeHistory = ({ foods, weights, water, fasts, skipped }: History) => ({
  foodEntries: foods.length,
  kcalByDate: sumByKey(foods.map(({ date, kcal }) => [date, kcal])),
  weighIns: weights.length,
  kgByDate: sumByKey(weights.map(({ date, kg }) => [date, kg])),
  waterMlByDate: water.length > 0 ? sumByKey(water.map(({ date, ml }) => [date, ml])) : undefined,
  fasts: fasts.map(({ startAt, endAt, goalHours, hasUtcOffset }) => ({
    start: formatInstant(startAt, hasUtcOffset),
    end: formatInstant(endAt, hasUtcOffset),
    goalHours: goalHours ?? undefined,
  })),
  skipped: sumByKey(skipped.map(({ cause }) => [cause, 1])),
});

runCommand(async () => {
  const {
    paths: [path],
    ...answers
  } = readArguments();
  const text = await readFile(resolveArgumentPath(path), 'utf8');
  const result = await readWholeHistory(text, { ...answers, timeZone, now: Date.now() });
  if (result.status === 'unknownFormat') {
    throw new Error(
      `${path} is not a UTF-8 CSV or JSON file with columns for a date and calories, a date and weight, a date and water, or a start and end.`,
    );
  }
  if (result.status === 'question') {
    const { kind, example } = result.question;
    throw new Error(`"${example}" in ${path} ${QUESTION_HINTS[kind]}`);
  }
  for (const { row, cause } of result.history.skipped)
    console.error(`Skipped row ${row}: ${cause}`);
  console.log(JSON.stringify(summarizeHistory(result.history), null, 2));
});
