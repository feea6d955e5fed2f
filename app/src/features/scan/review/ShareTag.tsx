import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/Tag';
import { useFormat } from '@/hooks/useFormat';

export function useShareText() {
  const { t } = useTranslation('review');
  const format = useFormat();
  return (share: number) =>
    share === 0 ? t('share.notEaten') : t('share.eaten', { percent: format.percent(share) });
}

/** Marks an item that was not finished. */
export function ShareTag({ share }: { share: number }) {
  const formatShare = useShareText();
  return share < 1 && <Tag label={formatShare(share)} tone="neutral" />;
}
