import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import type { StepName } from '@/db/schema/onboarding';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { space } from '@/styles/tokens';

export function StepLayout({ stepName, children }: { stepName: StepName; children: ReactNode }) {
  const { t } = useTranslation('onboarding');
  const isNarrowWindow = useIsNarrowWindow();
  const title = t(`${stepName}.title`);
  useAnnouncement(useIsFocused() ? title : null);
  return (
    <View style={styles.step}>
      <View style={styles.heading}>
        <Text role="heading" variant={isNarrowWindow ? 'title' : 'display'}>
          {title}
        </Text>
        <Text color="secondary">{t(`${stepName}.subtitle`)}</Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, gap: 10 },
  heading: { gap: 6, marginBottom: space.sm },
});
