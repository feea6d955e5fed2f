import Check from 'lucide-react-native/icons/check';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { formatErrorLog } from '@/features/support/formatErrorLog';
import { useRuntime } from '@/runtime/context';
import { ErrorLogSheet } from './ErrorLogSheet';

interface AttachErrorLogChipProps {
  attachedLog: string | null;
  onChange: (attachedLog: string | null) => void;
}

export function AttachErrorLogChip({ attachedLog, onChange }: AttachErrorLogChipProps) {
  const { t } = useTranslation('support');
  const { errorLog } = useRuntime().services;
  const [isOpen, setIsOpen] = useState(false);
  // A snapshot, so that an error recorded after the preview is not sent.
  const [previewedLog, setPreviewedLog] = useState('');
  const isAttached = attachedLog !== null;

  function openPreview() {
    setPreviewedLog(attachedLog ?? formatErrorLog(errorLog.read()));
    setIsOpen(true);
  }

  function toggleAttachment() {
    onChange(isAttached ? null : previewedLog);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        accent
        icon={isAttached ? Check : Paperclip}
        tone={isAttached ? 'green' : undefined}
        label={t(isAttached ? 'errorLog.attached' : 'errorLog.attach')}
        onPress={openPreview}
        style={{ alignSelf: 'flex-start' }}
      />
      <ErrorLogSheet
        visible={isOpen}
        errorLog={previewedLog}
        footer={
          <Button
            label={t(isAttached ? 'errorLog.remove' : 'errorLog.confirm')}
            variant={isAttached ? 'secondary' : 'primary'}
            onPress={toggleAttachment}
          />
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
