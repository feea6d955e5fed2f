import { COACH_NOTE_MAX_LENGTH } from '@mesura/core/coach/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorButtons } from '@/components/EditorButtons';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import type { NoteDraft } from '@/features/coach/notes';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';

export function NoteSheet({ note, onClose }: { note: NoteDraft; onClose: () => void }) {
  const { t } = useTranslation('coach');
  const { coach } = useRuntime();
  const [text, setText] = useState(note.text);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isBlank = text.trim() === '';
  const { id } = note;

  const saving = useAction(async () => {
    setIsSubmitted(true);
    if (isBlank) return;
    await coach.saveNote({ ...note, text: text.trim() });
    onClose();
  });

  const deleting = useAction(async (noteId: string) => {
    await coach.deleteNote(noteId);
    onClose();
    showToast({ message: t('notes.deleted'), undo: () => coach.saveNote(note) });
  });

  const footer = (
    <EditorButtons
      isSaving={saving.busy}
      onSave={saving.run}
      onDelete={id ? () => deleting.run(id) : undefined}
    />
  );
  return (
    <Sheet
      title={t(id ? 'notes.edit' : 'notes.add')}
      footer={footer}
      isDirty={text !== note.text}
      onClose={onClose}
    >
      <Field
        autoFocus
        multiline
        label={t('notes.label')}
        placeholder={t('notes.placeholder')}
        hint={t('notes.hint')}
        value={text}
        error={isSubmitted && isBlank ? t('notes.blank') : null}
        maxLength={COACH_NOTE_MAX_LENGTH}
        onChangeText={setText}
      />
    </Sheet>
  );
}
