import { mealIdeas, type MealIdeasInput } from '@mesura/core/contract/ideas';
import { createRestrictionCheck } from '@mesura/core/diet/restrictionCheck';
import { IDEA_COUNT, MIN_REMAINING_KCAL } from '@mesura/core/ideas/limits';
import { selectIdeas } from '@mesura/core/ideas/selectIdeas';
import type { Language } from '@mesura/core/language';
import { z } from 'zod';
import { ModelError, type Ask } from '../ai/model';
import { readJsonReply } from '../ai/readReply';
import type { Context } from '../context';
import { HttpError } from '../http/HttpError';
import { buildIdeasRequest } from './prompt';

const MAX_ATTEMPT_COUNT = 2;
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

  const request = buildIdeasRequest({ ...input, pantry }, language);
  const candidates: unknown[] = [];
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
    candidates.push(...readJsonReply(await ask(request), candidateList).ideas);
    const ideas = selectIdeas(candidates, input, language);
    if (ideas.length === IDEA_COUNT) return { ideas };
  }
  throw new ModelError('unusable');
}

export function serveIdeas({ serve, metered }: Context) {
  serve(mealIdeas, (call) =>
    metered(call, 'ideas', (ask) => generateIdeas(ask, call.input, call.language)),
  );
}
