import type { Day } from '@mesura/core/days';
import { remainingOf, totalOf, type Nutrients } from '@mesura/core/nutrition';
import { isOverTarget } from '@mesura/core/progress/intake';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Ring } from '@/components/Ring';
import { Text } from '@/components/Text';
import { useDayTotals } from '@/features/diary/hooks';
import { KcalText } from '@/features/foods/components/KcalText';
import { MacroLine } from '@/features/foods/components/MacroLine';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime, useToday } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { OVER_TARGET_TONE } from '@/styles/theme';
import { space } from '@/styles/tokens';

/** What remains of the targets for `date` once the meal is saved. */
export function RemainingCard({ date, mealTotals }: { date: Day; mealTotals: Nutrients }) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const { profile } = useRuntime();
  const dayKey = date === useToday() ? 'today' : 'otherDay';
  const loggedTotals = useDayTotals(date, date).data;
  const targets = profile.targetsOn(date);
  if (!loggedTotals || !targets) return null;

  const dayTotals = totalOf([...loggedTotals, mealTotals]);
  const progress = dayTotals.kcal / targets.kcal;
  const isOver = isOverTarget(dayTotals, targets);
  // Under the "over" caption, the macros are an excess too, like the calories.
  const difference = isOver ? remainingOf(dayTotals, targets) : remainingOf(targets, dayTotals);

  return (
    <Card padding={space.md} style={[layout.row, { gap: space.md }]}>
      <Ring
        progress={progress}
        label={t('remaining.ringLabel')}
        valueText={format.percent(progress)}
        size={56}
        stroke={6}
        tone={isOver ? OVER_TARGET_TONE : 'green'}
      >
        <Text variant="tag" weight="bold" maxFontSizeMultiplier={1}>
          {format.percent(progress)}
        </Text>
      </Ring>
      <View style={layout.fill}>
        <Text variant="caption" color="secondary">
          {t(`remaining.${dayKey}.${isOver ? 'over' : 'left'}`)}
        </Text>
        <KcalText
          kcal={difference.kcal}
          variant="heading"
          color={isOver ? OVER_TARGET_TONE : 'text'}
        />
        <MacroLine
          nutrients={{
            proteinG: Math.max(0, difference.proteinG),
            carbsG: Math.max(0, difference.carbsG),
            fatG: Math.max(0, difference.fatG),
          }}
        />
      </View>
    </Card>
  );
}
