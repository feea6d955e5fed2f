import { suggestsNewTarget } from '@mesura/core/checkIn/buildReport';
import type { ReadySuggestion } from '@mesura/core/progress/suggestion';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { CheckIn } from '@/db/schema/checkIns';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

export function TargetOutcome({
  checkIn,
  suggestion,
}: {
  checkIn: CheckIn;
  suggestion: ReadySuggestion;
}) {
  const { t } = useTranslation('checkIn');
  const format = useFormat();
  const { decision, report } = checkIn;
  const outcome = decision ?? (suggestsNewTarget(report) ? 'unanswered' : 'upToDate');
  const isTargetKept = outcome === 'declined' || outcome === 'upToDate';
  const target = format.kcal(isTargetKept ? report.currentKcal : suggestion.targetKcal);
  return (
    <View style={[layout.row, layout.centre, { paddingVertical: space.sm }]}>
      {outcome !== 'unanswered' && <Icon icon={Check} size={18} color="green" />}
      <Text weight="semibold" style={layout.shrink}>
        {t(`target.${outcome}`, { target })}
      </Text>
    </View>
  );
}
