import { dayOf } from '@mesura/core/days';
import { reformatFigures } from '@mesura/core/reminders/aiText';
import type { TextFormatter } from '@mesura/core/reminders/plan';
import type { ScheduledReminder } from '@mesura/core/reminders/reminder';
import { createFormat } from '@/locales/format';
import type { Foundation } from '@/runtime/foundation';

const createCurrentFormat = ({ calendar, clock, language, regionStore }: Foundation) =>
  createFormat({
    language: language(),
    region: regionStore.getState(),
    timeZone: clock.timeZone(),
    today: calendar.today(),
  });

export function localizeFigures(notifications: ScheduledReminder[], deps: Foundation) {
  const format = createCurrentFormat(deps);
  const localizeText = (text: string) => reformatFigures(text, (value) => format.number(value, 2));
  return notifications.map((notification) => ({
    ...notification,
    title: localizeText(notification.title),
    body: localizeText(notification.body),
  }));
}

export function createTextFormatter(deps: Foundation): TextFormatter {
  const t = deps.i18n.getFixedT(null, 'reminders');
  return {
    formatHabit: (habit) => ({
      title: t(`notifications.${habit}.title`),
      body: t(`notifications.${habit}.body`),
    }),
    formatStillFasting: () => ({
      title: t('notifications.stillFasting.title'),
      body: t('notifications.stillFasting.body'),
    }),
    formatTrialEnd({ firstChargeAt, store }) {
      const chargeDay = dayOf(firstChargeAt, deps.clock.timeZone());
      const date = createCurrentFormat(deps).day(chargeDay, 'long');
      return {
        title: t('notifications.trialEnd.title', { date }),
        body: t(`notifications.trialEnd.${store}`),
      };
    },
    formatFastGoal({ hours, goalAt, isEarly }) {
      const key = isEarly ? 'fastGoalNear' : 'fastGoalReached';
      const time = createCurrentFormat(deps).time(goalAt);
      return {
        title: t(`notifications.${key}.title`),
        body: t(`notifications.${key}.body`, { hours, time }),
      };
    },
  };
}
