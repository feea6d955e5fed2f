import { DAY_MS, HOUR_MS } from '@mesura/core/days';
import type { FastProblem } from '@mesura/core/fasting/fast';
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
  const [problem, setProblem] = useState<FastProblem | null>(null);
  const allowLeaving = useLeaveGuard(!shallow(draft, initialDraft));

  function updateDraft(changes: Partial<FastDraft>) {
    setDraft({ ...draft, ...changes });
    setProblem(null);
  }

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  const { run: saveFast } = useAction(async () => {
    if (draft.endAt === null && !draft.id && !(await confirmSafetyNote())) return;
    // The stored zone is where the fast ended, so it is set when an active fast gets its end.
    const timeZone =
      initialDraft.endAt === null ? clock.timeZone() : (draft.timeZone ?? clock.timeZone());
    try {
      await fasting.save({ ...draft, timeZone });
      closeEditor();
    } catch (error) {
      if (!(error instanceof FastRefused)) throw error;
      setProblem(error.problem);
    }
  });

  const { run: deleteFast } = useAction(async (id: string) => {
    const deletedFast = await fasting.remove(id);
    if (deletedFast) {
      showToast({ message: t('editor.deleted'), undo: () => fasting.save(deletedFast) });
    }
    closeEditor();
  });

  return { draft, problem, updateDraft, saveFast, deleteFast };
}
