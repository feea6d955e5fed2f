import { totalIn } from '@mesura/core/diary/portion';
import { MEAL_SHARE_RANGE, setMealShare } from '@mesura/core/review/shares';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import type { ReviewEditor } from './useMealReview';

/** Starts at 0 so that the marks are evenly spaced; `setMealShare` clamps the value. */
const TRACK_RANGE = { min: 0, max: 1 };
const MARKED_SHARES = [0, 0.25, 0.5, 0.75];

export function ShareCard({ editor: { summary, applyEdit } }: { editor: ReviewEditor }) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const percent = format.percent(summary.share);
  const leftoverKcal = totalIn(summary.servedItems).kcal - summary.totals.kcal;

  return (
    <Card padding={14} gap={space.xs}>
      <View style={layout.spread}>
        <Text weight="semibold" style={layout.shrink}>
          {t('share.title')}
        </Text>
        <Text weight="semibold" color="green">
          {percent}
        </Text>
      </View>
      <Text variant="caption" color="secondary">
        {summary.share < 1
          ? t('share.leftovers', { kcal: format.kcal(leftoverKcal) })
          : t('share.hint')}
      </Text>
      <Slider
        label={t('share.title')}
        value={summary.share}
        valueText={percent}
        range={TRACK_RANGE}
        step={MEAL_SHARE_RANGE.min}
        marks={[...MARKED_SHARES.map(format.percent), t('share.all')]}
        onChange={(share) => applyEdit(setMealShare(share))}
      />
    </Card>
  );
}
