import type { ReviewSummary } from '@mesura/core/review/summary';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import { formatKcalRange } from './formatKcalRange';
import { RangeChart } from './RangeChart';

/** Shows the likely calorie range and opens its explanation. */
export function RangeButton({ summary }: { summary: ReviewSummary }) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const { tones } = useTheme();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { kcalRange, totals, isMostlyWeighed } = summary;
  const tone = isMostlyWeighed ? 'green' : 'neutral';
  const bounds = { min: format.number(kcalRange.min), max: format.number(kcalRange.max) };

  return (
    <>
      <Touchable
        onPress={() => setSheetOpen(true)}
        style={[styles.button, { backgroundColor: tones[tone].tint }]}
      >
        <View>
          <Text variant="caption" style={{ color: tones[tone].text }}>
            {t('range.label')}
          </Text>
          <Text variant="secondary" weight="semibold">
            {formatKcalRange(format, kcalRange)}
          </Text>
        </View>
        <Icon icon={Info} size={16} tone={tone} />
      </Touchable>
      <Sheet visible={isSheetOpen} title={t('range.title')} onClose={() => setSheetOpen(false)}>
        <RangeChart kcal={totals.kcal} range={kcalRange} />
        <Text>{t('range.meaning', bounds)}</Text>
        <Text>{t(isMostlyWeighed ? 'range.weighed' : 'range.estimated')}</Text>
        <Text variant="secondary" color="secondary">
          {t('range.source')}
        </Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.inset,
  },
});
