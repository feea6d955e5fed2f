import { MAX_NOTE_COUNT } from '@mesura/core/coach/limits';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { useCoachNotes } from '@/features/coach/hooks';
import type { NoteDraft } from '@/features/coach/notes';
import { useIsPro, usePaywall } from '@/features/subscription/hooks';
import { NoteSheet } from './NoteSheet';

export function NoteList({ canOfferUpgrade }: { canOfferUpgrade: boolean }) {
  const { t } = useTranslation(['coach', 'common']);
  const isPro = useIsPro();
  const openPaywall = usePaywall();
  const { data: notes } = useCoachNotes();
  const [editedNote, setEditedNote] = useState<NoteDraft | null>(null);
  if (!notes || (!isPro && !canOfferUpgrade)) return null;

  async function addNote() {
    if (isPro || (await openPaywall('settings'))) setEditedNote({ text: '' });
  }

  return (
    <ListGroup plain title={t('notes.title')}>
      {notes.map((note) => (
        <ListRow
          key={note.id}
          title={note.text}
          subtitle={isPro ? undefined : t('notes.notSent')}
          onPress={() => setEditedNote(note)}
        />
      ))}
      {notes.length < MAX_NOTE_COUNT && (
        <ListRow
          icon={Plus}
          title={t('notes.add')}
          badge={!isPro && <Tag tone="gold" label={t('common:pro')} />}
          onPress={addNote}
        />
      )}
      {editedNote && <NoteSheet note={editedNote} onClose={() => setEditedNote(null)} />}
    </ListGroup>
  );
}
