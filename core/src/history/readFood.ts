import { NAME_MAX_LENGTH } from '../diary/portion';
import { isWithin, type Range } from '../numbers';
import { GRAMS_RANGE } from '../nutrition';
import type { HistoryFood, RowSkipCause } from './history';
import type { DateTime } from './parseDateTime';
import type { RowReader } from './rowReader';

/** A row can hold a whole day. */
const ROW_KCAL_RANGE: Range = { min: 0, max: 50_000 };
const ROW_MACRO_RANGE: Range = { min: 0, max: GRAMS_RANGE.max };
/** The apostrophe that a CSV export puts before text that a spreadsheet would run. */
const FORMULA_ESCAPE = /(^|[,;\t\n])'(?=[ "]*[=+\-@＝＋－＠])/g;

function cleanName(text: string) {
  const name = text.replace(FORMULA_ESCAPE, '$1').replace(/\s+/g, ' ').normalize();
  return (
    name.length > NAME_MAX_LENGTH ? [...name].slice(0, NAME_MAX_LENGTH).join('') : name
  ).trim();
}

function readGrams({ table, readNumber, readText }: RowReader) {
  const servingGrams = readNumber('servingWeight', 'g');
  if (servingGrams) return servingGrams * (readNumber('amount') ?? 1);
  if (table.columns.name && table.columns.weight) return readNumber('weight', 'g');
  // A bare number counts servings, which do not convert to grams.
  return readNumber('amount', 'g', table.columns.amount?.unit || readText('unit') || 'servings');
}

export function readFood(row: RowReader, { date, instant }: DateTime): HistoryFood | RowSkipCause {
  const { readNumber, readText } = row;
  const meal = readText('meal');
  if (/^exercise$/i.test(meal)) return 'exercise';
  if (/^totals?$/i.test(meal)) return 'subtotal';

  const kcal = readNumber('energy', 'kcal');
  // Daily summaries write 0 for a day on which nothing was logged.
  if (kcal === null || (kcal === 0 && !readText('name'))) return 'blankEnergy';
  if (kcal === 0 && /^0([.,]0+)?(\s|$)/.test(readText('amount'))) return 'zeroAmount';
  const macroGrams = {
    proteinG: readNumber('proteinG', 'g'),
    carbsG: readNumber('carbsG', 'g'),
    fatG: readNumber('fatG', 'g'),
  };
  const areMacrosValid = Object.values(macroGrams).every((grams) =>
    isWithin(grams ?? 0, ROW_MACRO_RANGE),
  );
  if (!isWithin(kcal, ROW_KCAL_RANGE) || !areMacrosValid) return 'invalidNumber';

  const grams = readGrams(row);
  return {
    date,
    eatenAt: instant,
    meal,
    dish: cleanName(readText('dish')),
    name: cleanName(readText('name')),
    grams: grams && isWithin(grams, GRAMS_RANGE) ? grams : null,
    kcal,
    ...macroGrams,
  };
}
