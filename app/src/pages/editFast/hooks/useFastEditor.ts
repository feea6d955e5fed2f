import { DAY_MS, HOUR_MS } from '@mesura/core/days';
import { goalAt, isLikelyForgotten, type FastProblem } from '@mesura/core/fasting/fast';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { showToast } from '@/components/Toast';
import { FastRefused, type FastDraft } from '@/features/fasting';
import { useSafetyNote } from '@/features/fasting/hooks';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';

/** Without `fast`, the initial draft is a completed fast that ended 24 h ago. */
export function useFastEditor(fast?: FastDraft) {
  const { t } = useTranslation('fasting');
  const { clock, fasting } = useRuntime();
  const navigation = useNavigator();
  const confirmSafetyNote = useSafetyNote();

  function createPastFast(): FastDraft {
    const { plan } = fasting.store.getState();
    const endAt = clock.now() - DAY_MS;
    return { ...plan, startAt: endAt - plan.targetHours * HOUR_MS, endAt };
  }

  const [initialDraft] = useState(fast ?? createPastFast);
  const [draft, setDraft] = useState(initialDraft);
  const [canBeActive] = useState(() => {
    const { latest } = fasting.store.getState();
    return initialDraft.endAt === null || (latest !== null && initialDraft.id === latest.id);
  });
  const [problem, setProblem] = useState<FastProblem | null>(null);
  const allowLeaving = useLeaveGuard(!shallow(draft, initialDraft));

  function updateDraft(changes: Partial<FastDraft>) {
    setDraft({ ...draft, ...changes });
    setProblem(null);
  }

  function setIsActive(isActive: boolean) {
    const likelyEndAt = isLikelyForgotten(draft, clock.now()) ? goalAt(draft) : clock.now();
    updateDraft({ endAt: isActive ? null : (initialDraft.endAt ?? likelyEndAt) });
  }

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  const { run: saveFast } = useAction(async () => {
    if (draft.endAt === null && !draft.id && !(await confirmSafetyNote())) return;
    try {
      await fasting.save(draft);
      closeEditor();
    } catch (error) {
      if (!(error instanceof FastRefused)) throw error;
      setProblem(error.problem);
    }
  });

  const { run: deleteFast } = useAction(async (id: string) => {
    const deletedFast = await fasting.remove(id);
    if (deletedFast) {
      showToast({ message: t('editor.deleted'), undo: () => fasting.restore(deletedFast) });
    }
    closeEditor();
  });

  return { draft, problem, canBeActive, updateDraft, setIsActive, saveFast, deleteFast };
}
