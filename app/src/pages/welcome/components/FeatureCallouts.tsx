import Timer from 'lucide-react-native/icons/timer';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { PictureTile } from '@/components/Picture';
import { Arc } from '@/components/Ring/Arc';
import { Text } from '@/components/Text';
import { MacroLine } from '@/features/foods/components/MacroLine';
import { useFormat } from '@/hooks/useFormat';
import { makeStyles, useTheme } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

const ILLUSTRATED_MEAL = { kcal: 650, proteinG: 38, carbsG: 53, fatG: 32 };

export function FeatureCallouts() {
  const { t } = useTranslation('onboarding');
  const { colors } = useTheme();
  const styles = useStyles();
  const format = useFormat();
  return (
    <>
      <View style={[styles.callout, { top: '3%', left: 0 }]}>
        <Arc
          share={0.48}
          size={42}
          stroke={6}
          color={colors.mint}
          trackColor={colors.greenTint}
          durationMs={0}
        />
        <View>
          <Text variant="heading">{format.number(1149)}</Text>
          <Text variant="caption" color="secondary">
            {t('welcome.kcalLeft')}
          </Text>
        </View>
      </View>
      <View style={[styles.callout, { top: '14%', right: 0 }]}>
        <Icon icon={Timer} size={16} color="green" />
        <Text variant="secondary" weight="semibold">
          {t('welcome.fastLeft')}
        </Text>
      </View>
      <View style={[styles.callout, { bottom: '27%', right: 0 }]}>
        <Icon icon={TrendingDown} size={16} color="green" />
        <Text variant="secondary" weight="semibold">
          {format.weightChange(-1.8)}
        </Text>
      </View>
      <View style={[styles.callout, { bottom: '5%', left: 0 }]}>
        <PictureTile name="fish" />
        <View>
          <Text variant="secondary" weight="semibold">
            {t('welcome.mealName')} · {format.kcal(ILLUSTRATED_MEAL.kcal)}
          </Text>
          <MacroLine nutrients={ILLUSTRATED_MEAL} />
        </View>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  callout: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 10,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `${shadows.sheet}, ${shadows.card}`,
  },
}));
