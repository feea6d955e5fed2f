import { useHasAiConsent } from '@/features/consent/hooks';
import { useRequireAiConsent } from '@/features/consent/useRequireAiConsent';
import { useRemindersState } from '@/features/reminders/hooks';
import { useIsPro, usePaywall } from '@/features/subscription/hooks';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';

/** Props for the feature's switch. Enabling asks for Pro, consent and permission, in that order. */
export function useAiNotificationsToggle(onEnabled?: () => void) {
  const { aiNotifications, reminders } = useRuntime();
  const openPaywall = usePaywall();
  const requireConsent = useRequireAiConsent();
  const isPro = useIsPro();
  const hasConsent = useHasAiConsent();
  const isEnabled = useRemindersState().reminders.some(
    ({ kind, enabled }) => kind === 'ai' && enabled,
  );

  const toggle = useAction(async (enabled: boolean) => {
    if (!enabled) return aiNotifications.setEnabled(false);
    if (!isPro && !(await openPaywall('aiNotifications'))) return;
    if (!(await requireConsent())) return;
    await reminders.requestPermission();
    await aiNotifications.setEnabled(true);
    onEnabled?.();
  });
  return { value: isEnabled && isPro && hasConsent, onChange: toggle.run };
}
