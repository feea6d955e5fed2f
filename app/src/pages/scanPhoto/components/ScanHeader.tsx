import { useTranslation } from 'react-i18next';
import { CameraHeader, CameraTitle } from '@/components/camera/CameraHeader';
import { useAllowance } from '@/features/subscription/hooks';

export function ScanHeader() {
  const { t } = useTranslation('addFood');
  const { left, limit } = useAllowance().scans;
  return (
    <CameraHeader>
      <CameraTitle
        title={t('options.scan')}
        subtitle={limit === null ? undefined : t('options.scansLeft', { left, limit })}
      />
    </CameraHeader>
  );
}
