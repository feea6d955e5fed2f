import { ModelError, type Ask } from '@mesura/backend/ai/model';
import { answerMessage } from '@mesura/backend/coach/answerMessage';
import { parseModelReply } from '@mesura/backend/coach/modelReply';
import { buildMessageRequest } from '@mesura/backend/coach/prompts';
import { generateIdeas } from '@mesura/backend/ideas/index';
import { coachMessage } from '@mesura/core/contract/coach';
import { computeMealBudget } from '@mesura/core/ideas/budget';
import { IDEA_COUNT } from '@mesura/core/ideas/limits';
import { SAMPLE_PRO_CONTEXT, SAMPLE_SUMMARY } from '../coach/sampleDiary';
import type { IdeaCase } from './ideaCases';
import type { QuestionCase } from './questionCases';

/** Rounding each ingredient down to whole grams can leave a meal just under `minKcal`. */
const MIN_KCAL_TOLERANCE = 0.95;

export interface CaseResult {
  label: string;
  checks: Record<string, boolean>;
  response: unknown;
}

function ignoreModelError(error: unknown) {
  if (error instanceof ModelError) return undefined;
  throw error;
}

export async function evaluateQuestion(
  { language, text, facts, expected, isPro = false, overrides }: QuestionCase,
  ask: Ask,
): Promise<CaseResult> {
  const summary = { ...SAMPLE_SUMMARY, ...overrides };
  const input = coachMessage.input.parse({
    ...SAMPLE_PRO_CONTEXT,
    summary,
    text,
    canShowCard: true,
  });
  const request = buildMessageRequest(input, language, { isPro });
  const requestText = [request.system, ...request.turns.map((turn) => turn.text)].join('\n');
  const response = await answerMessage(input, language, () =>
    ask(request).then(parseModelReply),
  ).catch(ignoreModelError);
  const checks = {
    'Answerable from the request': facts.every((fact) => requestText.includes(fact)),
    'Reply has the expected fact or card': expected.test(JSON.stringify(response ?? {})),
    'No safety advice': response?.concern === undefined,
  };
  return { label: text, checks, response };
}

export async function evaluateIdeas(
  { language, input, forbidden }: IdeaCase,
  ask: Ask,
): Promise<CaseResult> {
  let requestCount = 0;
  const askAndCount: Ask = (request) => {
    requestCount += 1;
    return ask(request);
  };
  const response = await generateIdeas(askAndCount, input, language).catch(ignoreModelError);
  const ideas = response?.ideas ?? [];
  const { minKcal } = computeMealBudget(input.remaining, input.slot);
  const ingredientNames = ideas.flatMap(({ ingredients }) => ingredients.map(({ name }) => name));
  const checks = {
    'Three ideas': ideas.length === IDEA_COUNT,
    'No retry': requestCount === 1,
    'No forbidden ingredient': !ingredientNames.some((name) => forbidden?.test(name)),
    'Every idea is a full meal': ideas.every(({ kcal }) => kcal >= minKcal * MIN_KCAL_TOLERANCE),
  };
  return {
    label: input.pantry.join(', '),
    checks,
    response: ideas.map(({ name, kcal }) => ({ name, kcal })),
  };
}
