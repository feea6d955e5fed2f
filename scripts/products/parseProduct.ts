import { parseBarcode } from '@mesura/core/barcode/barcode';
import { hasExcessEnergy, per100gOfLabel } from '@mesura/core/barcode/label';
import type { Product } from '@mesura/core/barcode/products';
import { isWithin, roundTo, sum } from '@mesura/core/numbers';
import { GRAMS_RANGE } from '@mesura/core/nutrition';
import type { ExportRow } from './readExport';

const LONGEST_NAME = 80;
const PREFERRED_NAMES = ['product_name', 'product_name_en', 'product_name_es'];
const GRAMS_PER_UNIT: Record<string, number> = { '': 1, g: 1, mg: 0.001 };
/** Energy that no macro accounts for. Alcohol is in % by volume, and fibre in grams. */
const OTHER_KCAL_PER_UNIT = { alcohol: 5.5, fiber: 2 };

/** Its message is the reason under which the row is reported. */
export class DroppedRow extends Error {}

function barcodeOf({ cell }: ExportRow): string {
  // A spreadsheet drops a code's leading zeros or rounds it to 4.02E+12; the address keeps it whole.
  const code = /\/(\d{8,14})(\/|$)/.exec(cell('url'))?.[1] ?? cell('code');
  if (/E\+/i.test(code))
    throw new DroppedRow('a spreadsheet rounded the barcode; use the export as downloaded');
  const parsed = parseBarcode(code.length > 8 ? code.padStart(12, '0') : code);
  if (!parsed.ok) throw new DroppedRow('not a valid barcode');
  return parsed.barcode;
}

function numberOf(text: string): number | null {
  if (text === '') return null;
  if (/^[1-9]\d{0,2},\d{3}$/.test(text))
    throw new DroppedRow('a number such as 1,586 can be read in two ways');
  const value = Number(text.replace(',', '.'));
  if (!Number.isFinite(value)) throw new DroppedRow('a nutrient is not a number');
  return value;
}

function servingOf({ cell }: ExportRow): number | null {
  const stated =
    cell('serving_quantity') ||
    /(\d+(?:[.,]\d+)?)\s*(?:g|gr|grams?|ml)\b/i.exec(cell('serving_size'))?.[1];
  const grams = Number(stated?.replace(',', '.'));
  return isWithin(grams, GRAMS_RANGE) ? roundTo(grams, 1) : null;
}

function per100gOf({ cell }: ExportRow, servingG: number | null) {
  const amount = (nutrient: string) =>
    numberOf(cell(`${nutrient}_100g`) || cell(`${nutrient}_value`));
  function grams(nutrient: string) {
    const factor = GRAMS_PER_UNIT[cell(`${nutrient}_unit`).toLowerCase()];
    if (factor === undefined) throw new DroppedRow('a nutrient has an unknown unit');
    const value = amount(nutrient);
    return value === null ? null : value * factor;
  }
  const energyIsKcal = cell('energy_unit').toLowerCase() === 'kcal';
  const kcal = amount('energy-kcal') ?? (energyIsKcal ? amount('energy') : null);

  const basisG = cell('nutrition_data_per') === 'serving' ? servingG : 100;
  if (!basisG) throw new DroppedRow('values are per serving, and the serving has no weight');
  const reading = per100gOfLabel(
    {
      kcal,
      kilojoules: kcal ? null : (amount('energy-kj') ?? (energyIsKcal ? null : amount('energy'))),
      proteinG: grams('proteins'),
      carbsG: grams('carbohydrates'),
      fatG: grams('fat'),
    },
    basisG,
  );
  if (reading.ok) return reading.per100g;
  throw new DroppedRow(
    {
      noEnergy: 'no energy value',
      impossible: 'impossible nutrient values',
    }[reading.problem],
  );
}

function computeOtherKcal({ cell }: ExportRow) {
  return sum(
    Object.entries(OTHER_KCAL_PER_UNIT).map(
      ([nutrient, kcal]) =>
        kcal * (numberOf(cell(`${nutrient}_100g`) || cell(`${nutrient}_value`)) ?? 0),
    ),
  );
}

/** Ice cream is sold by volume but labelled by weight, so `quantity` alone is not evidence. */
function isLabelledByVolume({ cell }: ExportRow): boolean {
  if (cell('nutrition_data_per') === '100ml') return true;
  const servingSize = cell('serving_size');
  return /\d\s*(ml|cl|fl\.? ?oz)\b/i.test(servingSize) && !/\d\s*g/i.test(servingSize);
}

export function parseProduct(row: ExportRow): { barcode: string; product: Product } {
  if (!row.aligned) throw new DroppedRow('more cells than the header has');
  const barcode = barcodeOf(row);
  const nameColumns = [
    ...PREFERRED_NAMES,
    ...row.columns.filter((name) => name.startsWith('product_name_')),
  ];
  const name = nameColumns.map(row.cell).find(Boolean)?.normalize().replace(/\s+/g, ' ');
  if (!name) throw new DroppedRow('no name');
  const servingG = servingOf(row);
  const per100g = per100gOf(row, servingG);
  if (hasExcessEnergy(per100g, computeOtherKcal(row))) {
    throw new DroppedRow('energy far above what the macros and alcohol explain');
  }

  return {
    barcode,
    product: {
      name: [...name].slice(0, LONGEST_NAME).join(''),
      brand: row.cell('brands').normalize().split(',')[0]?.trim() || null,
      per100g,
      servingG,
      ...(isLabelledByVolume(row) && { isLiquid: true }),
    },
  };
}
