import { useTranslation } from 'react-i18next';
import { LegalLinks } from '@/components/subscription/LegalLinks';
import { Text } from '@/components/Text';

export function LegalFooter() {
  const { t } = useTranslation('onboarding');
  return (
    <>
      <Text variant="caption" color="secondary" align="center">
        {t('welcome.privacyNotice')}
      </Text>
      <LegalLinks />
    </>
  );
}
