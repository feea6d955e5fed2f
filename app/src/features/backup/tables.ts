import type { SectionName } from '@mesura/core/backup/exportFile';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chatMessages } from '@/db/schema/chat';
import { checkIns } from '@/db/schema/checkIns';
import { coachNotes, dietaryRestrictions, ideaBatches, pantryItems } from '@/db/schema/coach';
import { dayConfirmations, favoriteFoods, foodEntries, foods } from '@/db/schema/diary';
import { fastingPlans, fastSessions, unconfirmedReadings, weightEntries } from '@/db/schema/habits';
import { targetPeriods } from '@/db/schema/profile';
import { quietHours, reminders } from '@/db/schema/reminders';
import { usualAmounts, usualFoods } from '@/db/schema/scan';
import { waterEntries, waterSettings } from '@/db/schema/water';

export const exportedTables = {
  targetPeriods,
  foods,
  foodEntries,
  dayConfirmations,
  favoriteFoods,
  usualAmounts,
  usualFoods,
  weightEntries,
  unconfirmedReadings,
  checkIns,
  fastSessions,
  fastingPlans,
  waterEntries,
  waterSettings,
  pantryItems,
  dietaryRestrictions,
  coachNotes,
  ideaBatches,
  chatMessages,
  reminders,
  quietHours,
} satisfies Record<SectionName, SQLiteTable>;

export const sectionNames = Object.keys(exportedTables) as SectionName[];
