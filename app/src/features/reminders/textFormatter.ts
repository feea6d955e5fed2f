import { clockTimeOf, wallClock } from '@mesura/core/days';
import type { TextFormatter } from '@mesura/core/reminders/plan';
import type { Foundation } from '@/runtime/foundation';

export function createTextFormatter({ clock, i18n }: Foundation): TextFormatter {
  const t = i18n.getFixedT(null, 'reminders');
  return {
    formatHabit: (habit) => ({
      title: t(`notifications.${habit}.title`),
      body: t(`notifications.${habit}.body`),
    }),
    formatStillFasting: () => ({
      title: t('notifications.stillFasting.title'),
      body: t('notifications.stillFasting.body'),
    }),
    formatFastGoal({ hours, goalAt, isEarly }) {
      const key = isEarly ? 'fastGoalNear' : 'fastGoalReached';
      const time = clockTimeOf(wallClock(goalAt, clock.timeZone()).minutes);
      return {
        title: t(`notifications.${key}.title`),
        body: t(`notifications.${key}.body`, { hours, time }),
      };
    },
  };
}
