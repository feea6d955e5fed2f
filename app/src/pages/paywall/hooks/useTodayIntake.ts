import { useCoachSummary } from '@/features/coach/hooks';

const EXAMPLE_INTAKE = { eatenKcal: 1150, eatenProteinG: 62, targetProteinG: 140 };

/** Today's totals, or an example if nothing is logged or the query fails. */
export function useTodayIntake() {
  const { data: summary, isPending } = useCoachSummary();
  if (!summary?.loggedMeals.length) return { ...EXAMPLE_INTAKE, isExample: true, isPending };
  return {
    eatenKcal: summary.eaten.kcal,
    eatenProteinG: summary.eaten.proteinG,
    targetProteinG: summary.target.proteinG,
    isExample: false,
    isPending,
  };
}
