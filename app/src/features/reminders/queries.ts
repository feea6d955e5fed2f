import type { Day } from '@mesura/core/days';
import { DEFAULT_QUIET_HOURS, type QuietHours } from '@mesura/core/reminders/quietHours';
import type { Habit, Reminder, ScheduledReminder } from '@mesura/core/reminders/reminder';
import { gte, sql as raw } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { foodEntries } from '@/db/schema/diary';
import { weightEntries } from '@/db/schema/habits';
import { aiNotifications, quietHours, reminders } from '@/db/schema/reminders';

export interface ReminderSettings {
  reminders: Reminder[];
  quietHours: QuietHours;
}

/** One query, because it runs before the first screen. */
export async function readSettings(sql: Sql): Promise<ReminderSettings> {
  const { startTime, endTime, enabled } = quietHours;
  const rows = await sql
    .select({ reminder: reminders, quietHours: { startTime, endTime, enabled } })
    .from(raw`(select 1)`)
    .leftJoin(quietHours, raw`true`)
    .leftJoin(reminders, raw`true`);
  return {
    reminders: rows.flatMap(({ reminder }) => reminder ?? []),
    quietHours: rows[0]?.quietHours ?? DEFAULT_QUIET_HOURS,
  };
}

export async function writeReminders(sql: Sql, values: readonly Reminder[]) {
  for (const value of values) {
    await sql
      .insert(reminders)
      .values(value)
      .onConflictDoUpdate({ target: reminders.id, set: value });
  }
}

export const writeQuietHours = (sql: Sql, changes: Partial<QuietHours>) =>
  sql
    .insert(quietHours)
    .values({ id: 'default', ...DEFAULT_QUIET_HOURS, ...changes })
    .onConflictDoUpdate({ target: quietHours.id, set: changes });

/** Returns the meals and weigh-ins logged for `firstDay` or later. */
export async function readLoggedHabits(
  sql: Sql,
  firstDay: Day,
): Promise<{ day: Day; habit: Habit }[]> {
  const meals = await sql
    .selectDistinct({ day: foodEntries.date, habit: foodEntries.slot })
    .from(foodEntries)
    .where(gte(foodEntries.date, firstDay));
  const weighIns = await sql
    .select({ day: weightEntries.date })
    .from(weightEntries)
    .where(gte(weightEntries.date, firstDay));
  return [...meals, ...weighIns.map(({ day }) => ({ day, habit: 'weigh_in' as const }))];
}

export async function readAiNotifications(sql: Sql): Promise<ScheduledReminder[]> {
  const { id, at, title, body } = aiNotifications;
  const rows = await sql.select({ id, at, title, body }).from(aiNotifications);
  return rows.map((row) => ({ ...row, kind: 'ai', opens: 'today' }));
}
