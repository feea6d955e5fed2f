import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useRuntime } from '@/runtime/context';

export function ClearConversationButton({ onCleared }: { onCleared: () => void }) {
  const { t } = useTranslation('coach');
  const { thread } = useRuntime().coach;
  const hasMessages = useStore(thread.store, (state) => Boolean(state.messages?.length));
  const confirm = useConfirm();
  const clearing = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('clear.title'),
      message: t('clear.message'),
      confirmLabel: t('clear.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await thread.deleteAllMessages();
    onCleared();
  });
  if (!hasMessages) return null;
  return <Button variant="danger" size="medium" label={t('clear.action')} onPress={clearing.run} />;
}
