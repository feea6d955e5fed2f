import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

type DiscardSubject = 'changes' | 'meal';

/** Asks whether to discard the unsaved `subject`. */
export function useConfirmDiscard(subject: DiscardSubject = 'changes') {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t(`discard.${subject}.title`),
      message: t(`discard.${subject}.message`),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    });
}

/** Asks before a `dirty` page is left. Call the function that it returns before leaving after a save. */
export function useLeaveGuard(dirty: boolean, subject?: DiscardSubject) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard(subject);
  const allowed = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (allowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return useCallback(() => {
    allowed.current = true;
  }, []);
}
