import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { Picture } from '@/components/Picture';
import { logError } from '@/errors/logError';
import { useMembership } from '@/features/subscription/useMembership';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { PaywallReason } from '@/navigation/params';
import { useNavigator } from '@/navigation/useNavigator';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { BenefitGrid } from './BenefitGrid';
import { Headline } from './Headline';
import { HeroScreen } from './HeroScreen';
import { SetupList } from './SetupList';

export function WelcomeToPro({
  reason,
  wasRestored,
}: {
  reason: PaywallReason;
  wasRestored: boolean;
}) {
  const { t } = useTranslation(['paywall', 'subscription', 'common']);
  const navigation = useNavigator();
  const membership = useMembership();
  const title = t(wasRestored ? 'welcome.restoredTitle' : 'welcome.title');
  const message = membership
    ? `${t(`subscription:plans.${membership.plan}.name`)} · ${membership.statusText}`
    : '';
  useAnnouncement(title);
  useEffect(() => {
    notificationAsync(NotificationFeedbackType.Success).catch((error) =>
      logError('haptics', error),
    );
  }, []);

  return (
    <HeroScreen
      hero={
        <View style={styles.hero}>
          <Picture name="partyPopper" size={64} />
          <Headline title={title} message={message} />
        </View>
      }
      footer={<Button label={t('common:continue')} onPress={navigation.goBack} />}
    >
      <SetupList reason={reason} />
      <ListGroup title={t('welcome.unlocked')}>
        <View style={styles.benefits}>
          <BenefitGrid ids={['scans', 'coach', 'checkIn', 'ideas']} />
        </View>
      </ListGroup>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  hero: {
    ...layout.centre,
    flexGrow: 1,
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xxl,
  },
  benefits: { paddingVertical: 14 },
});
