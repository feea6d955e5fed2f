import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { Tag } from '@/components/Tag';
import { useAllowance, useIsPro, usePaywall } from '@/features/subscription/hooks';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { layout } from '@/styles/layout';

/** A subscriber sees the fair-use count only when this few messages remain. */
const PRO_COUNT_THRESHOLD = 20;

export function AllowanceChip({ canOfferUpgrade }: { canOfferUpgrade: boolean }) {
  const { t } = useTranslation(['coach', 'common']);
  const { left, limit } = useAllowance().coach;
  const isPro = useIsPro();
  const openPaywall = usePaywall();
  const isNarrowWindow = useIsNarrowWindow();
  const label = t('messagesLeft', { count: left, limit });
  const visibleLabel = isNarrowWindow
    ? `${left}/${limit}`
    : t('messagesLeftShort', { count: left, limit });

  if (isPro)
    return <Tag tone="gold" label={left > PRO_COUNT_THRESHOLD ? t('common:pro') : visibleLabel} />;
  if (!canOfferUpgrade) return <Tag tone="neutral" label={visibleLabel} />;
  return (
    <Chip
      accent
      tone={left === 0 ? 'warning' : undefined}
      icon={isNarrowWindow ? MessageCircle : undefined}
      label={visibleLabel}
      aria-label={label}
      style={layout.shrink}
      onPress={() => openPaywall('coach')}
    />
  );
}
