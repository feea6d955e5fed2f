import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { hasDiaryConflict } from '@/features/account';
import { useDiaryOwnerId, useSignedInAccount } from '@/features/account/hooks';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useRuntime } from '@/runtime/context';

export function DiaryConflictSheet() {
  const { t } = useTranslation('account');
  const { account } = useRuntime();
  const confirm = useConfirm();
  const signedInAccount = useSignedInAccount();
  const diaryOwnerId = useDiaryOwnerId();
  // One action for all three choices, so that only one of them can run at a time.
  const choice = useAction((applyChoice: () => Promise<void>) => applyChoice());

  async function confirmErase() {
    const isConfirmed = await confirm({
      title: t('conflict.eraseTitle'),
      message: t('conflict.eraseMessage'),
      confirmLabel: t('conflict.eraseConfirm'),
      destructive: true,
    });
    if (isConfirmed) await account.eraseDiary();
  }

  if (!hasDiaryConflict(diaryOwnerId, signedInAccount?.id)) return null;
  const buttons = (
    <>
      <Button label={t('conflict.keep')} onPress={() => choice.run(account.keepDiary)} />
      <Button
        variant="danger"
        label={t('conflict.erase')}
        onPress={() => choice.run(confirmErase)}
      />
    </>
  );
  return (
    <Sheet
      title={t('conflict.title')}
      footer={buttons}
      onClose={() => choice.run(account.cancelSignIn)}
    >
      <Text color="secondary">
        {t('conflict.message', { name: signedInAccount?.email ?? t('conflict.appleAccount') })}
      </Text>
    </Sheet>
  );
}
