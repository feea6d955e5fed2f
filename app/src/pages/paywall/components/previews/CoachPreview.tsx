import { PRO_DAILY_COACH } from '@mesura/core/limits';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { useMeterHeadline } from '../../hooks/useMeterHeadline';
import { useTodayIntake } from '../../hooks/useTodayIntake';
import { IntakePreview } from './IntakePreview';

export function CoachPreview() {
  const { t } = useTranslation('paywall');
  const styles = useStyles();
  const headline = useMeterHeadline('coach');
  const protein = useFormat().grams(useTodayIntake().targetProteinG, 0);
  return (
    <IntakePreview {...headline} lockedText={t('coach.locked', { limit: PRO_DAILY_COACH })}>
      <View style={styles.thread}>
        <View style={[styles.bubble, styles.question]}>
          <Text variant="secondary" weight="medium" color="forestDeep">
            {t('coach.question', { protein })}
          </Text>
        </View>
        <View style={[styles.bubble, styles.reply]}>
          <Text variant="secondary">{t('coach.reply')}</Text>
        </View>
      </View>
    </IntakePreview>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  thread: { gap: 6 },
  bubble: { paddingVertical: 7, paddingHorizontal: space.md, borderRadius: radius.inset },
  question: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.forestAccent,
  },
  reply: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    backgroundColor: colors.card,
  },
}));
