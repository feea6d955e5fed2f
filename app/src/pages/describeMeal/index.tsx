import { useState } from 'react';
import { ScanStages } from '@/features/scan/components/ScanStages';
import { useMealScanFlow } from '@/features/scan/useScanFlow';
import type { PageProps } from '@/navigation/params';
import { DescriptionForm } from './components/DescriptionForm';

export function DescribeMealPage({ route }: PageProps<'DescribeMeal'>) {
  const flow = useMealScanFlow();
  const [text, setText] = useState('');
  return (
    <ScanStages flow={flow} placement={route.params}>
      <DescriptionForm
        text={text}
        onChange={setText}
        onSubmit={() => flow.submitDescription({ kind: 'description', text: text.trim() })}
      />
    </ScanStages>
  );
}
