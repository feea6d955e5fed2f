import type { MealIdea } from '@mesura/core/contract/ideas';
import { listExhaustedMacros } from '@mesura/core/ideas/budget';
import { MIN_REMAINING_KCAL } from '@mesura/core/ideas/limits';
import type { Nutrients } from '@mesura/core/nutrition';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useDayEntries, useLogFeedback } from '@/features/diary/hooks';
import type { IdeaBatch } from '@/features/pantry';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import { IdeaCard } from './IdeaCard';

export function IdeaList({ batch, remaining }: { batch: IdeaBatch; remaining: Nutrients }) {
  const { t } = useTranslation(['pantry', 'common']);
  const { diary, pantry } = useRuntime();
  const { showLoggedToast } = useLogFeedback();
  const { data: entries = [] } = useDayEntries(batch.date);
  const logging = useAction(async (idea: MealIdea) => {
    showLoggedToast(await pantry.logIdea(idea, batch));
    await diary.show(batch.date);
  });

  function isLogged({ name, ingredients }: MealIdea) {
    // The diary stores an idea with one ingredient as a plain entry, without a meal name.
    const rowName = ingredients.length > 1 ? name : ingredients[0]?.name;
    return entries.some(
      (entry) =>
        entry.source === 'idea' &&
        entry.slot === batch.slot &&
        (entry.mealName ?? entry.name) === rowName,
    );
  }

  function getNotice() {
    if (batch.ideas.some(isLogged)) return null;
    if (remaining.kcal < MIN_REMAINING_KCAL) return t('ideas.targetReachedTitle');
    if (remaining.kcal < batch.remainingKcal) return t('ideas.outdated');
    const macroNames = listExhaustedMacros(remaining).map((macro) =>
      t(`common:macros.${macro}`).toLowerCase(),
    );
    return macroNames.length > 0 ? t('ideas.lowMacros', { macros: macroNames.join(', ') }) : null;
  }
  const notice = getNotice();

  return (
    <>
      {notice !== null && <Banner tone="green" message={notice} />}
      {batch.ideas.map((idea) => (
        <IdeaCard
          key={idea.name}
          idea={idea}
          isLogged={isLogged(idea)}
          onLog={() => logging.run(idea)}
        />
      ))}
    </>
  );
}
