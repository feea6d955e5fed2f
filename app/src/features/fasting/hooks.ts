import { MINUTE_MS, type Instant } from '@mesura/core/days';
import { elapsedMs, goalAt, isTooShort, phaseAt } from '@mesura/core/fasting/fast';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import type { FastSession } from '@/db/schema/habits';
import { useScreenQuery, useScreenStore } from '@/hooks/screenVisibility';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormat } from '@/hooks/useFormat';
import { useNavigator } from '@/navigation/useNavigator';
import { useNow, useRuntime } from '@/runtime/context';

/** The fasting state and its phase, re-evaluated every `intervalMs`. */
export function useFastingStatus(intervalMs: number) {
  const { plan, active, latest } = useScreenStore(useRuntime().fasting.store);
  // useNow lags by up to `intervalMs`, so it can precede a start or end that was just saved.
  const now = Math.max(useNow(intervalMs), latest?.endAt ?? latest?.startAt ?? 0);
  return { plan: active ?? plan, active, latest, now, phase: phaseAt(now, latest, plan) };
}

export function useFastingStreak() {
  const { fasting } = useRuntime();
  return useScreenQuery({ queryKey: ['fastingStreak'], queryFn: fasting.readStreak });
}

export function useBackdatedFastStart() {
  const { fasting } = useRuntime();
  return useScreenQuery({ queryKey: ['backdatedFastStart'], queryFn: fasting.findBackdatedStart });
}

/** Returns a function that shows the safety note until it is accepted, and resolves to whether it was. */
export function useSafetyNote() {
  const { t } = useTranslation(['fasting', 'common']);
  const { safetyNoteAccepted } = useRuntime().fasting;
  const confirm = useConfirm();

  return async function confirmSafetyNote() {
    if (safetyNoteAccepted.get()) return true;
    const isAccepted = await confirm({
      title: t('safety.title'),
      message: t('safety.message'),
      confirmLabel: t('safety.confirm'),
      cancelLabel: t('common:notNow'),
    });
    await safetyNoteAccepted.set(isAccepted);
    return isAccepted;
  };
}

export function useStartFast() {
  const { fasting } = useRuntime();
  const confirmSafetyNote = useSafetyNote();
  return useAction(async (startAt?: Instant) => {
    if (await confirmSafetyNote()) await fasting.begin(startAt);
  }).run;
}

interface EndFastOptions {
  /** False on a screen that shows the ended fast itself. */
  hasToast?: boolean;
}

/** Ends the active fast at `endAt`, or asks when it ended if that was probably earlier. */
export function useEndFastAt({ hasToast = true }: EndFastOptions = {}) {
  const { t } = useTranslation('fasting');
  const { fasting } = useRuntime();
  const navigation = useNavigator();
  const showEndedToast = useEndedToast();
  return useAction(async (endAt: Instant) => {
    const result = await fasting.end(endAt);
    if (!result) return;
    const { outcome, fast } = result;
    if (outcome === 'unconfirmed') navigation.navigate('EndFast', { fast });
    if (outcome === 'ended' && hasToast) showEndedToast(fast);
    if (outcome === 'discarded') {
      showToast({ message: t('endedToast.discarded'), undo: () => fasting.restore(fast) });
    }
  }).run;
}

export function useEndedToast() {
  const { t } = useTranslation('fasting');
  const { clock, fasting } = useRuntime();
  const format = useFormat();
  return function showEndedToast(fast: FastSession) {
    const messageKey = fast.state === 'completed' ? 'endedToast.completed' : 'endedToast.broken';
    showToast({
      message: t(messageKey, { duration: format.duration(elapsedMs(fast, clock.now())) }),
      undo: () => fasting.restore({ ...fast, endAt: null }),
    });
  };
}

/** Ends the active fast now. Before its goal, it asks for confirmation. */
export function useEndFast(options?: EndFastOptions) {
  const { t } = useTranslation('fasting');
  const { clock, fasting } = useRuntime();
  const format = useFormat();
  const confirm = useConfirm();
  const endFastAt = useEndFastAt(options);

  const confirmEarlyEnd = (remainingMs: number) =>
    confirm({
      title: t('endEarly.title'),
      message: t('endEarly.message', {
        duration: format.duration(Math.ceil(remainingMs / MINUTE_MS) * MINUTE_MS),
      }),
      confirmLabel: t('endEarly.confirm'),
      cancelLabel: t('keepFasting'),
    });

  return async function endFast() {
    const { active } = fasting.store.getState();
    if (!active) return;
    const remainingMs = goalAt(active) - clock.now();
    const isEarly = remainingMs > 0 && !isTooShort(active, clock.now());
    if (!isEarly || (await confirmEarlyEnd(remainingMs))) await endFastAt(clock.now());
  };
}
