import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraHeader, CameraTitle } from '@/features/camera/components/CameraHeader';
import { useAllowance } from '@/features/subscription/hooks';

/** A camera header that shows a free user's remaining photo scans under `title`. */
export function ScanHeader({ title, action }: { title: string; action?: ReactNode }) {
  const { t } = useTranslation('addFood');
  const { left, limit } = useAllowance().scans;
  return (
    <CameraHeader action={action}>
      <CameraTitle
        title={title}
        subtitle={limit === null ? undefined : t('options.scansLeft', { left, limit })}
      />
    </CameraHeader>
  );
}
