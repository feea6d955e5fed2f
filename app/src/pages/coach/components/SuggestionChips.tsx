import { listSuggestions } from '@mesura/core/coach/suggestions';
import { MINUTE_MS, wallClock } from '@mesura/core/days';
import { dayPartAt } from '@mesura/core/diary/mealTimes';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { useOpenCheckIn } from '@/features/checkIn/useOpenCheckIn';
import { useProfile } from '@/features/profile/useProfile';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useNow, useRuntime, useTimeZone } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

/** In a shorter window, or with large text, wrapped chips would leave no room for the thread. */
const MIN_HEIGHT_TO_WRAP = 720;

interface SuggestionChipsProps {
  disabled: boolean;
  canWrap: boolean;
  onSelect: (text: string) => unknown;
}

export function SuggestionChips({ disabled, canWrap, onSelect }: SuggestionChipsProps) {
  const { t } = useTranslation('coach');
  const { goal, language } = useProfile();
  const { height, fontScale } = useWindowDimensions();
  const { minutes } = wallClock(useNow(MINUTE_MS), useTimeZone());
  const isFasting = useScreenStore(useRuntime().fasting.store, (state) => state.active !== null);
  const openCheckIn = useOpenCheckIn();
  const labels = listSuggestions({ goal, dayPart: dayPartAt(minutes, language), isFasting }).map(
    (key) => t(`suggestions.${key}`),
  );

  const chipProps = { accent: true, disabled, style: styles.chip };
  const chips = (
    <>
      {labels.map((label) => (
        <Chip key={label} {...chipProps} label={label} onPress={() => onSelect(label)} />
      ))}
      <Chip
        {...chipProps}
        icon={Sparkles}
        label={t('suggestions.weeklyReview')}
        onPress={openCheckIn}
      />
    </>
  );
  if (canWrap && height / fontScale >= MIN_HEIGHT_TO_WRAP)
    return <View style={layout.wrap}>{chips}</View>;
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
  scroller: { marginHorizontal: -space.gutter },
  row: { gap: space.sm, paddingHorizontal: space.gutter },
});
