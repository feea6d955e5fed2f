import { findCheckInConcern } from '@mesura/core/checkIn/concern';
import type { CheckInReport } from '@mesura/core/checkIn/report';
import { ADVICE } from '@mesura/core/coach/advice';
import type { Goal } from '@mesura/core/targets';
import { Card } from '@/components/Card';
import { FormattedText } from '@/features/chat/components/FormattedText';
import { GetHelpLink } from '@/features/coach/components/GetHelpLink';
import { UnderweightWarning } from '@/features/profile/components/UnderweightWarning';
import { useProfile } from '@/features/profile/useProfile';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';

export function SafetyAdvice({ report }: { report: CheckInReport }) {
  const { updateDetails } = useRuntime().profile;
  const profile = useProfile();
  const weightKg = report.weight?.trendKg ?? profile.weightKg;
  const changeGoal = useAction((goal: Goal) => updateDetails({ goal, weightKg }));
  const concern = findCheckInConcern(report, profile);
  if (!concern) return null;

  return (
    <Card>
      {concern === 'underweight' ? (
        <UnderweightWarning person={{ ...profile, weightKg }} onChangeGoal={changeGoal.run} />
      ) : (
        <FormattedText text={ADVICE.low_intake[profile.language]} />
      )}
      <GetHelpLink />
    </Card>
  );
}
