import type { CoachSummary, DaySummary } from '@mesura/core/coach/summary';
import { macros, type Nutrients } from '@mesura/core/nutrition';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { joinUnits } from '@/locales/format/joinUnits';

const joinParts = (parts: (string | false | null)[]) =>
  joinUnits(parts.filter(Boolean).join(' · '));

export function useSummaryText() {
  const { t } = useTranslation(['coach', 'common', 'fasting']);
  const format = useFormat();

  const formatNutrients = (nutrients: Nutrients) =>
    joinParts([
      format.kcal(nutrients.kcal),
      ...macros.map(
        (macro) => `${t(`common:macroLetters.${macro}`)} ${format.grams(nutrients[macro])}`,
      ),
    ]);
  const formatFasted = (hours: number) => t('summary.fasted', { hours: format.number(hours, 1) });
  const formatWeight = (weight: number | null) =>
    weight !== null && `${format.fixed(weight, 1)} ${format.weightUnit}`;
  const formatWeeklyChange = ({ changePerWeek, unit }: CoachSummary['weight']) =>
    changePerWeek !== null &&
    t('summary.perWeek', { change: `${format.signed(changePerWeek, 1)} ${unit}` });

  /** The return type makes a field added to the summary fail to compile until it is displayed. */
  function formatFields(summary: CoachSummary): Record<keyof CoachSummary, string> {
    const { localTime, fasting, weight, restrictions } = summary;
    return {
      localTime: `${format.day(localTime.date, 'long')}, ${format.clockTime(localTime.time)}`,
      goal: t(`common:goals.${summary.goal}`),
      target: formatNutrients(summary.target),
      eaten: formatNutrients(summary.eaten),
      remaining: formatNutrients(summary.remaining),
      loggedMeals:
        joinParts(summary.loggedMeals.map((slot) => t(`common:slots.${slot}`))) ||
        t('summary.none'),
      fasting: joinParts([
        fasting.elapsedHours === null
          ? t('summary.notFasting')
          : formatFasted(fasting.elapsedHours),
        t('summary.fastGoal', { hours: fasting.targetHours }),
        t('fasting:streak', { count: fasting.streakDays }),
      ]),
      weight:
        joinParts([formatWeight(weight.trend), formatWeeklyChange(weight)]) || t('summary.none'),
      restrictions: joinParts([
        t(`diet.diets.${restrictions.diet}`),
        ...restrictions.allergens.map((allergen) => t(`diet.allergens.${allergen}`)),
        ...restrictions.avoidedFoods,
      ]),
    };
  }

  return {
    formatFields,
    formatHeadline: ({ eaten, goal, fasting, weight }: CoachSummary) =>
      joinParts([
        format.kcal(eaten.kcal),
        t(`common:goals.${goal}`),
        fasting.elapsedHours !== null && formatFasted(fasting.elapsedHours),
        formatWeeklyChange(weight),
      ]),
    formatDay({ eaten, targetKcal, fastedHours, weight }: DaySummary) {
      const details = joinParts([
        t('summary.dayTarget', { kcal: format.kcal(targetKcal) }),
        fastedHours !== null && formatFasted(fastedHours),
        formatWeight(weight),
      ]);
      return eaten ? `${formatNutrients(eaten)}\n${details}` : details;
    },
  };
}
