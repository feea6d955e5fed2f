import { FIX_MAX_LENGTH } from '@mesura/core/recognition/limits';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useIsPro } from '@/features/subscription/hooks';
import { useFailureMessage } from '@/features/subscription/useFailureMessage';
import type { MealFix } from './useMealFix';

export function FixSheet({ fix }: { fix: MealFix }) {
  const { t } = useTranslation(['review', 'scan']);
  const formatFailure = useFailureMessage();
  const isPro = useIsPro();
  const { failure, freeCount, submit } = fix;
  const allowanceHint = freeCount > 0 ? t('fix.free', { count: freeCount }) : t('fix.charged');

  function getErrorMessage() {
    if (!failure) return undefined;
    if (failure.kind === 'unchanged') return t(isPro ? 'fix.unchanged' : 'fix.unchangedFree');
    if (failure.kind === 'expiredPhoto') return t('scan:failure.expired.message');
    if (failure.kind === 'unreadablePhoto') return t('scan:failure.unreadablePhoto');
    const isModelFailure = failure.kind === 'rejected' || failure.kind === 'unavailable';
    return isModelFailure ? t('fix.failed') : formatFailure(failure);
  }

  return (
    <Sheet
      visible={fix.isOpen}
      title={t('fix.title')}
      onClose={fix.close}
      footer={
        <Button
          label={t('fix.submit')}
          busy={submit.busy}
          disabled={!fix.words.trim()}
          onPress={submit.run}
        />
      }
    >
      <Text color="secondary">{t('fix.explanation')}</Text>
      <Field
        label={t('fix.label')}
        placeholder={t('fix.placeholder')}
        hint={isPro ? undefined : allowanceHint}
        error={getErrorMessage()}
        value={fix.words}
        onChangeText={fix.setWords}
        readOnly={submit.busy}
        maxLength={FIX_MAX_LENGTH}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
