import { MEAL_SHARE_RANGE, setMealShare } from '@mesura/core/review/shares';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Slider } from '@/components/Slider';
import { useFormat } from '@/hooks/useFormat';
import type { ReviewEditor } from './useMealReview';

const MARKED_SHARES = [0, 0.25, 0.5, 0.75];

export function ShareCard({ editor: { summary, applyEdit } }: { editor: ReviewEditor }) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const { leftoverKcal } = summary;

  return (
    <Card padding={14}>
      <Slider
        label={t('share.title')}
        caption={
          leftoverKcal > 0
            ? t('share.leftovers', { kcal: format.kcal(leftoverKcal) })
            : t('share.hint')
        }
        value={summary.share}
        range={MEAL_SHARE_RANGE}
        step={MEAL_SHARE_RANGE.min}
        formatValue={format.percent}
        marks={[...MARKED_SHARES.map(format.percent), t('share.all')]}
        onChange={(share) => applyEdit(setMealShare(share))}
      />
    </Card>
  );
}
