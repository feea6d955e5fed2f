import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Asks whether to throw away what was typed. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    });
}

/** Asks before a `dirty` page is left. Call the function that it returns before leaving after a save. */
export function useLeaveGuard(dirty: boolean) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const allowed = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (allowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return useCallback(() => {
    allowed.current = true;
  }, []);
}
