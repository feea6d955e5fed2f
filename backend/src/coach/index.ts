import { coachMessage, coachReview } from '@mesura/core/contract/coach';
import { readTextReply } from '../ai/readReply';
import type { Context } from '../context';
import { answerMessage } from './answerMessage';
import { parseModelReply } from './modelReply';
import { buildMessageRequest, buildReviewRequest } from './prompts';

export function serveCoach({ serve, metered }: Context) {
  serve(coachMessage, async (call) => {
    const { input } = call;
    const language = input.language ?? call.language;
    return answerMessage(input, language, () =>
      metered(call, 'coach', async (ask, plan) =>
        parseModelReply(await ask(buildMessageRequest(input, language, plan))),
      ),
    );
  });

  serve(coachReview, async (call) => {
    const request = buildReviewRequest(call.input, call.input.language ?? call.language);
    return {
      text: await metered(call, 'review', async (ask) => readTextReply(await ask(request))),
    };
  });
}
