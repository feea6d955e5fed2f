import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import { getTargetSnapshot } from '.';
import { useProfile } from './useProfile';

/** An undoable action that replaces the targets with those computed for `weightKg`. */
export function useResetTargets(weightKg: number) {
  const { t } = useTranslation('settings');
  const { profile } = useRuntime();
  const currentProfile = useProfile();
  return useAction(async () => {
    const previousValues = getTargetSnapshot(currentProfile);
    await profile.resetTargets(weightKg);
    showToast({ message: t('goals.updated'), undo: () => profile.update(previousValues) });
  });
}
