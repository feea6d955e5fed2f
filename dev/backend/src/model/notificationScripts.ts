import { NOTIFICATIONS_SCHEMA_NAME } from '@mesura/backend/notifications/prompt';
import type { CoachSummary } from '@mesura/core/coach/summary';
import type { Delivery } from '@mesura/core/contract/notifications';
import type { Language } from '@mesura/core/language';
import { isRepeat, maskFigures } from '@mesura/core/reminders/aiText';
import { readPromptLanguage, type Script } from './script';

interface PromptData {
  summary: CoachSummary;
  deliveries: Delivery[];
  recentTexts: string[];
}

/** Each topic has a title and a sentence, in which `#` is replaced by the topic's figure. */
const TOPICS = {
  kcalLeft: {
    en: ['Your day so far', 'You have # kcal left today.'],
    es: ['Así va tu día', 'Hoy te quedan # kcal.'],
  },
  proteinLeft: {
    en: ['Protein check', 'You are # g short of your protein target.'],
    es: ['Ojo a la proteína', 'Te faltan # g para tu meta de proteína.'],
  },
  kcalEaten: {
    en: ['Nice logging', 'Your diary adds up to # kcal so far.'],
    es: ['Buen registro', 'Tu diario suma # kcal hasta ahora.'],
  },
  kcalTarget: {
    en: ['Your plan for today', 'Your target for the day is # kcal.'],
    es: ['Tu plan de hoy', 'Tu objetivo del día es de # kcal.'],
  },
  proteinTarget: {
    en: ['Protein first', 'Spread # g of protein over your meals.'],
    es: ['Primero, la proteína', 'Reparte # g de proteína entre tus comidas.'],
  },
  carbsTarget: {
    en: ['Steady energy', 'There is room for # g of carbs in your plan.'],
    es: ['Energía constante', 'En tu plan caben # g de carbohidratos.'],
  },
  fast: {
    en: ['Keep going', 'You are on the way to your #-hour fast.'],
    es: ['Sigue así', 'Vas camino de tu ayuno de # horas.'],
  },
} as const;
type Topic = keyof typeof TOPICS;

const TIPS = [
  { en: 'Keep a glass of water within reach.', es: 'Ten siempre un vaso de agua a mano.' },
  { en: 'A short walk will do you good.', es: 'Un paseo corto te sentará bien.' },
  {
    en: 'Plan what comes next before hunger does.',
    es: 'Planea lo siguiente antes de tener hambre.',
  },
  { en: 'Sleeping well makes everything easier.', es: 'Dormir bien lo hace todo más fácil.' },
  {
    en: 'Consistency counts more than perfection.',
    es: 'La constancia vale más que la perfección.',
  },
  {
    en: 'Take a minute to stand up and stretch.',
    es: 'Tómate un minuto para levantarte y estirar.',
  },
];

function listTopicFigures(
  { target, eaten, remaining, fasting }: CoachSummary,
  { day, isFasting }: Delivery,
): [Topic, number][] {
  if (isFasting) return [['fast', fasting.targetHours]];
  const targets: [Topic, number][] = [
    ['kcalTarget', target.kcal],
    ['proteinTarget', target.proteinG],
    ['carbsTarget', target.carbsG],
  ];
  if (day === 'tomorrow') return targets;
  return [
    ['kcalLeft', remaining.kcal],
    ['proteinLeft', remaining.proteinG],
    ['kcalEaten', eaten.kcal],
    ...targets,
  ];
}

/** Combines a topic with a tip, preferring the sentences that `usedTexts` contain least often. */
function composeText(topicFigures: [Topic, number][], language: Language, usedTexts: string[]) {
  const countUses = (sentence: string) =>
    usedTexts.filter((text) => text.includes(sentence)).length;
  const candidates = topicFigures
    .filter(([, figure]) => figure > 0)
    .flatMap(([topic, figure]) => {
      const [title, sentence] = TOPICS[topic][language];
      return TIPS.map((tip) => ({
        title,
        body: `${sentence.replace('#', figure.toLocaleString(language, { useGrouping: true }))} ${tip[language]}`,
        useCount: countUses(sentence) + countUses(tip[language]),
      }));
    });
  return candidates
    .sort((a, b) => a.useCount - b.useCount)
    .find(({ body }) => !isRepeat(body, usedTexts));
}

const writeNotifications: Script = (request) => {
  const [prompt] = request.turns;
  if (request.schemaName !== NOTIFICATIONS_SCHEMA_NAME || !prompt) return undefined;
  const language = readPromptLanguage(request);
  const { summary, deliveries, recentTexts } = JSON.parse(prompt.text) as PromptData;
  const usedTexts = [...recentTexts];
  const notifications = [];
  for (const [index, delivery] of deliveries.entries()) {
    const text = composeText(listTopicFigures(summary, delivery), language, usedTexts);
    if (!text) continue;
    usedTexts.push(maskFigures(text.body));
    notifications.push({ index, title: text.title, body: text.body });
  }
  return JSON.stringify({ notifications });
};

export const notificationScripts: Script[] = [writeNotifications];
