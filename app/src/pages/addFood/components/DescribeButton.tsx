import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useEarlyAccess, useIsPro } from '@/features/subscription/hooks';

/** Hidden only from a subscriber who has turned early access off. */
export function DescribeButton({ onPress }: { onPress: () => unknown }) {
  const { t } = useTranslation(['addFood', 'common']);
  const isPro = useIsPro();
  const hasEarlyAccess = useEarlyAccess();
  if (isPro && !hasEarlyAccess) return null;
  return (
    <Button
      label={t('options.describe')}
      badge={isPro ? undefined : t('common:pro')}
      icon={Sparkles}
      variant="tint"
      size="medium"
      onPress={onPress}
    />
  );
}
