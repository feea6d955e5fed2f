import type { ReadySuggestion } from '@mesura/core/progress/suggestion';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '@/components/Divider';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

function TermRow({ label, value, isTotal }: { label: string; value: string; isTotal?: boolean }) {
  return (
    <View accessible style={layout.spread}>
      <Text
        weight={isTotal ? 'semibold' : 'regular'}
        color={isTotal ? 'text' : 'secondary'}
        style={layout.fill}
      >
        {label}
      </Text>
      <Text weight="semibold" tabular>{`${value} kcal`}</Text>
    </View>
  );
}

interface ExpenditureSheetProps {
  suggestion: ReadySuggestion;
  visible: boolean;
  onClose: () => void;
}

export function ExpenditureSheet({ suggestion, ...sheetProps }: ExpenditureSheetProps) {
  const { t } = useTranslation(['checkIn', 'common']);
  const format = useFormat();
  const { expenditure, goal, goalAdjustmentKcal, clampAdjustmentKcal, targetKcal } = suggestion;
  return (
    <Sheet title={t('terms.title')} {...sheetProps}>
      <View style={{ gap: space.md }}>
        <TermRow label={t('terms.intake')} value={format.number(expenditure.intakeKcal)} />
        <TermRow
          label={t('terms.weightChange', { change: format.weightChange(expenditure.kgPerWeek) })}
          value={format.signed(expenditure.weightChangeKcal)}
        />
        <TermRow label={t('terms.shrinkage')} value={format.signed(expenditure.shrinkageKcal)} />
        <Divider />
        <TermRow isTotal label={t('terms.expenditure')} value={format.number(expenditure.kcal)} />
        <TermRow
          label={t('terms.goal', { goal: t(`common:goals.${goal}`).toLowerCase() })}
          value={format.signed(goalAdjustmentKcal)}
        />
        {clampAdjustmentKcal !== 0 && (
          <TermRow label={t('terms.clamp')} value={format.signed(clampAdjustmentKcal)} />
        )}
        <Divider />
        <TermRow isTotal label={t('terms.target')} value={format.number(targetKcal)} />
        <Text variant="caption" color="secondary">
          {t('terms.basis', suggestion.sampleCounts)}
        </Text>
      </View>
    </Sheet>
  );
}
