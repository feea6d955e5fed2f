import type { ReviewSummary } from '@mesura/core/review/summary';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { RangeChart } from './RangeChart';

/** Shows the likely calorie range under `children`, and opens its explanation. */
export function RangeButton({
  summary,
  children,
}: {
  summary: ReviewSummary;
  children: ReactNode;
}) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { kcalRange, totals, isMostlyWeighed } = summary;
  const color = isMostlyWeighed ? 'green' : 'secondary';
  const bounds = { min: format.number(kcalRange.min), max: format.number(kcalRange.max) };

  return (
    <>
      <Touchable accessibilityHint={t('range.title')} onPress={() => setSheetOpen(true)}>
        {children}
        <View style={styles.rangeRow}>
          <Text variant="caption" color={color}>
            {t('range.usually', bounds)}
          </Text>
          <Icon icon={Info} size={13} color={color} />
        </View>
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

const styles = StyleSheet.create({ rangeRow: { ...layout.row, gap: space.xs } });
