import type { FastStats } from '@mesura/core/fasting/stats';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

export function StatTiles({ stats }: { stats: FastStats }) {
  const { t } = useTranslation('fasting');
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const tiles = [
    { label: t('stats.average'), value: format.shortDuration(stats.averageMs) },
    { label: t('stats.longest'), value: format.shortDuration(stats.longestMs) },
    { label: t('stats.bestStreak'), value: t('stats.dayCount', { count: stats.bestStreak }) },
  ];
  return (
    <View style={{ flexDirection: isLargeText ? 'column' : 'row', gap: space.sm }}>
      {tiles.map(({ label, value }) => (
        <Card key={label} accessible padding={space.md} style={!isLargeText && layout.fill}>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text weight="semibold">{value}</Text>
        </Card>
      ))}
    </View>
  );
}
