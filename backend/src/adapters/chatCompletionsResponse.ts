import { z } from 'zod';
import { ModelError } from '../ai/model';
import { withoutReasoning } from '../ai/readReply';

/** OpenAI's, Anthropic's and Gemini's values. Gemini may append a category after a colon. */
const REFUSAL_FINISH_REASON = /^(content_filter|refusal|SAFETY|PROHIBITED_CONTENT)\b/;
/** The `error.code` of a prompt that Azure's or OpenAI's content filter rejects. */
const REFUSAL_ERROR_CODES = ['content_filter', 'content_policy_violation', 'invalid_prompt'];

const completion = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      // Gemini omits the message of a filtered reply.
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).nullish(),
    }),
  ),
});

const optionalText = z.string().optional().catch(undefined);
const errorBody = z.object({
  error: z.object({
    message: optionalText,
    code: optionalText,
    param: optionalText,
    status: optionalText,
    type: optionalText,
  }),
});

/** A response other than 200. Its message may quote the request, so only its fields are logged. */
export class ProviderStatusError extends Error {
  readonly code?: string;
  readonly param?: string;

  constructor(
    readonly status: number,
    body: unknown,
  ) {
    // Gemini wraps the body in an array, and names the error in `status` beside a numeric `code`.
    const error = errorBody.safeParse(Array.isArray(body) ? body[0] : body).data?.error;
    super(`The provider responded with status ${status}: ${error?.message ?? 'no error.message'}`);
    this.code = error?.code ?? error?.status ?? error?.type;
    this.param = error?.param;
  }

  get isRefusal() {
    return REFUSAL_ERROR_CODES.includes(this.code ?? '');
  }
}

/** A response with status 200 whose text is missing, truncated or refused. */
export class IncompleteReplyError extends Error {
  constructor(readonly finishReason?: string) {
    super(`Expected a complete reply, received finish_reason ${finishReason ?? 'null'}`);
  }
}

export function extractText(body: unknown): string {
  const choice = completion.safeParse(body).data?.choices[0];
  // The log accepts identifiers only.
  const finishReason = choice?.finish_reason?.replaceAll(' ', '');
  if (choice?.message?.refusal || REFUSAL_FINISH_REASON.test(finishReason ?? '')) {
    throw new ModelError('refusal', new IncompleteReplyError(finishReason));
  }
  const text = withoutReasoning(choice?.message?.content ?? '');
  if (!text || finishReason === 'length') {
    throw new ModelError('unusable', new IncompleteReplyError(finishReason));
  }
  return text;
}
