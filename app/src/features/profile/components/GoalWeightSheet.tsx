import {
  computeMinGoalKg,
  findGoalProblem,
  WEIGHT_DIRECTION,
} from '@mesura/core/progress/weightGoal';
import type { Person } from '@mesura/core/targets';
import { kgFrom, weightIn, weightRule, type UnitSystem } from '@mesura/core/units';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { RulerField } from '@/components/RulerField';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { createNumberFormats } from '@/locales/format/numbers';
import { MeasurementSheet } from './MeasurementSheet';

const DEFAULT_CHANGE_RATIO = 0.05;

export interface GoalWeightProps {
  person: Pick<Person, 'goal' | 'heightCm' | 'weightKg'>;
  units: UnitSystem;
  goalKg?: number;
  /** Receives `null` when the user removes the goal weight. */
  onChange: (goalKg: number | null) => Promise<void>;
}

export function GoalWeightSheet({
  person,
  units,
  goalKg,
  onChange,
  onClose,
}: GoalWeightProps & { onClose: () => void }) {
  const { t } = useTranslation('progress');
  const { language, region } = useFormat();
  // During Onboarding there is no profile for `useFormat` to take the units from.
  const format = createNumberFormats({ language, region, units });
  const { heightCm, weightKg } = person;
  const direction = WEIGHT_DIRECTION[person.goal];
  // Rounded up, so that the limit in the error message is itself accepted.
  const minWeight = Math.ceil(weightIn(units, computeMinGoalKg(heightCm)) * 10) / 10;
  const suggestedWeight = Math.round(
    weightIn(units, weightKg) * (1 + direction * DEFAULT_CHANGE_RATIO),
  );
  const isGoalAhead = goalKg !== undefined && (goalKg - weightKg) * direction > 0;
  const defaultWeight = Math.max(
    minWeight,
    isGoalAhead ? weightIn(units, goalKg) : suggestedWeight,
  );

  function validateWeight(weight: number) {
    const problem = findGoalProblem(
      { kg: kgFrom(units, weight), startKg: weightKg, direction },
      heightCm,
    );
    const limitKg = problem === 'tooLow' ? kgFrom(units, minWeight) : weightKg;
    return problem && t(`goal.${problem}`, { weight: format.weight(limitKg) });
  }

  const removeGoal = useAction(async () => {
    await onChange(null);
    onClose();
  });

  return (
    <MeasurementSheet
      title={t('goal.title')}
      defaultValue={defaultWeight}
      isDefaultValid={validateWeight(defaultWeight) === null}
      renderField={(fieldProps) => (
        <>
          <RulerField
            {...fieldProps}
            label={t('goal.title')}
            rule={weightRule(units)}
            decimals={1}
            validate={validateWeight}
          />
          {goalKg !== undefined && (
            <Button label={t('goal.remove')} variant="text" onPress={removeGoal.run} />
          )}
        </>
      )}
      onSave={(weight) => onChange(kgFrom(units, weight))}
      onClose={onClose}
    />
  );
}
