import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { logError } from '@/errors/logError';
import { BenefitList } from '@/features/subscription/components/BenefitList';
import { useMembership } from '@/features/subscription/useMembership';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNavigator } from '@/navigation/useNavigator';
import { IconEmblem } from './Emblem';
import { HeroScreen } from './HeroScreen';

export function WelcomeToPro({ wasRestored }: { wasRestored: boolean }) {
  const { t } = useTranslation(['subscription', 'common']);
  const navigation = useNavigator();
  const membership = useMembership();
  const title = t(wasRestored ? 'welcome.restoredTitle' : 'welcome.title');
  useAnnouncement(title);
  useEffect(() => {
    notificationAsync(NotificationFeedbackType.Success).catch((error) =>
      logError('haptics', error),
    );
  }, []);

  return (
    <HeroScreen
      emblem={<IconEmblem icon={Check} />}
      title={title}
      message={t('welcome.message')}
      footer={<Button label={t('common:continue')} onPress={navigation.goBack} />}
    >
      <BenefitList />
      {membership && (
        <Text variant="caption" color="secondary" align="center">
          {`${t(`plans.${membership.plan}.name`)} · ${membership.statusText}`}
        </Text>
      )}
    </HeroScreen>
  );
}
