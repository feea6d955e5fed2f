import { MAX_NOTE_COUNT } from '@mesura/core/coach/limits';
import { eq } from 'drizzle-orm';
import { coachNotes, type CoachNote } from '@/db/schema/coach';
import type { Foundation } from '@/runtime/foundation';

export type NoteDraft = Pick<CoachNote, 'text'> & Partial<CoachNote>;

/** Oldest first. An import can merge two lists past the limit, and then the newest notes apply. */
export async function readNotes({ db }: Foundation) {
  const notes = await db.read((sql) => sql.select().from(coachNotes).orderBy(coachNotes.addedAt));
  return notes.slice(-MAX_NOTE_COUNT);
}

/** Inserts a note, or updates the one with that `id`. */
export async function saveNote({ clock, db, events, newId }: Foundation, draft: NoteDraft) {
  const note = { id: newId(), addedAt: clock.now(), ...draft };
  await db.write((sql) =>
    sql.insert(coachNotes).values(note).onConflictDoUpdate({ target: coachNotes.id, set: note }),
  );
  events.emit('coachNotesChanged');
}

export async function deleteNote({ db, events }: Foundation, id: string) {
  await db.write((sql) => sql.delete(coachNotes).where(eq(coachNotes.id, id)));
  events.emit('coachNotesChanged');
}
