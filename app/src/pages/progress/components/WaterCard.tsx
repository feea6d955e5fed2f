import type { ProgressRange } from '@mesura/core/progress/period';
import Droplet from 'lucide-react-native/icons/droplet';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { LoadStatus } from '@/components/LoadStatus';
import { Text } from '@/components/Text';
import { useWaterProgress, useWaterSettings } from '@/features/water/hooks';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/styles/theme';
import { space } from '@/styles/tokens';
import { TargetBarChart } from './TargetBarChart';

export const WaterCard = memo(function WaterCard({ range }: { range: ProgressRange }) {
  const { t } = useTranslation('water');
  const format = useFormat();
  const { colors, tones } = useTheme();
  const { unit, goalMl, isHidden } = useWaterSettings();
  const query = useWaterProgress(range);
  if (isHidden) return null;
  if (!query.data) return <LoadStatus query={query} />;

  const { period, pastBuckets, todayBucket, todayMl, dayCount, averageMl } = query.data;
  if (averageMl === null && todayMl === 0) {
    return (
      <Card padding={0}>
        <EmptyState
          icon={Droplet}
          tone="protein"
          title={t('progress.emptyTitle')}
          message={t('progress.emptyMessage')}
        />
      </Card>
    );
  }

  const goal = format.volume(goalMl, unit);
  const buckets = [...pastBuckets, ...(todayBucket ? [todayBucket] : [])].map((bucket) => ({
    bucketIndex: bucket.bucketIndex,
    value: bucket.averageMl,
    target: goalMl,
    color: bucket === todayBucket ? colors.switchOff : tones.protein.fill,
  }));
  return (
    <Card>
      <View accessible>
        <Text variant="secondary" color="secondary">
          {t(averageMl === null ? 'progress.today' : 'progress.average')}
        </Text>
        <Text variant="title">
          {format.volumeValue(averageMl ?? todayMl, unit)}
          <Text variant="secondary" color="secondary">{` / ${goal}`}</Text>
        </Text>
      </View>
      <TargetBarChart
        label={t('progress.chart')}
        targetLabel={t('progress.goal')}
        period={period}
        buckets={buckets}
        formatValue={({ value }) =>
          t('totalOfGoal', { total: format.volumeValue(value, unit), goal })
        }
      />
      {dayCount > 0 && (
        <Text variant="caption" color="secondary" style={styles.note}>
          {t('progress.dayCount', { count: dayCount, formattedCount: format.number(dayCount) })}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ note: { marginTop: space.md } });
