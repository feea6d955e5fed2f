import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { STEP_NAMES, type StepName } from '@/db/schema/onboarding';
import { useAction } from '@/hooks/useAction';
import { useBackButton } from '@/hooks/useBackButton';
import type { PageProps } from '@/navigation/params';
import { useRuntime } from '@/runtime/context';

/** Each step is a route of the native stack, which provides the back swipe. */
export function useStepNavigation({ navigation, route }: PageProps<'Onboarding'>) {
  const { onboarding, session } = useRuntime();
  const { stepName } = route.params;
  const stepIndex = STEP_NAMES.indexOf(stepName);
  const returnToWelcome = useAction(() => session.pastWelcome.set(false));

  useFocusEffect(useCallback(() => void onboarding.setStep(stepName), [onboarding, stepName]));

  // After a restart the resumed step is the only route, so the earlier steps are inserted below it.
  useEffect(() => {
    if (stepIndex === 0 || navigation.canGoBack()) return;
    const earlierRoutes = STEP_NAMES.slice(0, stepIndex).map((name) => ({
      name: route.name,
      params: { stepName: name },
    }));
    navigation.reset({ index: stepIndex, routes: [...earlierRoutes, route] });
  }, [navigation, route, stepIndex]);

  function openStep(name: StepName) {
    Keyboard.dismiss();
    navigation.navigate('Onboarding', { stepName: name });
  }

  function goBack() {
    const previousStep = STEP_NAMES[stepIndex - 1];
    if (previousStep) navigation.popTo('Onboarding', { stepName: previousStep });
    else void returnToWelcome.run();
  }
  useBackButton(true, goBack);

  return { stepName, stepIndex, openStep, goBack };
}
