import { mealIdeas, type MealIdeasInput } from '@mesura/core/contract/ideas';
import { createRestrictionCheck } from '@mesura/core/diet/restrictionCheck';
import { IDEA_COUNT, MIN_REMAINING_KCAL } from '@mesura/core/ideas/limits';
import { selectIdeas, type IdeaSelection } from '@mesura/core/ideas/selectIdeas';
import type { Language } from '@mesura/core/language';
import { z } from 'zod';
import { ModelError, type Ask } from '../ai/model';
import { readJsonReply } from '../ai/readReply';
import type { Context } from '../context';
import { HttpError } from '../http/HttpError';
import { buildIdeasRequest } from './prompt';

const candidateList = z.object({ ideas: z.array(z.unknown()).max(20) });

function removeRestrictedItems({ pantry, restrictions }: MealIdeasInput, language: Language) {
  const isRestricted = createRestrictionCheck(restrictions);
  return pantry.filter(
    (item) => !isRestricted(typeof item === 'string' ? item : item.name, language),
  );
}

export async function generateIdeas(ask: Ask, input: MealIdeasInput, language: Language) {
  const pantry = removeRestrictedItems(input, language);
  if (pantry.length === 0) {
    throw new HttpError(
      422,
      'empty_pantry',
      'Expected at least one pantry item that restrictions allow.',
    );
  }
  if (input.remaining.kcal < MIN_REMAINING_KCAL) {
    throw new HttpError(
      422,
      'target_reached',
      `Expected remaining.kcal of at least ${MIN_REMAINING_KCAL}.`,
    );
  }

  async function requestCandidates(previous?: IdeaSelection) {
    const request = buildIdeasRequest({ ...input, pantry }, language, previous);
    return readJsonReply(await ask(request), candidateList).ideas;
  }

  const candidates = await requestCandidates();
  const selection = selectIdeas(candidates, input, language);
  if (selection.ideas.length === IDEA_COUNT) return { ideas: selection.ideas };

  const retryCandidates = await requestCandidates(selection).catch((error: unknown) => {
    if (error instanceof HttpError && selection.ideas.length > 0) return [];
    throw error;
  });
  const { ideas } = selectIdeas([...candidates, ...retryCandidates], input, language);
  if (ideas.length === 0) throw new ModelError('unusable');
  return { ideas };
}

export function serveIdeas({ serve, metered }: Context) {
  serve(mealIdeas, (call) =>
    metered(call, 'ideas', (ask) => generateIdeas(ask, call.input, call.language)),
  );
}
