import type { Instant } from '@mesura/core/days';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormat } from '@/hooks/useFormat';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';
import { useEndFastAt } from './hooks';

/** After food is logged during a fast, offers to end the fast once the calling screen has focus. */
export function useOfferToEndFast() {
  const { t } = useTranslation('fasting');
  const { calendar, events, fasting } = useRuntime();
  const navigation = useNavigator();
  const format = useFormat();
  const confirm = useConfirm();
  const endFastAt = useEndFastAt();
  const lastOfferedMealAt = useRef<Instant>(0);

  const { run: offerToEndFast } = useAction(async () => {
    const mealAt = await fasting.findMealDuringFast();
    const { active } = fasting.store.getState();
    if (!active || mealAt === null || mealAt <= lastOfferedMealAt.current) return;
    lastOfferedMealAt.current = mealAt;
    if (await fasting.isEndUnconfirmed(active, mealAt)) {
      return navigation.navigate('EndFast', { fast: active });
    }

    const time = format.time(mealAt);
    const duration = format.duration(mealAt - active.startAt);
    const isAccepted = await confirm({
      title: t('endOffer.title'),
      message: t('endOffer.message', { time, duration, hours: active.targetHours }),
      confirmLabel: t('endOffer.confirm', { time }),
      cancelLabel: t('keepFasting'),
    });
    if (isAccepted) await endFastAt(mealAt);
  });

  useEffect(() => {
    let isOfferPending = false;
    function showPendingOffer() {
      if (!isOfferPending || !navigation.isFocused()) return;
      isOfferPending = false;
      void offerToEndFast();
    }
    const unsubscribeFocus = navigation.addListener('focus', showPendingOffer);
    const unsubscribeDiary = events.on(['diaryChanged'], ({ days, logged }) => {
      if (!logged || !days.includes(calendar.today()) || !fasting.store.getState().active) return;
      isOfferPending = true;
      showPendingOffer();
    });
    return () => {
      unsubscribeFocus();
      unsubscribeDiary();
    };
  }, [calendar, events, fasting, navigation, offerToEndFast]);
}
