import { KCAL_PER_GRAM, kcalFromMacros, macros } from '@mesura/core/nutrition';
import type { ReviewSummary } from '@mesura/core/review/summary';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { macroTones, useTheme } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { formatKcalRange } from './formatKcalRange';

export function TotalsCard({ summary }: { summary: ReviewSummary }) {
  const { t } = useTranslation(['review', 'common']);
  const format = useFormat();
  const { tones } = useTheme();
  const [isExplanationOpen, setExplanationOpen] = useState(false);
  const { totals } = summary;
  const isWeighed = summary.distribution?.ok;
  const range = formatKcalRange(format, summary.kcalRange);
  const macroKcal = kcalFromMacros(totals);
  const macroShares = macros.map((macro) => ({
    macro,
    share: macroKcal > 0 ? (totals[macro] * KCAL_PER_GRAM[macro]) / macroKcal : 0,
    backgroundColor: tones[macroTones[macro]].fill,
  }));

  return (
    <Card gap={10} padding={14}>
      <View style={styles.wrappingRow}>
        <Text variant="hero">
          {format.number(totals.kcal)}
          <Text variant="heading" weight="regular" color="secondary">
            {' kcal'}
          </Text>
        </Text>
        <Chip
          label={t('range.likely', { range })}
          tone={isWeighed ? 'green' : 'neutral'}
          trailingIcon={Info}
          onPress={() => setExplanationOpen(true)}
        />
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
                {t(`common:macros.${macro}`)}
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
      <Sheet
        visible={isExplanationOpen}
        title={t('range.title')}
        onClose={() => setExplanationOpen(false)}
      >
        <Text>{t('range.meaning', { range })}</Text>
        <Text>{t(isWeighed ? 'range.weighed' : 'range.estimated')}</Text>
        <Text variant="secondary" color="secondary">
          {t('range.source')}
        </Text>
      </Sheet>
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
