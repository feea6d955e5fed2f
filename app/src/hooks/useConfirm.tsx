import { useCallback, useEffect, useId, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { useLayers } from '@/components/Layer';
import { SheetCard } from '@/components/Sheet/SheetCard';
import { Text } from '@/components/Text';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

function ConfirmDialog({
  question,
  answer,
}: {
  question: Question;
  answer: (yes: boolean) => void;
}) {
  const { t } = useTranslation();
  const { title, message, confirmLabel, cancelLabel = t('cancel'), destructive } = question;
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        onPress={() => answer(true)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => answer(false)} />
    </>
  );
  return (
    <SheetCard title={title} hideHeader footer={buttons} onClose={() => answer(false)}>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {!!message && (
        <Text color="secondary" align="center">
          {message}
        </Text>
      )}
    </SheetCard>
  );
}

/** Asks over the current page. Dismissing the question, or leaving the page, answers no. */
export function useConfirm() {
  const { show, remove } = useLayers();
  const id = useId();
  const dismiss = useRef<() => void>(undefined);
  useEffect(() => () => dismiss.current?.(), []);

  return useCallback(
    (question: Question) =>
      new Promise<boolean>((resolve) => {
        function answer(yes: boolean) {
          remove(id);
          resolve(yes);
        }
        dismiss.current?.();
        dismiss.current = () => answer(false);
        Keyboard.dismiss();
        show(id, { modal: true, children: <ConfirmDialog question={question} answer={answer} /> });
      }),
    [id, remove, show],
  );
}
