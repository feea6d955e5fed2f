import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';

export function LoadError({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      message={t('loadFailed')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
