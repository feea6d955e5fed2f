import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { layout } from '@/styles/layout';
import type { StepProps } from '../hooks/useOnboarding';

export function StepButtons({ onboarding }: StepProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { stepName, showErrors, isChoiceMissing, isSaving, goBack, goForward } = onboarding;
  const hasConfirmLabel = stepName === 'targets' || stepName === 'permissions';
  return (
    <View style={layout.stack}>
      <FieldError
        message={showErrors && isChoiceMissing ? t('choiceRequired') : null}
        align="center"
      />
      <View style={layout.row}>
        <Button
          label={t('common:back')}
          variant="secondary"
          disabled={isSaving}
          onPress={goBack}
          style={styles.backButton}
        />
        <Button
          label={hasConfirmLabel ? t(`${stepName}.confirm`) : t('common:continue')}
          busy={isSaving}
          onPress={goForward}
          style={layout.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ backButton: { minWidth: '30%' } });
