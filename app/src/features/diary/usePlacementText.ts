import type { Placement } from '@mesura/core/diary/entry';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';

/** Returns a formatter for a placement, such as "Lunch · Yesterday". */
export function usePlacementText() {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ date, slot }: Placement) => `${t(`slots.${slot}`)} · ${format.relativeDay(date)}`;
}
