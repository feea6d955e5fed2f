import { daysBetween, type Day } from '../days';

/** A backup is suggested once the diary has this many logged days. */
export const MIN_LOGGED_DAYS = 7;
const PROMPT_INTERVAL_DAYS = 30;

interface BackupDates {
  startedOn: Day;
  backedUpOn: Day | null;
  postponedOn: Day | null;
}

export const isBackupDue = ({ startedOn, backedUpOn, postponedOn }: BackupDates, today: Day) =>
  daysBetween(startedOn, today) >= MIN_LOGGED_DAYS &&
  [backedUpOn, postponedOn].every((day) => !day || daysBetween(day, today) >= PROMPT_INTERVAL_DAYS);
