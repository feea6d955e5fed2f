import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { durations, useTransition } from '@/styles/motion';
import { space } from '@/styles/tokens';
import type { StepName } from '../hooks/useOnboarding';

export function StepLayout({ stepName, children }: { stepName: StepName; children: ReactNode }) {
  const { t } = useTranslation('onboarding');
  const isNarrowWindow = useIsNarrowWindow();
  const title = t(`${stepName}.title`);
  const opacity = useTransition(1, { from: 0, duration: durations.sheet });
  const translateX = opacity.interpolate({ inputRange: [0, 1], outputRange: [space.xl, 0] });
  useAnnouncement(title);
  return (
    <Animated.View style={[styles.step, { opacity, transform: [{ translateX }] }]}>
      <View style={styles.heading}>
        <Text role="heading" variant={isNarrowWindow ? 'title' : 'display'}>
          {title}
        </Text>
        <Text color="secondary">{t(`${stepName}.subtitle`)}</Text>
      </View>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, gap: 10 },
  heading: { gap: 6, marginBottom: space.sm },
});
