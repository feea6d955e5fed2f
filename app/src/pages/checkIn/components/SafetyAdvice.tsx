import type { CheckInReport } from '@mesura/core/checkIn/report';
import { ADVICE } from '@mesura/core/coach/advice';
import { KCAL_TARGET_RANGE, type Goal } from '@mesura/core/targets';
import { Card } from '@/components/Card';
import { FormattedText } from '@/features/chat/components/FormattedText';
import { GetHelpLink } from '@/features/coach/components/GetHelpLink';
import { UnderweightWarning } from '@/features/profile/components/UnderweightWarning';
import { useProfile } from '@/features/profile/useProfile';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';

/** Fixed text for the weeks in which `buildFocusInput` withholds the model's paragraph. */
export function SafetyAdvice({ report: { averages, weight } }: { report: CheckInReport }) {
  const { updateDetails } = useRuntime().profile;
  const profile = useProfile();
  const weightKg = weight?.trendKg ?? profile.weightKg;
  const changeGoal = useAction((goal: Goal) => updateDetails({ goal, weightKg }));
  return (
    <>
      <UnderweightWarning person={{ ...profile, weightKg }} onChangeGoal={changeGoal.run} />
      {averages && averages.eaten.kcal < KCAL_TARGET_RANGE.min && (
        <Card>
          <FormattedText text={ADVICE.low_intake[profile.language]} />
          <GetHelpLink />
        </Card>
      )}
    </>
  );
}
