import type { CheckInReport } from '@mesura/core/checkIn/report';
import { addDays, type Day } from '@mesura/core/days';
import type { Goal } from '@mesura/core/targets';
import { useTranslation } from 'react-i18next';
import { TrendGoalChart } from '@/features/checkIn/components/TrendGoalChart';
import { useCurrentCheckIn } from '@/features/checkIn/hooks';
import { useFormatMissing } from '@/features/checkIn/useFormatMissing';
import { useProfile } from '@/features/profile/useProfile';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/runtime/context';
import { Preview } from './Preview';

const EXAMPLE_START_KG = 78;
const EXAMPLE_NOISE_KG = [0.1, -0.2, 0.3, -0.1, 0.2, -0.3, 0.2, -0.2, 0.3, 0];
const EXAMPLE_INTERVAL_DAYS = 4;
const EXAMPLE_WEEKS_TO_GOAL = 10;

function buildExampleTrend(goal: Goal, today: Day) {
  const kgPerWeek = goal === 'muscle_gain' ? 0.2 : -0.4;
  const points = EXAMPLE_NOISE_KG.map((noiseKg, index) => {
    const elapsedDays = index * EXAMPLE_INTERVAL_DAYS;
    const trendKg = EXAMPLE_START_KG + (kgPerWeek * elapsedDays) / 7;
    return { date: addDays(today, elapsedDays), kg: trendKg + noiseKg, trendKg };
  });
  const goalWeight = {
    kg: EXAMPLE_START_KG + kgPerWeek * EXAMPLE_WEEKS_TO_GOAL,
    projectedDate: addDays(today, 7 * EXAMPLE_WEEKS_TO_GOAL),
  };
  return { points, kgPerWeek, goalWeight };
}

/** Undefined until the weigh-ins support a weekly rate. */
function findOwnTrend({ weight, goalWeight }: CheckInReport) {
  if (!weight || weight.kgPerWeek === null) return undefined;
  return { points: weight.points, kgPerWeek: weight.kgPerWeek, goalWeight };
}

function useHeadline(report: CheckInReport | undefined) {
  const { t } = useTranslation(['paywall', 'checkIn']);
  const formatMissing = useFormatMissing();
  const introduction = { title: t('checkIn.title'), message: t('checkIn.message') };
  if (!report) return introduction;
  if (report.suggestion.isReady) {
    const { loggedDays, weighIns } = report.suggestion.sampleCounts;
    return {
      title: t('checkIn:card.ready'),
      message: t('checkIn.readyMessage', { loggedDays, weighIns }),
    };
  }
  if (!report.averages) return introduction;
  const missing = formatMissing(report.suggestion.missingCounts);
  return { title: t('checkIn:card.ready'), message: t('checkIn:card.missing', { missing }) };
}

export function CheckInPreview() {
  const { t } = useTranslation('paywall');
  const format = useFormat();
  const { goal } = useProfile();
  const today = useToday();
  const { data: checkIn, isPending } = useCurrentCheckIn();
  const headline = useHeadline(checkIn?.report);
  const ownTrend = checkIn && findOwnTrend(checkIn.report);
  const { points, kgPerWeek, goalWeight } = ownTrend ?? buildExampleTrend(goal, today);
  return (
    <Preview
      {...headline}
      leadingStat={{
        label: t(ownTrend ? 'checkIn.trend' : 'checkIn.exampleTrend'),
        value: t('checkIn.weeklyChange', { change: format.weightChange(kgPerWeek) }),
      }}
      trailingStat={
        goalWeight ? { label: t('checkIn.goal'), value: format.weight(goalWeight.kg) } : undefined
      }
      lockedText={t('checkIn.locked')}
      isExample={!ownTrend}
      isPending={isPending}
    >
      <TrendGoalChart points={points} goalWeight={goalWeight} />
    </Preview>
  );
}
