import { z } from 'zod';
import { foodKinds } from '../foodKinds';
import { parseNumber, type NumberUnit } from '../parseNumber';
import { capitalise } from '../text';
import { ITEM_NAME_MAX_LENGTH } from './limits';

/** Above `MAX_MEAL_ITEMS`, because a model may list each piece of one food separately. */
const MAX_REPLY_ITEMS = 100;

function normalizeName(name: string) {
  const singleLine = name.replace(/[\p{Cc}\p{Cf}\p{Cs}\s]+/gu, ' ').trim();
  return capitalise([...singleLine].slice(0, ITEM_NAME_MAX_LENGTH).join('').trim());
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
const grams = createNumberSchema('g');
const confidence = createNumberSchema()
  .pipe(z.number().min(0).max(100))
  .transform((value) => (value > 1 ? value / 100 : value));

const food = z.object({
  name: foodName,
  generic: ignoreIfInvalid(foodName),
  kcal: createNumberSchema('kcal'),
  proteinG: grams,
  carbsG: grams,
  fatG: grams,
});

const item = food.extend({
  grams,
  confidence,
  kind: ignoreIfInvalid(z.enum(foodKinds)),
  stated: ignoreIfInvalid(z.boolean()),
  alternatives: ignoreIfInvalid(z.array(food)),
  ref: ignoreIfInvalid(createNumberSchema()),
});

/** The replies that are accepted: `mealAnswer`, with only names, amounts and confidence required. */
export const modelReply = z.object({
  items: z.array(item).max(MAX_REPLY_ITEMS),
  mealName: ignoreIfInvalid(foodName),
  cookingOilG: ignoreIfInvalid(grams),
  share: ignoreIfInvalid(createNumberSchema().pipe(z.number().gt(0).lt(1))),
});
export type ModelReply = z.output<typeof modelReply>;
export type ModelItem = ModelReply['items'][number];
