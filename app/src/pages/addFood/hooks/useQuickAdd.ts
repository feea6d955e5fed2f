import type { Placement } from '@mesura/core/diary/entry';
import type { Suggestion } from '@mesura/core/diary/quickAdd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { Change } from '@/features/diary/commit';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import { tick } from '@/styles/motion';

/** Logs `suggestion` any number of times, and undoes those changes in reverse order. */
export function useQuickAdd({ name, items, leftoversOf }: Suggestion, placement: Placement) {
  const { t } = useTranslation('addFood');
  const { diary } = useRuntime();
  const [changes, setChanges] = useState<Change[]>([]);

  const log = useAction(async () => {
    const logging = { ...placement, items, leftoversOf, mealName: name };
    const change = await diary.logOptimistically({ ...logging, source: 'recent' });
    setChanges((previous) => [...previous, change]);
    tick();
    AccessibilityInfo.announceForAccessibility(t(`addedTo.${placement.slot}`, { name }));
  });

  const undo = useAction(async () => {
    const lastChange = changes.at(-1);
    await lastChange?.undo();
    setChanges((previous) => previous.filter((change) => change !== lastChange));
  });

  return { loggedCount: changes.length, logSuggestion: log.run, undoLastChange: undo.run };
}
