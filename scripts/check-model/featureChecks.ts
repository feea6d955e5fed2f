import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { AiFeature } from '@mesura/backend/ai/features';
import { ModelError, type Ask } from '@mesura/backend/ai/model';
import { readTextReply } from '@mesura/backend/ai/readReply';
import { generateFocus } from '@mesura/backend/checkIn/index';
import { parseModelReply } from '@mesura/backend/coach/modelReply';
import { buildMessageRequest, buildReviewRequest } from '@mesura/backend/coach/prompts';
import { generateIdeas } from '@mesura/backend/ideas/index';
import { parseLabel } from '@mesura/backend/label/parseLabel';
import { buildLabelRequest } from '@mesura/backend/label/prompt';
import { parseNotifications } from '@mesura/backend/notifications/index';
import { buildNotificationsRequest } from '@mesura/backend/notifications/prompt';
import { recognizeMeal } from '@mesura/backend/scan/recognizeMeal';
import { checkInFocus } from '@mesura/core/contract/checkIn';
import { coachMessage, coachReview } from '@mesura/core/contract/coach';
import { mealIdeas } from '@mesura/core/contract/ideas';
import { generateNotifications } from '@mesura/core/contract/notifications';

const language = 'en';
const eaten = { kcal: 1100, proteinG: 70, carbsG: 115, fatG: 40 };
const remaining = { kcal: 1100, proteinG: 80, carbsG: 130, fatG: 30 };
const target = { kcal: 2200, proteinG: 150, carbsG: 245, fatG: 70 };
const fasting = { targetHours: 16, elapsedHours: null, streakDays: 0 };
const summary = { goal: 'fat_loss', target, eaten, remaining, fasting };

const readImage = (fileName: string) => readFileSync(path.join(__dirname, fileName));

/** Runs each feature's production request and reply validation on invented input. */
export const featureChecks: Record<AiFeature, (ask: Ask) => Promise<unknown>> = {
  scan: (ask) => recognizeMeal(ask, { language, note: 'My lunch' }, readImage('meal.jpg')),

  fix(ask) {
    const fix = {
      words: 'The rice was 200 g',
      items: [{ id: '1', name: 'White rice', grams: 150 }],
    };
    return recognizeMeal(ask, { language, fix }, readImage('meal.jpg'));
  },

  label: async (ask) => parseLabel(await ask(buildLabelRequest(readImage('label.jpg')))),

  describe: (ask) => recognizeMeal(ask, { language, description: 'Salmon with rice' }),

  async coach(ask) {
    const input = coachMessage.input.parse({ summary, text: 'What is good for dinner?' });
    return parseModelReply(await ask(buildMessageRequest(input, language)));
  },

  async review(ask) {
    const day = { date: '2027-01-06', targetKcal: target.kcal, eaten, fastedHours: 16, weight: 80 };
    const input = coachReview.input.parse({ summary, recentDays: [day] });
    return readTextReply(await ask(buildReviewRequest(input, language)));
  },

  checkIn(ask) {
    const meals = [
      { slot: 'breakfast', kcal: 450, proteinG: 14 },
      { slot: 'lunch', kcal: 850, proteinG: 56 },
      { slot: 'dinner', kcal: 840, proteinG: 60 },
    ];
    const averages = { fullDayCount: 6, eaten: { kcal: 2140, proteinG: 130 }, target, meals };
    const input = { goal: 'fat_loss', averages, fastDayCount: 5, weightChange: -0.4 };
    return generateFocus(ask, checkInFocus.input.parse(input), language);
  },

  ideas(ask) {
    const pantry = ['Eggs', 'Chicken breast', 'Rice', 'Broccoli', 'Tomatoes'];
    return generateIdeas(ask, mealIdeas.input.parse({ pantry, remaining }), language);
  },

  async notifications(ask) {
    const deliveries = [{ day: 'today', time: '18:30', isFasting: false }];
    const input = generateNotifications.input.parse({ summary, deliveries });
    const replyText = await ask(buildNotificationsRequest(input, language));
    const notifications = parseNotifications(replyText, deliveries.length);
    if (notifications.length === 0) throw new ModelError('unusable');
  },
};
