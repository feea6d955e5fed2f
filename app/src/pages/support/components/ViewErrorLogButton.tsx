import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ErrorLogSheet } from './ErrorLogSheet';

export function ViewErrorLogButton({ errorLog }: { errorLog: string }) {
  const { t } = useTranslation('support');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Paperclip}
        label={t('errorLog.view')}
        variant="tint"
        size={32}
        onPress={() => setIsOpen(true)}
      />
      <ErrorLogSheet visible={isOpen} errorLog={errorLog} onClose={() => setIsOpen(false)} />
    </>
  );
}
