import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { useHasAiConsent } from '@/features/consent/hooks';
import { useRequireAiConsent } from '@/features/consent/useRequireAiConsent';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';

export function AiConsentRow() {
  const { t } = useTranslation('scan');
  const { consent } = useRuntime();
  const isGranted = useHasAiConsent();
  const requireAiConsent = useRequireAiConsent();
  const setGranted = useAction((value: boolean) => (value ? requireAiConsent() : consent.revoke()));
  return (
    <ListRow
      icon={ShieldCheck}
      title={t('consent.setting.title')}
      subtitle={t(isGranted ? 'consent.setting.granted' : 'consent.setting.revoked')}
      toggle={{ value: isGranted, onChange: setGranted.run }}
    />
  );
}
