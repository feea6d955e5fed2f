import { z } from 'zod';
import { measures } from '../catalogue/measures';
import { foodKinds } from '../foodKinds';
import { GRAMS_RANGE } from '../nutrition';
import { parseNumber, type NumberUnit } from '../parseNumber';
import { capitalise, foldText } from '../text';
import { ITEM_NAME_MAX_LENGTH, MAX_SCAN_PHOTOS } from './limits';

/** Above `MAX_MEAL_ITEMS`, because a model may list each piece of one food separately. */
const MAX_REPLY_ITEMS = 100;
/** The model gives a point in thousandths of the photo's width and height. */
const POINT_SCALE = 1000;

const CONFIDENCE_BY_WORD = new Map([
  ['very high', 0.95],
  ['high', 0.9],
  ['medium', 0.7],
  ['moderate', 0.7],
  ['low', 0.4],
  ['very low', 0.2],
]);

const FIELD_BY_ALIAS = new Map(
  Object.entries({
    grams: ['weight', 'weightG', 'weight_g'],
    kcal: ['calories'],
    proteinG: ['protein', 'protein_g'],
    carbsG: ['carbs', 'carbs_g', 'carbohydrates'],
    fatG: ['fat', 'fat_g'],
  }).flatMap(([field, aliases]) => aliases.map((alias) => [alias, field] as const)),
);

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function normalizeName(name: string) {
  const singleLine = name.replace(/[\p{Cc}\p{Cf}\p{Cs}\s]+/gu, ' ').trim();
  return capitalise([...singleLine].slice(0, ITEM_NAME_MAX_LENGTH).join('').trim());
}

/** Moves the fields of `extra` to the item's top level, and resolves field aliases. */
function normalizeItem(item: unknown) {
  if (!isRecord(item)) return item;
  const renamedEntries = Object.entries(item).map(
    ([key, value]) => [FIELD_BY_ALIAS.get(key) ?? key, value] as const,
  );
  return {
    ...Object.fromEntries(renamedEntries),
    ...item,
    ...(isRecord(item.extra) && item.extra),
  };
}

/** Accepts a number, or a string such as "100" or "100 g". Null and "" are not zero. */
export const createNumberSchema = (unit?: NumberUnit) =>
  z.preprocess((value) => {
    if (typeof value !== 'string') return value;
    const parsed = parseNumber(value, { unit });
    return parsed.ok ? parsed.value : value;
  }, z.number());

/** An invalid value in a field outside the minimal reply shape is ignored. */
const ignoreIfInvalid = <Schema extends z.ZodType>(schema: Schema) =>
  schema.optional().catch(undefined);

export const foodName = z.string().transform(normalizeName).pipe(z.string().regex(/\p{L}/u));
const number = createNumberSchema();
const grams = createNumberSchema('g');
const positiveGrams = grams.pipe(z.number().positive().max(GRAMS_RANGE.max));

const percentage = z
  .preprocess((value) => (typeof value === 'string' ? value.replace('%', '') : value), number)
  // 1.5 or 2 is more likely a number of helpings than a percentage.
  .pipe(z.number().min(5).max(100))
  .transform((value) => value / 100);
const fraction = z.union([number.pipe(z.number().min(0).max(1)), percentage]);
const confidence = z.preprocess(
  (value) => (typeof value === 'string' && CONFIDENCE_BY_WORD.get(foldText(value))) || value,
  fraction,
);

const coordinate = number.pipe(z.number().min(0).max(POINT_SCALE));
const point = z
  .tuple([coordinate, coordinate, z.int().min(1).max(MAX_SCAN_PHOTOS).optional()])
  .transform(([x, y, photo = 1]) => ({ photo: photo - 1, x: x / POINT_SCALE, y: y / POINT_SCALE }));

const modelFood = z.object({
  name: foodName,
  generic: ignoreIfInvalid(foodName),
  kcal: createNumberSchema('kcal'),
  proteinG: grams,
  carbsG: grams,
  fatG: grams,
});

export const modelPortion = modelFood.extend({ grams, kind: ignoreIfInvalid(z.enum(foodKinds)) });

/** One item of a reply. It depends on no other part of the reply. */
export const modelItem = z.preprocess(
  normalizeItem,
  modelPortion.extend({
    confidence,
    point: ignoreIfInvalid(point),
    count: ignoreIfInvalid(number.pipe(z.number().positive())),
    unit: ignoreIfInvalid(z.enum(measures)),
    addedFatG: ignoreIfInvalid(positiveGrams),
    inedibleG: ignoreIfInvalid(positiveGrams),
    // Ignoring an invalid share would log food that was not eaten.
    share: fraction.nullish(),
    amountStated: ignoreIfInvalid(z.boolean()),
    nutrientsStated: ignoreIfInvalid(z.boolean()),
    alternatives: ignoreIfInvalid(z.array(modelFood)),
  }),
);
export type ModelItem = z.output<typeof modelItem>;

const createListSchema = <Schema extends z.ZodType>(element: Schema) =>
  z.array(element).max(MAX_REPLY_ITEMS);

/** The accepted form of `mealAnswer`: only names, amounts and confidence are required. */
export const modelReply = z.preprocess(
  (reply) => (Array.isArray(reply) ? { items: reply } : reply),
  z.object({
    items: createListSchema(modelItem),
    mealName: ignoreIfInvalid(foodName),
    scaleG: ignoreIfInvalid(positiveGrams.pipe(z.number().min(GRAMS_RANGE.min))),
  }),
);
export type ModelReply = z.output<typeof modelReply>;

const itemEdit = z.preprocess(
  (edit) => (isRecord(edit) ? { item: edit, ...edit } : edit),
  z.object({ id: number, item: modelItem }),
);

/** The accepted form of `editsAnswer`: any one of the four lists is enough. */
const modelEdits = z
  .object({
    change: createListSchema(itemEdit).nullish(),
    add: createListSchema(modelItem).nullish(),
    remove: createListSchema(number).nullish(),
    setShare: createListSchema(z.object({ id: number, share: fraction })).nullish(),
    mealName: ignoreIfInvalid(foodName),
  })
  .refine(({ change, add, remove, setShare }) => change ?? add ?? remove ?? setShare)
  .transform(({ change, add, remove, setShare, mealName }) => ({
    change: change ?? [],
    add: add ?? [],
    remove: remove ?? [],
    setShare: setShare ?? [],
    mealName,
  }));
export type ModelEdits = z.output<typeof modelEdits>;

/** A model that ignores the schema may answer a fix with the whole meal. */
export const modelFixReply = z.union([modelEdits, modelReply]);
export type ModelFixReply = z.output<typeof modelFixReply>;
