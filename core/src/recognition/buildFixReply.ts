import type { FixItem, ItemChange, ScanFix, ScanFood, ScanReply } from '../contract/scan';
import type { Language } from '../language';
import { macros, scaleNutrients, type Nutrients } from '../nutrition';
import { foldText } from '../text';
import { formatMeal } from './buildScanReply';
import { createCatalogueScanFood, findCandidates } from './catalogueStep';
import { COOKING_OIL_NAMES, OIL_PER_100G } from './cookingOil';
import { getModelItemId } from './mealAnswer';
import { buildNameKey, ImplausibleReplyError, type MealItem } from './mealItem';
import { mergeDuplicates } from './mergeDuplicates';
import type { ModelEdits, ModelFixReply, ModelItem, ModelReply } from './modelReply';
import { isTraceAmount, resolveItem } from './resolveItem';

/** Differences within these come from the model's rounding, not from an edit. */
const ROUNDING_TOLERANCE = { grams: 0.5, kcal: 2, ratio: 0.02 };

/** Expresses a whole meal as edits of `fix.items`, which it matches by name. */
function convertMealToEdits({ items, mealName }: ModelReply, fix: ScanFix): ModelEdits {
  const edits: ModelEdits = { change: [], add: items, remove: [], setShare: [], mealName };
  fix.items.forEach(({ name }, index) => {
    const id = getModelItemId(index);
    const item = edits.add.find((added) => buildNameKey(added.name) === buildNameKey(name));
    if (item) edits.change.push({ id, item });
    else edits.remove.push(id);
    edits.add = edits.add.filter((added) => added !== item);
  });
  return edits;
}

/** Skipping an edit with an unknown id would apply only part of the fix, without notice. */
function assertKnownIds({ change, remove, setShare }: ModelEdits, fix: ScanFix) {
  const knownIds = fix.items.map((_, index) => getModelItemId(index));
  const editedIds = [...remove, ...[...change, ...setShare].map(({ id }) => id)];
  const unknownId = editedIds.find((id) => !knownIds.includes(id));
  if (unknownId !== undefined) {
    throw new ImplausibleReplyError(
      `Expected an id in 1–${knownIds.length}, received ${unknownId}`,
    );
  }
}

/** Version 1.0 of the app sends its cooking oil without the flag. */
const isCookingOil = ({ name, cookingOil }: FixItem) =>
  cookingOil ?? Object.values(COOKING_OIL_NAMES).includes(name);

function resolveCurrentFood(current: FixItem, language: Language): ScanFood {
  const { name, per100g } = current;
  const [knownFood] = findCandidates({ name }, language);
  if (per100g) return { name, per100g, kind: knownFood?.kind ?? 'dish', values: 'estimate' };
  if (isCookingOil(current))
    return { name, per100g: OIL_PER_100G, kind: 'fat', values: 'catalogue' };
  if (knownFood) return createCatalogueScanFood(name, knownFood);
  throw new ImplausibleReplyError('Expected a change edit for an item sent without per100g');
}

function keepItem(current: FixItem, language: Language): MealItem {
  const { name, per100g, edited, ...details } = current;
  return { ...details, food: resolveCurrentFood(current, language), confidence: 1, changed: [] };
}

/** True if `item` has the nutrient density `per100g`, apart from rounding. */
function hasDensity(item: ModelItem, per100g: Nutrients) {
  const { grams, kcal, ratio } = ROUNDING_TOLERANCE;
  const isNear = (value: number, expected: number, tolerance: number) =>
    Math.abs(value - expected) <= Math.max(tolerance, ratio * expected);
  const expected = scaleNutrients(per100g, item.grams / 100);
  const hasSameKcal = item.nutrientsStated
    ? Math.round(item.kcal) === Math.round(expected.kcal)
    : isNear(item.kcal, expected.kcal, kcal);
  return hasSameKcal && macros.every((macro) => isNear(item[macro], expected[macro], grams));
}

const hasSameIdentity = (item: ModelItem, current: FixItem) =>
  foldText(item.name) === foldText(current.name) &&
  Boolean(item.inedibleG) === Boolean(current.inedibleG);

function changeItem(current: FixItem, item: ModelItem, language: Language): MealItem {
  const { id, per100g } = current;
  const resolved = resolveItem(item, language);
  const gramsTolerance = item.amountStated ? 0 : ROUNDING_TOLERANCE.grams;
  const hasNewAmount = Math.abs(item.grams - current.grams) > gramsTolerance;
  // Values that the model only copied may be the user's own, so the catalogue must not replace them.
  const keepsDensity = per100g && hasDensity(item, per100g);
  const changed: ItemChange[] = [];
  if (!keepsDensity || !hasSameIdentity(item, current)) changed.push('food');
  if (hasNewAmount) changed.push('amount');
  return {
    ...resolved,
    id,
    food: keepsDensity ? { ...resolved.food, per100g, values: 'estimate' } : resolved.food,
    grams: hasNewAmount ? item.grams : current.grams,
    changed,
  };
}

function editItem(current: FixItem, modelId: number, edits: ModelEdits, language: Language) {
  const replacement = edits.change.findLast(({ id }) => id === modelId)?.item;
  if (edits.remove.includes(modelId) || (replacement && isTraceAmount(replacement))) return [];
  const item = replacement
    ? changeItem(current, replacement, language)
    : keepItem(current, language);

  const currentShare = current.share ?? 1;
  // A replacement's share of 1 is the field's default value, so only `setShare` can restore it.
  const share =
    edits.setShare.findLast(({ id }) => id === modelId)?.share ??
    (item.share !== undefined && item.share < 1 ? item.share : currentShare);
  const changed: ItemChange[] = [...(item.changed ?? [])];
  if (share !== currentShare) changed.push('share');
  return [{ ...item, share, changed, cookingOil: isCookingOil(current) }];
}

/**
 * Applies the model's edits to the items of `fix`, and returns the whole meal. An item that no edit
 * names keeps the values that were sent. Throws `ImplausibleReplyError` for an invalid edit.
 */
export function buildFixReply(reply: ModelFixReply, fix: ScanFix, language: Language): ScanReply {
  const edits = 'items' in reply ? convertMealToEdits(reply, fix) : reply;
  assertKnownIds(edits, fix);
  const currentItems = fix.items.flatMap((item, index) =>
    editItem(item, getModelItemId(index), edits, language),
  );
  const addedItems = edits.add
    .filter((item) => !isTraceAmount(item))
    .map((item) => resolveItem(item, language));
  return formatMeal([...currentItems, ...mergeDuplicates(addedItems)], edits);
}
