import type { Meter } from '@mesura/core/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/theme';
import { radius } from '@/styles/tokens';
import { useAllowance } from '../hooks';

const MAX_SEGMENT_COUNT = 10;

/** The filled fraction of each segment: one segment per use, or a single bar for a high limit. */
function computeSegments(left: number, limit: number | null) {
  if (limit === null) return [1];
  if (limit > MAX_SEGMENT_COUNT) return [left / limit];
  return Array.from({ length: limit }, (_, index) => (index < left ? 1 : 0));
}

export function AllowanceMeter({ meter, color }: { meter: Meter; color: 'white' | 'gold' }) {
  const { t } = useTranslation('subscription');
  const { colors } = useTheme();
  const { left, limit } = useAllowance()[meter];
  const fillStyle = [styles.fill, { backgroundColor: colors[color] }];

  return (
    <View accessible style={styles.meter}>
      <View style={[layout.wrap, styles.labels]}>
        <Text variant="secondary" color="white">
          {t(`membership.${meter}`)}
        </Text>
        <Text variant="secondary" weight="semibold" color="white">
          {limit === null ? t('unlimited') : t('membership.remaining', { count: left, limit })}
        </Text>
      </View>
      <View style={styles.segments}>
        {computeSegments(left, limit).map((fraction, index) => (
          <View key={index} style={[styles.track, { backgroundColor: colors.glassLine }]}>
            <View style={[fillStyle, { width: `${fraction * 100}%` }]} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexGrow: 1, flexShrink: 1, minWidth: '45%', gap: 6 },
  labels: { justifyContent: 'space-between' },
  segments: { flexDirection: 'row', gap: 3 },
  track: { flex: 1, borderRadius: radius.pill },
  fill: { height: 6, borderRadius: radius.pill },
});
