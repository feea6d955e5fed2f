import type { CoachSummary } from '@mesura/core/coach/summary';
import { clamp } from '@mesura/core/numbers';
import { foldText } from '@mesura/core/text';

/** Returns the advice for one of the app's suggested prompts. It names no food that a diet excludes. */
export function findTopicAdvice(message: string, { remaining, target }: CoachSummary) {
  const dinnerKcal = clamp(remaining.kcal, { min: 300, max: 700 });
  const dinnerProteinG = clamp(remaining.proteinG, { min: 20, max: 50 });
  const formatShare = (share: number) => `**${Math.round(target.kcal * share)} kcal**`;
  const topics = [
    {
      pattern: /\bdinner|\bcena/,
      en: `Aim for about **${dinnerKcal} kcal** with **${dinnerProteinG} g** of protein, and start with the vegetables.`,
      es: `Busca unas **${dinnerKcal} kcal** con **${dinnerProteinG} g** de proteína, y empieza por las verduras.`,
    },
    {
      pattern: /\bplan|\bmenu/,
      en: `Split your ${target.kcal} kcal like this:\n- Breakfast: ${formatShare(0.25)}\n- Lunch: ${formatShare(0.4)}\n- Dinner: ${formatShare(0.35)}`,
      es: `Reparte así tus ${target.kcal} kcal:\n- Desayuno: ${formatShare(0.25)}\n- Almuerzo: ${formatShare(0.4)}\n- Cena: ${formatShare(0.35)}`,
    },
    {
      pattern: /\bstay full|\bhung(er|ry)|\bhambre/,
      en: `Protein and fibre keep you full the longest. Spread your **${target.proteinG} g** of protein over the day.`,
      es: `La proteína y la fibra son lo que más sacia. Reparte tus **${target.proteinG} g** de proteína a lo largo del día.`,
    },
    {
      pattern: /\bworkout|\bpara entrenar/,
      en: 'Have about **40 g** of carbs an hour or two before, and **30 g** of protein afterwards.',
      es: 'Toma unos **40 g** de carbohidratos una o dos horas antes, y **30 g** de proteína después.',
    },
    {
      pattern: /\bhabit/,
      en: 'This week, log each meal **before** you eat it.',
      es: 'Esta semana, registra cada comida **antes** de empezar a comer.',
    },
  ];
  return topics.find(({ pattern }) => pattern.test(foldText(message)));
}
