import { PRO_DAILY_COACH } from '@mesura/core/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Picture, type PictureName } from '@/components/Picture';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import type { PreviewId } from '../previews';

const PICTURES: Record<PreviewId, PictureName> = {
  checkIn: 'target',
  scans: 'camera',
  labels: 'can',
  coach: 'speechBalloon',
  ideas: 'salad',
  aiNotifications: 'bell',
  describe: 'sparkles',
};

export function BenefitGrid({ ids }: { ids: PreviewId[] }) {
  const { t } = useTranslation('paywall');
  const isLargeText = useIsLargeText();
  return (
    <View role="list" style={styles.grid}>
      {ids.map((id) => (
        <View key={id} role="listitem" style={[styles.cell, isLargeText && layout.fullRow]}>
          <Picture name={PICTURES[id]} size={26} />
          <Text variant="secondary" weight="medium" style={layout.fill}>
            {t(`${id}.benefit`, { limit: PRO_DAILY_COACH })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  cell: { ...layout.row, width: '50%', paddingRight: space.xs },
});
