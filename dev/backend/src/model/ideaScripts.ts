import { findFoodsByName } from '@mesura/core/catalogue/nameLookup';
import type { MealIdeasInput } from '@mesura/core/contract/ideas';
import { IDEAS_SCHEMA_NAME, type RequestedIdeas } from '@mesura/core/ideas/modelIdeas';
import type { Language } from '@mesura/core/language';
import { clamp } from '@mesura/core/numbers';
import { portionOf } from '@mesura/core/nutrition';
import { readPromptLanguage, type Script } from './script';

const INGREDIENTS_PER_IDEA = 3;
const KCAL_PER_INGREDIENT = 220;
const INGREDIENT_GRAMS_RANGE = { min: 10, max: 160 };
const UNKNOWN_FOOD_PER_100G = { kcal: 120, proteinG: 6, carbsG: 15, fatG: 4 };

const RECIPE_TEMPLATES = [
  {
    kind: 'dish',
    en: ['{foods} bowl', 'Cook the {foods} separately.', 'Season and serve together in a bowl.'],
    es: ['Bol de {foods}', 'Cocina por separado: {foods}.', 'Sazona y sirve todo en un bol.'],
  },
  {
    kind: 'soup',
    en: ['Stew of {foods}', 'Cover the {foods} with water.', 'Simmer for 20 minutes and season.'],
    es: [
      'Guiso de {foods}',
      'Cubre con agua: {foods}.',
      'Cuece 20 minutos a fuego lento y sazona.',
    ],
  },
  {
    kind: 'salad',
    en: ['Warm salad of {foods}', 'Prepare the {foods}.', 'Toss with salt and herbs while warm.'],
    es: ['Ensalada tibia de {foods}', 'Prepara: {foods}.', 'Mezcla en caliente con sal y hierbas.'],
  },
] as const;

function createIngredient(pantryName: string, language: Language) {
  const [food] = findFoodsByName(pantryName, language);
  const per100g = food?.per100g ?? UNKNOWN_FOOD_PER_100G;
  const grams = clamp(
    Math.round((KCAL_PER_INGREDIENT / per100g.kcal) * 10) * 10,
    INGREDIENT_GRAMS_RANGE,
  );
  return {
    name: pantryName,
    generic: food?.name.en ?? pantryName,
    // The script declares nothing, so the keyword check decides.
    allergens: [],
    dietClass: 'plant' as const,
    grams,
    ...portionOf(per100g, grams),
  };
}

const suggestIdeas: Script = (request) => {
  if (request.schemaName !== IDEAS_SCHEMA_NAME) return undefined;
  const language = readPromptLanguage(request);
  const { pantry } = JSON.parse(request.turns[0]?.text ?? '') as MealIdeasInput;
  const pantryNames = pantry.map((item) => (typeof item === 'string' ? item : item.name));

  const ideas = RECIPE_TEMPLATES.map((template, index): RequestedIdeas['ideas'][number] => {
    const offset = (index * 2) % pantryNames.length;
    const names = [...pantryNames.slice(offset), ...pantryNames.slice(0, offset)].slice(
      0,
      INGREDIENTS_PER_IDEA,
    );
    const foodList = new Intl.ListFormat(language === 'en' ? 'en-GB' : 'es')
      .format(names)
      .toLowerCase();
    const [name = '', ...method] = template[language].map((text) =>
      text.replace('{foods}', () => foodList),
    );
    const ingredients = names.map((pantryName) => createIngredient(pantryName, language));
    return { name, kind: template.kind, ingredients, method };
  });
  return JSON.stringify({ ideas });
};

export const ideaScripts: Script[] = [suggestIdeas];
