import { mealIdeas } from '@mesura/core/contract/ideas';
import { generatedNotification, generateNotifications } from '@mesura/core/contract/notifications';
import { createRestrictionCheck } from '@mesura/core/diet/restrictionCheck';
import { NO_RESTRICTIONS } from '@mesura/core/diet/restrictions';
import { ModelError } from '../ai/model';
import { readJsonReply } from '../ai/readReply';
import type { Context } from '../context';
import { buildNotificationsRequest, modelReply } from './prompt';

const summaryRestrictions = mealIdeas.input.pick({ restrictions: true });

/** Returns at most one valid notification per delivery. */
export function parseNotifications(replyText: string, deliveryCount: number) {
  const candidates = readJsonReply(replyText, modelReply).notifications;
  return Array.from({ length: deliveryCount }, (_, index) => {
    const candidate = candidates.find((notification) => notification.index === index);
    return generatedNotification.safeParse(candidate).data;
  }).filter((notification) => notification !== undefined);
}

export function serveNotifications({ serve, metered }: Context) {
  serve(generateNotifications, (call) =>
    metered(call, 'notifications', async (ask) => {
      const { input, language } = call;
      const restrictions = summaryRestrictions.safeParse(input.summary).data?.restrictions;
      const namesExcludedFood = createRestrictionCheck(restrictions ?? NO_RESTRICTIONS);
      const replyText = await ask(buildNotificationsRequest(input, language));
      const notifications = parseNotifications(replyText, input.deliveries.length).filter(
        ({ title, body }) => !namesExcludedFood(`${title}. ${body}`, language),
      );
      if (notifications.length === 0) throw new ModelError('unusable');
      return { notifications };
    }),
  );
}
