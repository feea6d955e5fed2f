import { allergens } from '@mesura/core/diet/restrictions';

/** The prompt lines that describe `requestedIngredient`. */
export const INGREDIENT_INSTRUCTIONS = `Each of "ingredients" is {"name","generic","allergens","dietClass","grams","kcal","proteinG","carbsG","fatG"}:
- "name" is short, in the reply's language, and keeps any label such as gluten-free or vegan. "generic" is the plain English name with its state, such as "white rice, cooked".
- "allergens" lists all that this ingredient usually contains, from: ${allergens.join(', ')}.
- "dietClass" is the last that applies of: plant, animal_product (dairy, egg or honey), seafood, meat, pork. Stock, gelatin and lard count.
- "grams" is the weight as eaten, so cooked for rice, pasta, pulses and meat. Nutrients are for those grams. List oil as an ingredient.`;
