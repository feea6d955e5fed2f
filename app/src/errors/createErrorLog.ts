import { describeError } from '@mesura/core/errors/describeError';
import { z } from 'zod';
import type { Clock } from '@/ports/clock';
import type { ErrorLog, ErrorLogEntry } from '@/ports/errorLog';
import { getAppVersion } from './getAppVersion';

export const MAX_ENTRY_COUNT = 30;

const storedEntries = z.array(
  z.object({
    source: z.string(),
    description: z.string(),
    appVersion: z.string(),
    count: z.number(),
    lastAt: z.number(),
  }),
);

/** Not the database, whose own failures must be recorded. */
interface TextStorage {
  read(): string | null;
  write(text: string): void;
}

/** Keeps the newest `MAX_ENTRY_COUNT` distinct errors. A repeated error increments its `count`. */
export function createErrorLog(storage: TextStorage, clock: Pick<Clock, 'now'>): ErrorLog {
  let entries: ErrorLogEntry[] | undefined;

  function createEntry(source: string, error: unknown): ErrorLogEntry {
    const description = describeError(error);
    return { source, description, appVersion: getAppVersion(), count: 1, lastAt: clock.now() };
  }

  function loadEntries() {
    try {
      return storedEntries.parse(JSON.parse(storage.read() ?? '[]'));
    } catch (error) {
      return [createEntry('errorLog.read', error)];
    }
  }

  const getEntries = () => (entries ??= loadEntries());

  function addEntry(entry: ErrorLogEntry) {
    const previous = getEntries().find(
      ({ source, description }) => source === entry.source && description === entry.description,
    );
    const others = getEntries().filter((other) => other !== previous);
    const count = (previous?.count ?? 0) + 1;
    entries = [{ ...entry, count }, ...others].slice(0, MAX_ENTRY_COUNT);
  }

  function saveEntries() {
    try {
      storage.write(JSON.stringify(entries));
    } catch (error) {
      addEntry(createEntry('errorLog.write', error));
    }
  }

  return {
    read: getEntries,
    record(source, error) {
      addEntry(createEntry(source, error));
      saveEntries();
    },
    clear() {
      entries = [];
      saveEntries();
    },
  };
}
