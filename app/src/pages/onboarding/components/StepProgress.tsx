import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { STEP_NAMES } from '@/db/schema/onboarding';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { space } from '@/styles/tokens';

export function StepProgress({ stepIndex }: { stepIndex: number }) {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  return (
    <View style={[layout.spread, styles.progress]}>
      <View style={styles.dots}>
        {STEP_NAMES.map((name, index) => (
          <View
            key={name}
            style={[
              styles.dot,
              index < stepIndex && styles.completed,
              index === stepIndex && styles.current,
            ]}
          />
        ))}
      </View>
      <Text variant="secondary" color="secondary">
        {t('stepCounter', { current: stepIndex + 1, total: STEP_NAMES.length })}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  progress: { paddingVertical: space.md },
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.switchOff },
  completed: { backgroundColor: colors.mint },
  current: { width: 24, backgroundColor: colors.primary },
}));
