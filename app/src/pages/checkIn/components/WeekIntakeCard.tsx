import type { CheckInReport } from '@mesura/core/checkIn/report';
import { isFullyLogged } from '@mesura/core/progress/intake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { WeekBars } from './WeekBars';

export function WeekIntakeCard({ report: { averages, days } }: { report: CheckInReport }) {
  const { t } = useTranslation('checkIn');
  const format = useFormat();
  const loggedDays = days.filter(({ kcal }) => kcal > 0);
  const isMostlyPartLogged = loggedDays.filter(isFullyLogged).length < loggedDays.length / 2;

  return (
    <Card gap={space.sm} style={styles.card}>
      <View style={[layout.wrap, styles.header]}>
        <Text role="heading" weight="semibold" style={layout.shrink}>
          {averages
            ? t('intake.average', { kcal: format.kcal(averages.eaten.kcal) })
            : t('intake.emptyTitle')}
        </Text>
        {averages && <Tag label={t('intake.fullDays', { count: averages.fullDayCount })} />}
      </View>
      {loggedDays.length > 0 ? (
        <WeekBars days={days} />
      ) : (
        <Text variant="secondary" color="secondary">
          {t('intake.emptyMessage')}
        </Text>
      )}
      {isMostlyPartLogged && (
        <Text variant="secondary" color="secondary">
          {t('intake.partLogged')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  header: { justifyContent: 'space-between' },
});
