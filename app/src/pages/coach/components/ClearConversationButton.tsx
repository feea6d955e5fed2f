import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useRuntime } from '@/runtime/context';

export function ClearConversationButton({ onCleared }: { onCleared: () => void }) {
  const { t } = useTranslation('coach');
  const { thread } = useRuntime().coach;
  const hasMessages = useScreenStore(thread.store, (state) => Boolean(state.messages?.length));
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
