import { macros } from '@mesura/core/nutrition';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Ring } from '@/components/Ring';
import { LimitedFontScale, Text } from '@/components/Text';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { macroTones } from '@/styles/theme';
import { space } from '@/styles/tokens';
import { RangeButton } from './RangeButton';
import type { ReviewEditor } from './reviewEditor';

/** The meal's calories, and a ring for each macro's part of the day's target. */
export function TotalsCard({
  editor: { summary, placement, isSavedMeal },
}: {
  editor: ReviewEditor;
}) {
  const { t } = useTranslation(['review', 'common']);
  const format = useFormat();
  const isNarrowWindow = useIsNarrowWindow();
  const targets = useRuntime().profile.targetsOn(placement.date);
  const { totals } = summary;
  const kcalText = (
    <Text variant={isNarrowWindow ? 'display' : 'ring'}>
      {format.number(totals.kcal)}
      <Text variant="secondary" color="secondary">
        {'\u00a0kcal'}
      </Text>
    </Text>
  );

  return (
    <Card padding={0} style={styles.card}>
      {isSavedMeal ? kcalText : <RangeButton summary={summary}>{kcalText}</RangeButton>}
      <View style={[styles.rings, isNarrowWindow && { gap: space.xs }]}>
        <LimitedFontScale>
          {macros.map((macro) => (
            <View key={macro} style={layout.centre}>
              <Ring
                progress={targets ? totals[macro] / targets[macro] : 0}
                label={t(`common:macros.${macro}`)}
                valueText={format.grams(totals[macro], 0)}
                size={46}
                stroke={5}
                tone={macroTones[macro]}
                trackColor="inset"
              >
                <Text variant="secondary" weight="semibold" maxFontSizeMultiplier={1}>
                  {format.number(totals[macro])}
                </Text>
              </Ring>
              <Text aria-hidden variant="caption" color="secondary">
                {t(`macroLabels.${macro}`)}
              </Text>
            </View>
          ))}
        </LimitedFontScale>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    ...layout.wrap,
    justifyContent: 'space-between',
    columnGap: 0,
    rowGap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  rings: { flexDirection: 'row', gap: 18 },
});
