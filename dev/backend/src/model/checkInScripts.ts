import { FOCUS_SCHEMA_NAME, type WeekSummary } from '@mesura/backend/checkIn/prompt';
import { createRestrictionCheck } from '@mesura/core/diet/restrictionCheck';
import { readPromptLanguage, type Script } from './script';

const MEAL_NAMES = {
  breakfast: { en: 'Breakfast', es: 'El desayuno' },
  lunch: { en: 'Lunch', es: 'La comida' },
  dinner: { en: 'Dinner', es: 'La cena' },
  snack: { en: 'Snacking', es: 'El picoteo' },
};
const PROTEIN_FOODS = [
  { en: 'Greek yogurt', es: 'yogur griego' },
  { en: 'tofu', es: 'tofu' },
  { en: 'lentils', es: 'lentejas' },
];
const GENERIC_FOOD = { en: 'a protein you enjoy', es: 'una proteína que te guste' };

const writeFocus: Script = (request) => {
  const [prompt] = request.turns;
  if (request.schemaName !== FOCUS_SCHEMA_NAME || !prompt) return undefined;
  const language = readPromptLanguage(request);
  const { meals, restrictions } = (JSON.parse(prompt.text) as { summary: WeekSummary }).summary;
  const { slot, proteinG } = meals[0] ?? { slot: 'breakfast', proteinG: 0 };
  const isExcluded = createRestrictionCheck(restrictions);
  const food =
    PROTEIN_FOODS.find((names) => !isExcluded(names[language], language)) ?? GENERIC_FOOD;
  const texts = {
    en: `${MEAL_NAMES[slot].en} averaged ${proteinG} g of protein. Add ${food.en} to it and you stay full for longer.`,
    es: `${MEAL_NAMES[slot].es} aportó ${proteinG} g de proteína de media. Añade ${food.es} y te saciará más tiempo.`,
  };
  return JSON.stringify({ text: texts[language] });
};

export const checkInScripts: Script[] = [writeFocus];
