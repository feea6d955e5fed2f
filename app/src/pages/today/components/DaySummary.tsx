import { macros, totalOf, type Macro, type Nutrients } from '@mesura/core/nutrition';
import { isOverTarget } from '@mesura/core/progress/intake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Bar } from '@/components/Bar';
import { Card } from '@/components/Card';
import { Ring } from '@/components/Ring';
import { Text } from '@/components/Text';
import { KcalText } from '@/features/foods/components/KcalText';
import { targetsOn } from '@/features/profile';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime, useToday } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { macroTones, OVER_TARGET_TONE } from '@/styles/theme';
import { space } from '@/styles/tokens';

/** Below this window width the ring shrinks, so that each macro label fits on one line. */
const COMPACT_WINDOW_WIDTH = 360;

interface MacroProgressProps {
  macro: Macro;
  eaten: Nutrients;
  targets: Nutrients;
}

function MacroProgress({ macro, eaten, targets }: MacroProgressProps) {
  const { t } = useTranslation(['common', 'today']);
  const format = useFormat();
  const name = t(`macros.${macro}`);
  const amounts = { eaten: format.number(eaten[macro]), target: format.grams(targets[macro], 0) };
  const tone = isOverTarget(eaten, targets, macro) ? OVER_TARGET_TONE : macroTones[macro];

  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${t('today:summary.eatenOfTarget', amounts)}`}
      style={styles.macro}
    >
      <View style={styles.labelRow}>
        <Text variant="secondary" weight="medium">
          {name}
        </Text>
        <Text variant="secondary" color="secondary">
          <Text weight="semibold" color={tone}>
            {amounts.eaten}
          </Text>
          {` / ${amounts.target}`}
        </Text>
      </View>
      <Bar progress={eaten[macro] / targets[macro]} tone={tone} />
    </View>
  );
}

export function DaySummary() {
  const { t } = useTranslation(['common', 'today']);
  const format = useFormat();
  const { diary, profile } = useRuntime();
  const { day, rows } = useScreenStore(diary.store);
  const periods = useScreenStore(profile.store, (state) => state.periods);
  const isToday = day === useToday();
  const isCompact = useWindowDimensions().width < COMPACT_WINDOW_WIDTH;
  const isStacked = useIsLargeText();
  const targets = targetsOn(periods, day);
  if (!targets) return null;

  const eaten = totalOf(rows.map(({ total }) => total));
  const remainingKcal = targets.kcal - eaten.kcal;
  const isOver = isOverTarget(eaten, targets);
  const remainingLabel = t(isToday ? 'today:summary.leftToday' : 'today:summary.left');
  const amounts = { eaten: format.number(eaten.kcal), target: format.kcal(targets.kcal) };

  return (
    <Card
      padding={space.md}
      gap={isCompact ? space.sm : space.lg}
      style={isStacked ? layout.centre : styles.card}
    >
      <Ring
        label={t('calories')}
        valueText={t('today:summary.eatenOfTarget', amounts)}
        progress={eaten.kcal / targets.kcal}
        tone={isOver ? OVER_TARGET_TONE : 'green'}
        size={isCompact ? 92 : 130}
        stroke={isCompact ? 7 : 11}
      >
        <Text
          variant={isCompact ? 'title' : 'display'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {amounts.eaten}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={1} adjustsFontSizeToFit>
          {`/ ${isCompact ? format.number(targets.kcal) : amounts.target}`}
        </Text>
      </Ring>
      <View style={[styles.details, isStacked ? layout.fullRow : layout.fill]}>
        <View style={styles.labelRow}>
          <Text variant="secondary" color={isOver ? OVER_TARGET_TONE : 'secondary'}>
            {isOver ? t('today:summary.overTarget') : remainingLabel}
          </Text>
          <KcalText
            kcal={Math.abs(remainingKcal)}
            variant="body"
            color={isOver ? OVER_TARGET_TONE : 'text'}
          />
        </View>
        {macros.map((macro) => (
          <MacroProgress key={macro} macro={macro} eaten={eaten} targets={targets} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  details: { gap: space.sm },
  macro: { gap: 2 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
