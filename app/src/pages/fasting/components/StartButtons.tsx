import { dayOf, type Instant } from '@mesura/core/days';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { useBackdatedFastStart, useStartFast } from '@/features/fasting/hooks';
import { useFormat } from '@/hooks/useFormat';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime, useTimeZone, useToday } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

export function StartButtons() {
  const { t } = useTranslation('fasting');
  const { clock, fasting } = useRuntime();
  const navigation = useNavigator();
  const format = useFormat();
  const today = useToday();
  const timeZone = useTimeZone();
  const startFast = useStartFast();
  const { data: lastMealAt } = useBackdatedFastStart();

  function formatMealTime(mealAt: Instant) {
    const day = dayOf(mealAt, timeZone);
    const time = format.time(mealAt);
    return day === today ? time : `${format.relativeDay(day).toLowerCase()}\u00a0${time}`;
  }

  function openStartEditor() {
    const fast = { ...fasting.store.getState().plan, startAt: clock.now(), endAt: null };
    navigation.navigate('EditFast', { fast });
  }

  return (
    <View style={[layout.stack, { marginBottom: -space.sm }]}>
      <Button label={t('start')} icon={CirclePlay} onPress={startFast} />
      {!!lastMealAt && (
        <Button
          label={t('sinceLastMeal', { time: formatMealTime(lastMealAt) })}
          variant="tint"
          size="medium"
          onPress={() => startFast(lastMealAt)}
        />
      )}
      <Button label={t('startedEarlier')} variant="text" onPress={openStartEditor} />
    </View>
  );
}
