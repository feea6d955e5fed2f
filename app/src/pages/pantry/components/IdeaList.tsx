import type { MealIdea } from '@mesura/core/contract/ideas';
import { listExhaustedMacros } from '@mesura/core/ideas/budget';
import { IDEA_COUNT, MIN_REMAINING_KCAL } from '@mesura/core/ideas/limits';
import type { Nutrients } from '@mesura/core/nutrition';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useLogFeedback } from '@/features/diary/hooks';
import type { CurrentIdeas } from '@/features/pantry/ideas';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import { IdeaCard } from './IdeaCard';

export function IdeaList({ batch, remaining }: { batch: CurrentIdeas; remaining: Nutrients }) {
  const { t } = useTranslation(['pantry', 'common']);
  const { diary, pantry } = useRuntime();
  const { showLoggedToast } = useLogFeedback();
  const logging = useAction(async (idea: MealIdea) => {
    showLoggedToast(await pantry.logIdea(idea, batch));
    await diary.show(batch.date);
  });

  function getNotice() {
    if (remaining.kcal < MIN_REMAINING_KCAL) return t('ideas.targetReachedTitle');
    if (batch.items.some(({ isResized }) => isResized)) return t('ideas.resized');
    if (batch.items.length < IDEA_COUNT) return t('ideas.fewer', { count: batch.items.length });
    const macroNames = listExhaustedMacros(remaining).map((macro) =>
      t(`common:macros.${macro}`).toLowerCase(),
    );
    return macroNames.length > 0 ? t('ideas.lowMacros', { macros: macroNames.join(', ') }) : null;
  }
  const notice = getNotice();

  return (
    <>
      {notice !== null && <Banner tone="green" message={notice} />}
      {batch.items.map(({ idea, isLogged }) => (
        <IdeaCard
          key={idea.name}
          idea={idea}
          remaining={remaining}
          isLogged={isLogged}
          onLog={() => logging.run(idea)}
        />
      ))}
    </>
  );
}
