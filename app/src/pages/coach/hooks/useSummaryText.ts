import type { ChatSummary, LocalTime, LoggedFood } from '@mesura/core/coach/chatSummary';
import type { DaySummary } from '@mesura/core/coach/summary';
import { compareWeeks, type WeeklyStats } from '@mesura/core/coach/weeklyStats';
import type { ProContext } from '@mesura/core/contract/coach';
import type { DietaryRestrictions } from '@mesura/core/diet/restrictions';
import { macros, type LoggedNutrients } from '@mesura/core/nutrition';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { joinUnits } from '@/locales/format/joinUnits';

type ProFieldName = 'lastWeek' | 'previousWeek' | Exclude<keyof ProContext, 'recentDays' | 'notes'>;
/** `undefined` is a field that is not sent. `null` and '' are a field that is sent empty. */
type FieldText = string | null | undefined;
export type FieldTexts = Partial<Record<keyof ChatSummary | ProFieldName, FieldText>>;

const joinParts = (parts: (string | false | null)[]) =>
  joinUnits(parts.filter(Boolean).join(' · '));

export function useSummaryText() {
  const { t } = useTranslation(['coach', 'common', 'fasting', 'onboarding', 'water']);
  const format = useFormat();

  const formatNutrients = (nutrients: LoggedNutrients) =>
    joinParts([
      format.kcal(nutrients.kcal),
      ...macros.map(
        (macro) =>
          nutrients[macro] !== null &&
          `${t(`common:macroLetters.${macro}`)}\u00a0${format.grams(nutrients[macro])}`,
      ),
    ]);
  const formatFasted = (hours: number) => t('summary.fasted', { hours: format.number(hours, 1) });
  const formatWeight = (weight: number | null) =>
    weight !== null && `${format.fixed(weight, 1)} ${format.weightUnit}`;
  const formatWeeklyChange = ({ changePerWeek, unit }: ChatSummary['weight']) =>
    changePerWeek !== null &&
    t('summary.perWeek', { change: `${format.signed(changePerWeek, 1)} ${unit}` });
  const formatLocalTime = ({ date, time }: LocalTime) =>
    `${format.day(date, 'long')}, ${format.clockTime(time)}`;
  function formatFood(food: LoggedFood) {
    const portion = joinParts([
      `${t(`common:slots.${food.slot}`)}: ${food.name}`,
      food.grams !== null && format.foodWeight(food.grams),
    ]);
    return `${portion}\n${formatNutrients(food)}`;
  }
  const formatWeek = (week: WeeklyStats) =>
    joinParts([
      t('summary.fullDays', { count: week.loggedDayCount }),
      week.averageKcal !== null && format.kcal(week.averageKcal),
      week.averageProteinG !== null &&
        `${t('common:macroLetters.proteinG')} ${format.grams(week.averageProteinG)}`,
      week.averageTargetKcal !== null &&
        t('summary.dayTarget', { kcal: format.kcal(week.averageTargetKcal) }),
      t('summary.fasts', { count: week.fastCount }),
    ]);
  const formatWater = ({ water }: ChatSummary) =>
    water &&
    t('water:totalOfGoal', {
      total: format.number(water.drunkToday, 1),
      goal: `${format.number(water.dailyGoal, 1)} ${water.unit}`,
    });
  const listRestrictionNames = ({ diet, allergens, avoidedFoods }: DietaryRestrictions) => [
    ...(diet === 'unrestricted' ? [] : [t(`diet.diets.${diet}`)]),
    ...allergens.map((allergen) => t(`diet.allergens.${allergen}`)),
    ...avoidedFoods,
  ];

  /** The return type makes a field added to the summary fail to compile until it is displayed. */
  function formatFields(summary: ChatSummary): Record<keyof ChatSummary, FieldText> {
    const { profile, lastMeal, fasting, activeFast, usualFast, weight, omitted } = summary;
    return {
      localTime: formatLocalTime(summary.localTime),
      profile: joinParts([
        t('summary.age', { age: profile.age }),
        t(`onboarding:sex.${profile.sex}`),
        format.height(profile.heightCm),
        t(`onboarding:activity.level${profile.activityLevel}.name`),
      ]),
      goal: t(`common:goals.${summary.goal}`),
      goalWeight: formatWeight(summary.goalWeight) || null,
      weight: joinParts([formatWeight(weight.trend), formatWeeklyChange(weight)]),
      target: formatNutrients(summary.target),
      eaten: formatNutrients(summary.eaten),
      remaining: formatNutrients(summary.remaining),
      loggedMeals: joinParts(summary.loggedMeals.map((slot) => t(`common:slots.${slot}`))),
      foods: summary.foods.map(formatFood).join('\n\n'),
      lastMeal: lastMeal && formatLocalTime(lastMeal),
      fasting: joinParts([
        fasting.elapsedHours === null
          ? t('summary.notFasting')
          : formatFasted(fasting.elapsedHours),
        t('summary.fastGoal', { hours: fasting.targetHours }),
        t('fasting:streak', { count: fasting.streakDays }),
      ]),
      activeFast: activeFast
        ? `${formatLocalTime(activeFast.start)} – ${formatLocalTime(activeFast.goal)}`
        : undefined,
      usualFast:
        usualFast && `${format.clockTime(usualFast.start)} – ${format.clockTime(usualFast.end)}`,
      water: formatWater(summary),
      restrictions: joinParts(listRestrictionNames(summary.restrictions)),
      pantry: summary.pantry.join(', '),
      omitted: omitted && t('summary.omittedCounts', omitted),
    };
  }

  function formatProFields(context: ProContext): Record<ProFieldName, FieldText> {
    const { recentDays, expenditureKcal, frequentFoods } = context;
    const { lastWeek, previousWeek } = compareWeeks(recentDays);
    return {
      lastWeek: formatWeek(lastWeek),
      previousWeek: formatWeek(previousWeek),
      expenditureKcal: expenditureKcal === null ? null : format.kcal(expenditureKcal),
      frequentFoods: frequentFoods.map(({ name, count }) => `${name}\u00a0×${count}`).join(', '),
    };
  }

  return {
    formatFields,
    formatProFields,
    listRestrictionNames,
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
