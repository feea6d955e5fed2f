import { generatedNotification, generateNotifications } from '@mesura/core/contract/notifications';
import { createRestrictionCheck } from '@mesura/core/diet/restrictionCheck';
import { ModelError } from '../ai/model';
import { readJsonReply } from '../ai/readReply';
import { parseRestrictions } from '../coach/parseRestrictions';
import type { Context } from '../context';
import { buildNotificationsRequest, modelReply } from './prompt';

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
      const namesExcludedFood = createRestrictionCheck(parseRestrictions(input.summary));
      const replyText = await ask(buildNotificationsRequest(input, language));
      const notifications = parseNotifications(replyText, input.deliveries.length).filter(
        ({ title, body }) => !namesExcludedFood(`${title}. ${body}`, language),
      );
      if (notifications.length === 0) throw new ModelError('unusable');
      return { notifications };
    }),
  );
}
