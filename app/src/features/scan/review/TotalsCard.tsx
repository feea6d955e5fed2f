import { computeEnergyShare, macros } from '@mesura/core/nutrition';
import type { ReviewSummary } from '@mesura/core/review/summary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { KcalText } from '@/features/foods/components/KcalText';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { macroTones, useTheme } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { RangeButton } from './RangeButton';

export function TotalsCard({ summary }: { summary: ReviewSummary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { tones } = useTheme();
  const { totals } = summary;
  const macroShares = macros.map((macro) => ({
    macro,
    share: computeEnergyShare(totals, macro),
    backgroundColor: tones[macroTones[macro]].fill,
  }));

  return (
    <Card gap={10} padding={14}>
      <View style={styles.wrappingRow}>
        <KcalText kcal={totals.kcal} variant="hero" />
        <RangeButton summary={summary} />
      </View>
      <View aria-hidden style={styles.bar}>
        {macroShares.map(({ macro, share, backgroundColor }) => (
          <View key={macro} style={[styles.segment, { flexGrow: share, backgroundColor }]} />
        ))}
      </View>
      <View style={styles.wrappingRow}>
        {macroShares.map(({ macro, share, backgroundColor }) => (
          <View key={macro} accessible>
            <View style={styles.macroLabel}>
              <View style={[styles.dot, { backgroundColor }]} />
              <Text variant="caption" color="secondary">
                {t(`macros.${macro}`)}
              </Text>
            </View>
            <Text variant="heading">
              {format.number(totals[macro])}
              <Text variant="caption" color="secondary">
                {` g · ${format.percent(share)}`}
              </Text>
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { ...layout.wrap, justifyContent: 'space-between', columnGap: space.xs },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 8, borderRadius: radius.pill },
  macroLabel: { ...layout.row, gap: 5 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
