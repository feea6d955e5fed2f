import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useStore } from 'zustand';
import { useSetting } from '@/db/settings';
import { OnboardingPage } from '@/pages/onboarding';
import { WelcomePage } from '@/pages/welcome';
import { useRuntime } from '@/runtime/context';
import { PageFrame } from './PageFrame';
import type { RouteParams } from './params';
import { getDefaultPresentation, screens, type ScreenEntry } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator() {
  const { onboarding, profile, session } = useRuntime();
  const pastWelcome = useSetting(session.pastWelcome);
  const onboarded = useStore(profile.store, (state) => state.profile !== null);
  const stage = !pastWelcome ? 'welcome' : onboarded ? 'diary' : 'onboarding';

  return (
    <Stack.Navigator
      screenOptions={({ navigation, route }) => ({
        headerShown: false,
        // The full-screen back swipe, on by default from iOS 26, would cancel ruler and slider drags.
        fullScreenGestureEnabled: false,
        presentation: getDefaultPresentation(navigation.getState().routes, route.key),
      })}
      screenLayout={({ children }) => <PageFrame>{children}</PageFrame>}
    >
      {stage === 'welcome' && <Stack.Screen name="Welcome" component={WelcomePage} />}
      {stage === 'onboarding' && (
        <Stack.Screen
          name="Onboarding"
          component={OnboardingPage}
          initialParams={{ stepName: onboarding.store.getState().stepName }}
          getId={({ params }) => params.stepName}
          options={{ animation: 'slide_from_right' }}
        />
      )}
      {stage === 'diary' && <Stack.Screen name="Tabs" component={Tabs} />}
      <Stack.Group navigationKey={stage}>
        {Object.entries<ScreenEntry<never>>(screens)
          .filter(([, screen]) => stage === 'diary' || screen.beforeOnboarding)
          .map(([name, { page, options }]) => (
            <Stack.Screen
              key={name}
              name={name as keyof RouteParams}
              getComponent={page as () => ComponentType}
              options={options}
            />
          ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
