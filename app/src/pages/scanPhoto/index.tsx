import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoCamera } from '@/features/scan/components/PhotoCamera';
import { ScanStages } from '@/features/scan/components/ScanStages';
import { useFallbackActions } from '@/features/scan/useFallbackActions';
import { useMealScanFlow } from '@/features/scan/useScanFlow';
import type { PageProps } from '@/navigation/params';
import { useOnline } from '@/runtime/context';
import { MealScanHeader } from './components/MealScanHeader';
import { NoteButton } from './components/NoteButton';
import { OfflineView } from './components/OfflineView';

export function ScanPhotoPage({ route: { params: placement } }: PageProps<'ScanPhoto'>) {
  const { t } = useTranslation('scan');
  const flow = useMealScanFlow();
  const isOnline = useOnline();
  const { manualAction } = useFallbackActions(placement);
  const [note, setNote] = useState('');

  return (
    <ScanStages flow={flow} placement={placement}>
      {isOnline ? (
        <PhotoCamera
          header={<MealScanHeader placement={placement} />}
          hint={t('camera.hint')}
          manualAction={manualAction}
          onPhoto={(uri) => flow.submitPhoto(uri, note)}
        >
          <NoteButton note={note} onChange={setNote} />
        </PhotoCamera>
      ) : (
        <OfflineView placement={placement} />
      )}
    </ScanStages>
  );
}
