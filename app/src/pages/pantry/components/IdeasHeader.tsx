import type { CoachSummary } from '@mesura/core/coach/summary';
import { findNextSlot } from '@mesura/core/ideas/nextSlot';
import type { Slot } from '@mesura/core/nutrition';
import { isOverTarget } from '@mesura/core/progress/intake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { MacroLine } from '@/features/foods/components/MacroLine';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

export function IdeasHeader({ summary, slot }: { summary: CoachSummary; slot?: Slot }) {
  const { t } = useTranslation(['pantry', 'common']);
  const format = useFormat();
  const nextSlot = findNextSlot(useRuntime().diary.slotNow(), summary.loggedMeals);
  const { kcal, proteinG, carbsG, fatG } = summary.remaining;
  const isOver = isOverTarget(summary.eaten, summary.target);

  return (
    <View style={styles.header}>
      <View style={layout.wrap}>
        <Text role="heading" variant="heading">
          {t(`ideas.titles.${slot ?? nextSlot}`)}
        </Text>
        <Tag tone="gold" label={t('common:pro')} />
      </View>
      <View style={[layout.wrap, styles.remaining]}>
        <Text variant="secondary" color="secondary">
          {t(isOver ? 'ideas.kcalOver' : 'ideas.kcalLeft', { kcal: format.kcal(Math.abs(kcal)) })}
        </Text>
        {kcal > 0 && (
          <MacroLine
            nutrients={{
              proteinG: Math.max(0, proteinG),
              carbsG: Math.max(0, carbsG),
              fatG: Math.max(0, fatG),
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, marginTop: space.sm, marginHorizontal: 2 },
  remaining: { justifyContent: 'space-between' },
});
