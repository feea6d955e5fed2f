import { generatedNotification, generateNotifications } from '@mesura/core/contract/notifications';
import { ModelError } from '../ai/model';
import { readJsonReply } from '../ai/readReply';
import type { Context } from '../context';
import { buildNotificationsRequest, modelReply } from './prompt';

/** Returns at most one valid notification per delivery. Throws if there is none at all. */
function parseNotifications(replyText: string, deliveryCount: number) {
  const candidates = readJsonReply(replyText, modelReply).notifications;
  const notifications = Array.from({ length: deliveryCount }, (_, index) => {
    const candidate = candidates.find((notification) => notification.index === index);
    return generatedNotification.safeParse(candidate).data;
  }).filter((notification) => notification !== undefined);
  if (notifications.length === 0) throw new ModelError('unusable');
  return notifications;
}

export function serveNotifications({ serve, metered }: Context) {
  serve(generateNotifications, (call) =>
    metered(call, 'notifications', async (ask) => {
      const replyText = await ask(buildNotificationsRequest(call.input, call.language));
      return { notifications: parseNotifications(replyText, call.input.deliveries.length) };
    }),
  );
}
