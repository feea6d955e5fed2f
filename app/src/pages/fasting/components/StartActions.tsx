import { dayOf, type Instant } from '@mesura/core/days';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useTranslation } from 'react-i18next';
import { useBackdatedFastStart, useStartFast } from '@/features/fasting/hooks';
import { useFormat } from '@/hooks/useFormat';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime, useTimeZone, useToday } from '@/runtime/context';
import { HeroActions } from './HeroActions';
import { HeroLink } from './HeroLink';

export function StartActions() {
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
    <>
      <HeroActions
        secondary={{ label: t('startedEarlier'), onPress: openStartEditor }}
        primary={{ label: t('start'), icon: CirclePlay, onPress: () => startFast() }}
      />
      {!!lastMealAt && (
        <HeroLink
          label={t('sinceLastMeal', { time: formatMealTime(lastMealAt) })}
          onPress={() => startFast(lastMealAt)}
        />
      )}
    </>
  );
}
