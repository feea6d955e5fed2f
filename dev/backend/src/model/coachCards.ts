import type { requestedCard } from '@mesura/backend/coach/card';
import type { Language } from '@mesura/core/language';
import { foldText } from '@mesura/core/text';
import type { z } from 'zod';

const DINNER_INGREDIENTS = [
  {
    en: 'Chicken breast',
    es: 'Pechuga de pollo',
    dietClass: 'meat',
    grams: 200,
    kcal: 330,
    proteinG: 62,
    carbsG: 0,
    fatG: 7,
  },
  {
    en: 'White rice',
    es: 'Arroz blanco',
    dietClass: 'plant',
    grams: 158,
    kcal: 205,
    proteinG: 4,
    carbsG: 45,
    fatG: 0,
  },
  {
    en: 'Spinach',
    es: 'Espinacas',
    dietClass: 'plant',
    grams: 60,
    kcal: 14,
    proteinG: 2,
    carbsG: 2,
    fatG: 0,
  },
] as const;

interface CardScript extends Record<Language, string> {
  pattern: RegExp;
  card: z.infer<typeof requestedCard>;
}

/** The replies ignore the user's restrictions, so that the server's checks can be tried. */
const listCardScripts = (language: Language): CardScript[] => [
  {
    pattern: /\bcook|\bcocin/,
    en: 'Keep dinner lean. **Chicken and spinach** cover most of the protein that you have left.',
    es: 'Haz una cena ligera. El **pollo y las espinacas** cubren casi toda la proteína que te falta.',
    card: {
      type: 'meal',
      name: { en: 'Chicken with rice', es: 'Pollo con arroz' }[language],
      slot: 'dinner',
      ingredients: DINNER_INGREDIENTS.map(({ en, es, ...values }) => ({
        name: { en, es }[language],
        generic: en,
        allergens: [],
        ...values,
      })),
    },
  },
  {
    pattern: /\bstart.*\bfast|\bempi?ez.*\bayuno/,
    en: 'Tap below when you have finished eating.',
    es: 'Toca abajo cuando termines de comer.',
    card: { type: 'fast', hours: 18 },
  },
  {
    pattern: /\bchange.*\btarget|\bcambi.*\bobjetivo/,
    en: 'You can change it in **Goals and targets**.',
    es: 'Puedes cambiarlo en **Meta y objetivos**.',
    card: { type: 'screen', screen: 'goals' },
  },
  {
    pattern: /\bsweet\b|\bdulce\b/,
    en: 'Try an apple with a spoonful of **peanut butter**.',
    es: 'Prueba una manzana con una cucharada de **crema de cacahuete**.',
    card: null,
  },
];

export function findCardReply(message: string, language: Language) {
  const script = listCardScripts(language).find(({ pattern }) => pattern.test(foldText(message)));
  return script && { text: script[language], card: script.card };
}
