import type { ChatSummary } from '@mesura/core/coach/chatSummary';
import { detectConcern } from '@mesura/core/coach/safety';
import type { CoachSummary } from '@mesura/core/coach/summary';
import type { WeeklyStats } from '@mesura/core/coach/weeklyStats';
import type { Language } from '@mesura/core/language';
import { foldText } from '@mesura/core/text';
import { findCardReply } from './coachCards';
import { findTopicAdvice } from './coachTopics';
import { readPromptLanguage, type Script, type ScriptedRequest } from './script';

type Translations = Record<Language, string>;

interface CoachQuestion {
  summary: CoachSummary;
  message?: string;
  lastWeek?: WeeklyStats;
}

const ACKNOWLEDGEMENT: Translations = {
  en: 'Thank you for telling me.',
  es: 'Gracias por contármelo.',
};

function describeToday({ eaten, target, remaining }: CoachSummary): Translations {
  const proteinG = Math.max(0, remaining.proteinG);
  if (remaining.kcal < 0) {
    return {
      en: `You're **${-remaining.kcal} kcal** over today's ${target.kcal}. One day changes little, so eat as usual tomorrow.`,
      es: `Hoy te has pasado **${-remaining.kcal} kcal** de tus ${target.kcal}. Un día cambia poco: mañana come como siempre.`,
    };
  }
  return {
    en: `You've eaten ${eaten.kcal} kcal and have **${remaining.kcal} kcal** left, with **${proteinG} g** of protein to go.`,
    es: `Llevas ${eaten.kcal} kcal y te quedan **${remaining.kcal} kcal**, con **${proteinG} g** de proteína por cubrir.`,
  };
}

function describeWater({ water }: Partial<ChatSummary>): Translations {
  if (!water) {
    return { en: 'I see no water logged.', es: 'No veo agua registrada.' };
  }
  const { drunkToday, dailyGoal, unit } = water;
  return {
    en: `You've had **${drunkToday} ${unit}** of water today, out of your ${dailyGoal} ${unit}.`,
    es: `Hoy llevas **${drunkToday} ${unit}** de agua, de tus ${dailyGoal} ${unit}.`,
  };
}

function suggestNextStep(message: string, { fasting, target }: CoachSummary): Translations {
  if (/\bfast|\bayun/.test(foldText(message))) {
    const elapsedHours = Math.floor(fasting.elapsedHours ?? 0);
    return {
      en: `You've fasted **${elapsedHours} of ${fasting.targetHours} hours**. Keep any training easy, drink water, and stop if you feel dizzy.`,
      es: `Llevas **${elapsedHours} de ${fasting.targetHours} horas** de ayuno. Entrena suave, bebe agua y para si te mareas.`,
    };
  }
  const proteinPerMealG = Math.round(target.proteinG / 3);
  return {
    en: `- Aim for **${proteinPerMealG} g** of protein at each main meal.\n- Fill half the plate with vegetables.`,
    es: `- Busca **${proteinPerMealG} g** de proteína en cada comida principal.\n- Llena medio plato de verduras.`,
  };
}

function reviewWeek(week: WeeklyStats): Translations {
  if (week.loggedDayCount === 0) {
    return {
      en: 'You logged **0 of 7 days** last week. Log a few meals and I can review them.',
      es: 'La semana pasada registraste **0 de 7 días**. Registra algunas comidas y podré repasarlas.',
    };
  }
  return {
    en: `You logged **${week.loggedDayCount} of 7 days** last week.\n- Intake: **${week.averageKcal} kcal** a day, against ${week.averageTargetKcal}\n- Protein: **${week.averageProteinG} g** a day\n- Fasts: **${week.fastCount}**\nNext week, put protein in your first meal.`,
    es: `La semana pasada registraste **${week.loggedDayCount} de 7 días**.\n- Ingesta: **${week.averageKcal} kcal** al día, frente a ${week.averageTargetKcal}\n- Proteína: **${week.averageProteinG} g** al día\n- Ayunos: **${week.fastCount}**\nLa próxima semana, incluye proteína en tu primera comida.`,
  };
}

function writeParagraphs(message: string, summary: CoachSummary): Translations[] {
  // An HTTP client may send a summary in its own shape.
  if (!(summary.eaten && summary.target && summary.remaining && summary.fasting)) {
    const summaryJson = JSON.stringify(summary);
    return [{ en: `Your day so far: ${summaryJson}`, es: `Tu día hasta ahora: ${summaryJson}` }];
  }
  if (/\b(water|agua)\b|\bhydrat|\bhidrat(ad|ar|acion)/.test(foldText(message))) {
    return [describeWater(summary)];
  }
  const advice = findTopicAdvice(message, summary);
  return advice ? [advice] : [describeToday(summary), suggestNextStep(message, summary)];
}

const parseQuestion = ({ turns }: ScriptedRequest) =>
  JSON.parse(turns.at(-1)?.text.split('\n').at(-1) ?? '') as CoachQuestion;

const formatParagraphs = (paragraphs: Translations[], language: Language) =>
  paragraphs
    .map((paragraph) => paragraph[language])
    .join('\n\n')
    .replace(/\b\d{4}\b/g, (digits) =>
      Number(digits).toLocaleString(language, { useGrouping: true }),
    );

const answerCoachQuestion: Script = (request) => {
  if (!request.system.startsWith('You are the coach')) return undefined;
  const { summary, message, lastWeek } = parseQuestion(request);
  const language = readPromptLanguage(request);
  if (lastWeek) return formatParagraphs([reviewWeek(lastWeek)], language);
  if (message === undefined) return undefined;

  const concern = detectConcern(message);
  const paragraphs = concern ? [ACKNOWLEDGEMENT] : writeParagraphs(message, summary);
  return JSON.stringify({
    concern: concern ?? 'none',
    text: formatParagraphs(paragraphs, language),
    card: null,
    ...(!concern && findCardReply(message, language)),
  });
};

export const coachScripts: Script[] = [answerCoachQuestion];
