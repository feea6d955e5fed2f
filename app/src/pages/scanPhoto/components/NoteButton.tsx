import { NOTE_MAX_LENGTH } from '@mesura/core/recognition/limits';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { useExampleWeight } from '@/features/scan/useExampleWeight';
import { CameraOption } from './CameraOption';

export function NoteButton({ note, onChange }: { note: string; onChange: (note: string) => void }) {
  const { t } = useTranslation(['scan', 'common']);
  const weight = useExampleWeight();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const closeSheet = () => setSheetOpen(false);

  return (
    <>
      <CameraOption
        icon={PencilLine}
        label={note.trim() || t('note.add')}
        onPress={() => setSheetOpen(true)}
      />
      <Sheet
        visible={isSheetOpen}
        title={t('note.add')}
        onClose={closeSheet}
        footer={<Button label={t('common:done')} onPress={closeSheet} />}
      >
        <Field
          label={t('note.label')}
          placeholder={t('note.placeholder', { weight })}
          hint={t('note.hint')}
          value={note}
          onChangeText={onChange}
          maxLength={NOTE_MAX_LENGTH}
          multiline
          autoFocus
        />
      </Sheet>
    </>
  );
}
