import type { SectionName } from './exportFile';

export type ExportRecord = Record<string, unknown>;

export interface RecordBatch {
  name: SectionName;
  records: ExportRecord[];
}

/** A file's rows replace the device's in these sections, if the file has any. */
export const SETTINGS_SECTIONS: SectionName[] = [
  'fastingPlans',
  'dietaryRestrictions',
  'reminders',
  'quietHours',
  'waterSettings',
];

/** The sections whose schema constrains the whole array, so that it cannot be read in batches. */
export const WHOLE_SECTIONS: SectionName[] = [...SETTINGS_SECTIONS, 'fastSessions'];
