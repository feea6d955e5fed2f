import type { Day } from '@mesura/core/days';
import { computeRemainingMl, convertToMl, WATER_AMOUNT_ML_RANGE } from '@mesura/core/water/volume';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Picture } from '@/components/Picture';
import { Ring } from '@/components/Ring';
import { Text } from '@/components/Text';
import { useAddWater, useWaterSettings } from '@/features/water/hooks';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { VolumeSheet } from './VolumeSheet';

/** A small and a regular bottle, in each unit. */
const BOTTLE_SIZES = { ml: [330, 500], flOz: [12, 16.9] };

/** `totalMl` is undefined while the day is loading, and if that failed. */
export function DayCard({ day, totalMl }: { day: Day; totalMl?: number }) {
  const { t } = useTranslation('water');
  const format = useFormat();
  const { unit, goalMl, glassMl } = useWaterSettings();
  const addWater = useAddWater(day);
  const isNarrowWindow = useIsNarrowWindow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const total = totalMl === undefined ? '–' : format.volume(totalMl, unit);
  const goal = format.volume(goalMl, unit);
  const remainingMl = computeRemainingMl(unit, totalMl ?? 0, goalMl);
  const status =
    remainingMl > 0 ? t('remaining', { amount: format.volume(remainingMl, unit) }) : t('reached');

  return (
    <Card gap={space.sm}>
      <View style={styles.summary}>
        <Ring
          label={t('title')}
          valueText={t('totalOfGoal', { total, goal })}
          progress={(totalMl ?? 0) / goalMl}
          tone="protein"
          size={isNarrowWindow ? 84 : 104}
          stroke={10}
        >
          <Picture name="water" size={isNarrowWindow ? 36 : 44} />
        </Ring>
        <View accessible style={layout.fill}>
          <Text variant="secondary" color="secondary">
            {format.relativeDay(day, 'long')}
          </Text>
          <Text variant="display" tabular numberOfLines={1} adjustsFontSizeToFit>
            {total}
          </Text>
          {totalMl !== undefined && (
            <Text variant="secondary" weight="medium" color="protein">
              {status}
            </Text>
          )}
        </View>
      </View>
      <Button
        icon={Plus}
        label={t('addGlass', { amount: format.volume(glassMl, unit) })}
        onPress={() => addWater(glassMl)}
      />
      <View style={layout.wrap}>
        {BOTTLE_SIZES[unit].map((size) => {
          const ml = convertToMl(unit, size);
          const amount = format.volume(ml, unit);
          return (
            <Chip
              key={size}
              dense
              tone="protein"
              label={`+${amount}`}
              aria-label={t('addAmount', { amount })}
              style={styles.chip}
              onPress={() => addWater(ml)}
            />
          );
        })}
        <Chip
          dense
          tone="protein"
          label={t('other.action')}
          aria-label={t('other.title')}
          style={styles.chip}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && (
        <VolumeSheet
          title={t('other.title')}
          initialMl={null}
          mlRange={WATER_AMOUNT_ML_RANGE}
          onSave={addWater}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.lg, marginBottom: space.sm },
  chip: { flexGrow: 1 },
});
