import {
  hasMealLeftovers,
  MEAL_SHARE_RANGE,
  setMealLeftovers,
  setMealShare,
} from '@mesura/core/review/shares';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';
import { KcalText } from '@/features/foods/components/KcalText';
import { useFormat } from '@/hooks/useFormat';
import type { ReviewEditor } from '../reviewEditor';
import { LeftoversToggle } from './LeftoversToggle';

const MARKED_SHARES = [0, 0.25, 0.5, 0.75];

export function ShareSheet({ editor, onClose }: { editor: ReviewEditor; onClose: () => void }) {
  const { t } = useTranslation(['review', 'common']);
  const format = useFormat();
  const { share, servedItems, totals, leftoverKcal } = editor.summary;

  return (
    <Sheet
      title={t('share.title')}
      trailing={<KcalText kcal={totals.kcal} variant="body" />}
      footer={<Button label={t('common:done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Slider
        label={t('share.question')}
        caption={t('share.hint')}
        value={share}
        range={MEAL_SHARE_RANGE}
        step={MEAL_SHARE_RANGE.min}
        formatValue={format.percent}
        marks={[...MARKED_SHARES.map(format.percent), t('share.all')]}
        onChange={(value) => editor.applyEdit(setMealShare(value))}
      />
      <LeftoversToggle
        value={hasMealLeftovers(servedItems)}
        isAvailable={share < 1}
        onChange={(value) => editor.applyEdit(setMealLeftovers(value))}
      />
      <Text variant="caption" color="secondary">
        {leftoverKcal > 0
          ? t('share.leftovers', { kcal: format.kcal(leftoverKcal) })
          : t('share.leftoversHint')}
      </Text>
    </Sheet>
  );
}
