import { useState } from 'react';
import { ScanStages } from '@/features/scan/components/ScanStages';
import { useScanFlow } from '@/features/scan/useScanFlow';
import type { PageProps } from '@/navigation/params';
import { useOnline } from '@/runtime/context';
import { MealCamera } from './components/MealCamera';
import { OfflineView } from './components/OfflineView';

export function ScanPhotoPage({ route: { params: placement } }: PageProps<'ScanPhoto'>) {
  const flow = useScanFlow();
  const isOnline = useOnline();
  const [note, setNote] = useState('');

  return (
    <ScanStages flow={flow} placement={placement}>
      {isOnline ? (
        <MealCamera
          placement={placement}
          note={note}
          onNoteChange={setNote}
          onPhoto={(uri) => flow.submitPhoto(uri, note)}
        />
      ) : (
        <OfflineView placement={placement} />
      )}
    </ScanStages>
  );
}
