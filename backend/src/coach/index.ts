import { needsProfessionalAdvice, PROFESSIONAL_ADVICE } from '@mesura/core/coach/safety';
import { coachMessage, coachReview } from '@mesura/core/contract/coach';
import { readTextReply } from '../ai/readReply';
import type { Context } from '../context';
import { HttpError } from '../http/HttpError';
import { buildMessageRequest, buildReviewRequest } from './prompts';

export function serveCoach({ serve, metered }: Context) {
  serve(coachMessage, async (call) => {
    const { input } = call;
    const language = input.language ?? call.language;
    const requestReply = () =>
      metered(call, 'coach', async (ask, { isPro }) => {
        const recentDays = isPro ? input.recentDays : undefined;
        return readTextReply(await ask(buildMessageRequest({ ...input, recentDays }, language)));
      });
    if (!needsProfessionalAdvice(input.text)) return { text: await requestReply() };

    const advice = PROFESSIONAL_ADVICE[language];
    try {
      return { text: `${advice}\n\n${await requestReply()}` };
    } catch (error) {
      // The advice is returned even when the allowance is exhausted or the model fails.
      if (error instanceof HttpError) return { text: advice };
      throw error;
    }
  });

  serve(coachReview, async (call) => {
    const request = buildReviewRequest(call.input, call.input.language ?? call.language);
    return {
      text: await metered(call, 'review', async (ask) => readTextReply(await ask(request))),
    };
  });
}
