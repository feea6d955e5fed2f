import type { Day } from '@mesura/core/days';
import type { FastTotals } from '@mesura/core/fasting/stats';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/styles/tokens';

export function MonthHeader({ day, totals }: { day: Day; totals: FastTotals | null }) {
  const { t } = useTranslation('fasting');
  const format = useFormat();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading">
        {format.day(day, 'monthLong')}
      </Text>
      {totals && (
        <Text variant="secondary" color="secondary">
          {t('history.monthSummary', {
            ...totals,
            duration: format.shortDuration(totals.averageMs),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: space.sm, paddingHorizontal: 2 } });
