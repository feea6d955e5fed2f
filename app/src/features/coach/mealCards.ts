import type { MealCard } from '@mesura/core/contract/coach';
import type { Slot } from '@mesura/core/nutrition';
import { eq } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { chatMessages, type ChatMessage } from '@/db/schema/chat';
import type { ChatThread } from '../chat/thread';
import { assignUnits } from '../foods/assignUnits';
import type { CoachDeps } from './deps';

const updateMessage = (sql: Sql, id: string, values: Partial<ChatMessage>) =>
  sql.update(chatMessages).set(values).where(eq(chatMessages.id, id));

export function createMealCards(deps: CoachDeps, thread: ChatThread) {
  const { calendar, db, diary } = deps;
  return {
    async saveMealCard(messageId: string, card: MealCard) {
      await db.write((sql) => updateMessage(sql, messageId, { card }));
      await thread.refresh();
    },

    async logMealCard(messageId: string, { name, ingredients }: MealCard, slot: Slot) {
      const change = await diary.log({
        date: calendar.today(),
        slot,
        source: 'idea',
        mealName: name,
        items: await assignUnits(deps, ingredients),
        alongside: (sql, [entry]) => updateMessage(sql, messageId, { loggedEntryId: entry?.id }),
      });
      await thread.refresh();
      return change;
    },
  };
}
