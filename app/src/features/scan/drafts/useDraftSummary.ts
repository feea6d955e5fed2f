import { summarizeReview } from '@mesura/core/review/summary';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { getPhotoExpiry, hasFoods, isWaitingToResume, type ScanDraft } from './draft';

function getTitleKey(draft: ScanDraft) {
  if (draft.status === 'ready') return draft.isIncomplete ? 'incomplete' : 'ready';
  if (draft.status !== 'failed') return draft.status;
  if (draft.failure?.kind === 'expiredPhoto') return 'expired';
  return isWaitingToResume(draft) ? 'waiting' : 'failed';
}

/** The two lines that describe a draft in the diary. */
export function useDraftSummary(draft: ScanDraft) {
  const { t } = useTranslation('scan');
  const format = useFormat();

  function formatDetail() {
    if (hasFoods(draft)) {
      const { foodItems, totals } = summarizeReview(draft.review);
      return `${t('draft.foodCount', { count: foodItems.length })} · ${format.kcal(totals.kcal)}`;
    }
    if (draft.kind === 'description') return t('describe.quote', { text: draft.text });
    if (draft.photoUris.length === 0) return t('draft.photoDeleted');
    if (draft.status === 'scanning')
      return t('draft.photoCount', { count: draft.photoUris.length });
    return t('draft.expires', { time: format.dayAndTime(getPhotoExpiry(draft)) });
  }

  return { title: t(`draft.title.${getTitleKey(draft)}`), detail: formatDetail() };
}
