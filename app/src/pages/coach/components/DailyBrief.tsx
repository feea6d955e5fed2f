import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hero } from '@/components/Hero';
import { Text } from '@/components/Text';
import { useDailyBrief } from '@/features/coach/hooks';
import { useIsLargeText, useIsShortWindow } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/runtime/context';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { useBriefText } from '../hooks/useBriefText';

export function DailyBrief() {
  const { t } = useTranslation('coach');
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const { data: brief } = useDailyBrief();
  const { formatHeadline, formatStat } = useBriefText();
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  if (!brief) return null;
  const isCompact = isShortWindow || isLargeText;

  return (
    <Hero style={styles.hero}>
      <Text variant="caption" color="onForest">
        {t('brief.title', { weekday: format.day(today, 'weekdayLong') })}
      </Text>
      <Text variant={isCompact ? 'body' : 'heading'} weight="semibold" color="white">
        {formatHeadline(brief.focus)}
      </Text>
      {!isCompact && (
        <View style={styles.stats}>
          {brief.stats.map((stat) => (
            <View key={stat.kind} accessible style={styles.stat}>
              <Text weight="semibold" color="white">
                {formatStat(stat)}
              </Text>
              <Text variant="caption" color="onForest">
                {t(`brief.stats.${stat.kind}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Hero>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  hero: { gap: space.xs, paddingVertical: 14 },
  stats: { flexDirection: 'row', gap: space.sm, marginTop: 6 },
  stat: {
    flex: 1,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.inset,
    // Lighter glass would take the label's contrast under 4.5.
    backgroundColor: `${colors.white}14`,
  },
}));
