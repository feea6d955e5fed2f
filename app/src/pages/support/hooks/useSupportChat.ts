import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiResult } from '@/api/failure';
import { showToast } from '@/components/Toast';
import type { ChatMessage } from '@/db/schema/chat';
import { logError } from '@/errors/logError';
import { useFailureMessage } from '@/features/subscription/useFailureMessage';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRuntime } from '@/runtime/context';

export function useSupportChat() {
  const { t } = useTranslation();
  const { support } = useRuntime();
  const getFailureMessage = useFailureMessage();
  const [draft, setDraft] = useState('');
  const [attachedLog, setAttachedLog] = useState<string | null>(null);
  useLeaveGuard(draft.trim() !== '');

  useFocusEffect(
    useCallback(() => {
      support.setThreadVisible(true).catch((error) => logError('support.openThread', error));
      return () => void support.setThreadVisible(false);
    }, [support]),
  );

  function reportFailure(result: ApiResult<unknown>) {
    // The page's banner already reports the offline state.
    if (!result.ok && result.failure.kind !== 'offline')
      showToast(getFailureMessage(result.failure));
  }

  async function sendDraft() {
    setDraft('');
    setAttachedLog(null);
    try {
      reportFailure(await support.send(draft, attachedLog));
    } catch (error) {
      logError('support.send', error);
      // The message could not be stored, so the input is its only copy.
      setDraft((typedSince) => draft + typedSince);
      setAttachedLog(attachedLog);
      showToast(t('saveFailed'));
    }
  }

  async function retryMessage(message: ChatMessage) {
    reportFailure(await support.retryMessage(message));
  }

  return { draft, setDraft, attachedLog, setAttachedLog, sendDraft, retryMessage };
}
