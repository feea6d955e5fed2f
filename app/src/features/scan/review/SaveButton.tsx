import { daysBetween } from '@mesura/core/days';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import type { ReviewEditor } from './reviewEditor';

/** Names the day unless it is today, and otherwise the calories. */
export function SaveButton({ editor: { placement, summary, save } }: { editor: ReviewEditor }) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const daysAgo = daysBetween(placement.date, useToday());

  function getLabel() {
    if (daysAgo === 0) return t('save.today', { kcal: format.kcal(summary.totals.kcal) });
    if (daysAgo === 1) return t('save.yesterday');
    return t('save.otherDay', { day: format.day(placement.date) });
  }

  return (
    <Button
      label={getLabel()}
      disabled={!summary.canSave}
      busy={save.busy}
      onPress={save.run}
      style={[layout.fill, { paddingHorizontal: space.sm }]}
    />
  );
}
