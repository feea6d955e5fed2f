import type { FoodKind } from '../../foodKinds';
import type { Portion } from '../portion';

type Per100gValues = [kcal: number, proteinG: number, carbsG: number, fatG: number];

function buildPortion(name: string, kind: FoodKind, grams: number, values: Per100gValues): Portion {
  const [kcal, proteinG, carbsG, fatG] = values;
  return { name, kind, grams, per100g: { kcal, proteinG, carbsG, fatG } };
}

export const oats = buildPortion('Oats', 'grain', 80, [379, 13.2, 67.7, 6.5]);
export const salmon = buildPortion('Salmon', 'fish', 140, [206, 22.1, 0, 12.4]);
export const rice = buildPortion('White rice', 'grain', 160, [130, 2.7, 28.2, 0.3]);
export const broccoli = buildPortion('Broccoli', 'vegetable', 80, [35, 2.4, 7.2, 0.4]);
