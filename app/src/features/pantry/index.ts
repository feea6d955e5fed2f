import { mealIdeas, type MealIdea } from '@mesura/core/contract/ideas';
import type { Placement } from '@mesura/core/diary/entry';
import { MAX_PANTRY_ITEMS } from '@mesura/core/ideas/limits';
import { findNextSlot } from '@mesura/core/ideas/nextSlot';
import { createStore } from 'zustand';
import type { Foundation } from '@/runtime/foundation';
import type { CoachFeature } from '../coach';
import type { DiaryFeature } from '../diary';
import { createPantryItems } from './items';

export interface IdeaBatch extends Placement {
  ideas: MealIdea[];
  /** The remaining kcal that the ideas were scaled to. */
  remainingKcal: number;
}

export function createPantry(deps: Foundation & { coach: CoachFeature; diary: DiaryFeature }) {
  const { api, coach, diary, events, newId } = deps;
  const items = createPantryItems(deps);
  const ideaStore = createStore<{ batch: IdeaBatch | null }>(() => ({ batch: null }));
  let pendingRequest: AbortController | undefined;

  function clearIdeas() {
    pendingRequest?.abort();
    ideaStore.setState({ batch: null });
  }

  async function requestIdeas() {
    pendingRequest = new AbortController();
    const { signal } = pendingRequest;
    const { localTime, loggedMeals, remaining, restrictions } = await coach.buildSummary();
    const slot = findNextSlot(diary.slotNow(), loggedMeals);
    // An import can merge two pantries past the limit.
    const newestItems = (await items.readItems()).slice(-MAX_PANTRY_ITEMS);
    const pantry = newestItems.map(({ name, quantity }) => ({ name, quantity }));

    const input = { pantry, remaining, slot, restrictions, requestId: newId() };
    const result = await api.callWithModelTimeout(mealIdeas, input, { signal });
    if (result.ok) {
      const { ideas } = result.value;
      ideaStore.setState({
        batch: { ideas, date: localTime.date, slot, remainingKcal: remaining.kcal },
      });
    }
    return result;
  }

  return {
    ...items,
    ideaStore,
    requestIdeas,
    logIdea: ({ name, ingredients }: MealIdea, { date, slot }: Placement) =>
      diary.log({ date, slot, source: 'idea', mealName: name, items: ingredients }),
    load: async () => clearIdeas(),
    // Ideas from before the change may contain a food that is now excluded.
    start: () => events.on(['restrictionsChanged'], clearIdeas),
  };
}
