import { useTranslation } from 'react-i18next';
import { PromptCard } from '@/components/PromptCard';
import { useIsAiConsentOutdated } from '@/features/consent/hooks';
import { useRequireAiConsent } from '@/features/consent/useRequireAiConsent';
import { useIsPro } from '@/features/subscription/hooks';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';

/** Other AI features ask for consent when they are used. AI notifications would stop unnoticed. */
export function OutdatedConsentCard() {
  const { t } = useTranslation('settings');
  const { aiNotifications, reminders } = useRuntime();
  const isPro = useIsPro();
  const isOutdated = useIsAiConsentOutdated();
  const isEnabled = useScreenStore(reminders.store, (state) =>
    state.reminders.some(({ kind, enabled }) => kind === 'ai' && enabled),
  );
  const renewConsent = useAction(useRequireAiConsent());
  const disableNotifications = useAction(() => aiNotifications.setEnabled(false));
  if (!isPro || !isOutdated || !isEnabled) return null;

  return (
    <PromptCard
      picture="hourglass"
      title={t('outdatedConsent.title')}
      message={t('outdatedConsent.message')}
      primaryAction={{ label: t('outdatedConsent.review'), onPress: renewConsent.run }}
      secondaryAction={{ label: t('outdatedConsent.turnOff'), onPress: disableNotifications.run }}
    />
  );
}
