import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { useTodayIntake } from '../../hooks/useTodayIntake';
import { IntakePreview } from './IntakePreview';

export function NotificationsPreview() {
  const { t } = useTranslation('paywall');
  const styles = useStyles();
  const format = useFormat();
  const { eatenProteinG, targetProteinG } = useTodayIntake();
  const remainingProteinG = targetProteinG - eatenProteinG;
  const textKey = remainingProteinG > 0 ? 'proteinRemaining' : 'proteinReached';
  return (
    <IntakePreview
      title={t('aiNotifications.title')}
      message={t('aiNotifications.message')}
      lockedText={t('aiNotifications.locked')}
    >
      <View accessible style={styles.notification}>
        <Logo size={32} />
        <View style={layout.fill}>
          <Text variant="secondary" weight="semibold">
            {t(`aiNotifications.${textKey}.title`, { protein: format.grams(remainingProteinG, 0) })}
          </Text>
          <Text variant="caption" color="secondary">
            {t(`aiNotifications.${textKey}.body`)}
          </Text>
        </View>
      </View>
    </IntakePreview>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  notification: {
    ...layout.row,
    gap: 10,
    padding: space.md,
    borderRadius: radius.inset,
    backgroundColor: colors.card,
  },
}));
