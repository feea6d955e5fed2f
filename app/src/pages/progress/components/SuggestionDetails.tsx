import type { ReadySuggestion } from '@mesura/core/progress/suggestion';
import { editTarget } from '@mesura/core/targetEditing';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { targetsOf } from '@/features/profile';
import { useProfile } from '@/features/profile/useProfile';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';

/** A smaller difference from the current target is well inside the estimate's error. */
const MIN_DIFFERENCE_KCAL = 25;

function TermRow({ label, value, isTotal }: { label: string; value: string; isTotal?: boolean }) {
  return (
    <View accessible style={layout.spread}>
      <Text
        variant="secondary"
        weight={isTotal ? 'semibold' : 'regular'}
        color={isTotal ? 'text' : 'secondary'}
        style={layout.fill}
      >
        {label}
      </Text>
      <Text variant="secondary" weight="semibold" tabular>{`${value} kcal`}</Text>
    </View>
  );
}

interface SuggestionDetailsProps {
  suggestion: ReadySuggestion;
  /** The weight that `suggestion` was computed for. */
  latestKg: number;
}

export function SuggestionDetails({ suggestion, latestKg }: SuggestionDetailsProps) {
  const { t } = useTranslation(['progress', 'common']);
  const format = useFormat();
  const runtime = useRuntime();
  const profile = useProfile();
  const { goal, kcalTarget, proteinG, carbsG, fatG, targetsEdited, weightKg } = profile;
  const { expenditure, goalAdjustmentKcal, clampAdjustmentKcal, sampleCounts, targetKcal } =
    suggestion;
  const isUpToDate = Math.abs(targetKcal - kcalTarget) < MIN_DIFFERENCE_KCAL;

  const { run: applyTarget } = useAction(async () => {
    await runtime.profile.setCustomTargets(
      editTarget(targetsOf(profile), 'kcal', targetKcal),
      latestKg,
    );
    showToast({
      message: t('targetApplied', { target: format.kcal(targetKcal) }),
      undo: () =>
        runtime.profile.update({ kcalTarget, proteinG, carbsG, fatG, targetsEdited, weightKg }),
    });
  });

  return (
    <>
      <View accessible>
        <Text variant="display">
          {format.number(targetKcal)}
          <Text variant="secondary" color="secondary">{` ${t('suggestion.perDay')}`}</Text>
        </Text>
        <Text variant="secondary" color="secondary">
          {t('suggestion.current', { target: format.kcal(kcalTarget) })}
        </Text>
      </View>
      <View style={layout.stack}>
        <TermRow label={t('suggestion.intake')} value={format.number(expenditure.intakeKcal)} />
        <TermRow
          label={t('suggestion.weightChange', {
            change: format.weightChange(expenditure.kgPerWeek),
          })}
          value={format.signed(expenditure.weightChangeKcal)}
        />
        <TermRow
          label={t('suggestion.shrinkage')}
          value={format.signed(expenditure.shrinkageKcal)}
        />
        <Divider />
        <TermRow
          isTotal
          label={t('suggestion.expenditure')}
          value={format.number(expenditure.kcal)}
        />
        <TermRow
          label={t('suggestion.goal', { goal: t(`common:goals.${goal}`).toLowerCase() })}
          value={format.signed(goalAdjustmentKcal)}
        />
        {clampAdjustmentKcal !== 0 && (
          <TermRow label={t('suggestion.clamp')} value={format.signed(clampAdjustmentKcal)} />
        )}
      </View>
      <Text variant="caption" color="secondary">
        {t('suggestion.basis', sampleCounts)}
      </Text>
      {isUpToDate ? (
        <Tag icon={Check} label={t('suggestion.upToDate')} style={{ alignSelf: 'flex-start' }} />
      ) : (
        <Button
          label={t('suggestion.apply', { target: format.kcal(targetKcal) })}
          size="medium"
          onPress={applyTarget}
        />
      )}
    </>
  );
}
