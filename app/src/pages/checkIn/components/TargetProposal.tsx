import { KCAL_PER_KG } from '@mesura/core/progress/expenditure';
import type { ReadySuggestion } from '@mesura/core/progress/suggestion';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import type { CheckIn } from '@/db/schema/checkIns';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { joinUnits } from '@/locales/format/joinUnits';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

/** A smaller rate would be displayed as 0.0 kg. */
const MIN_KG_PER_WEEK = 0.05;

export function TargetProposal({
  checkIn,
  suggestion,
}: {
  checkIn: CheckIn;
  suggestion: ReadySuggestion;
}) {
  const { t } = useTranslation('checkIn');
  const format = useFormat();
  const runtime = useRuntime();
  const target = format.kcal(suggestion.targetKcal);

  const acceptTarget = useAction(async () => {
    const undo = await runtime.checkIn.acceptTarget(checkIn);
    showToast({ message: joinUnits(t('target.applied', { target })), undo });
  });
  const declineTarget = useAction(async () => {
    const undo = await runtime.checkIn.declineTarget(checkIn);
    showToast({ message: t('target.unchanged'), undo });
  });

  function formatExpectedRate() {
    const kgPerWeek = ((suggestion.targetKcal - suggestion.expenditure.kcal) * 7) / KCAL_PER_KG;
    if (Math.abs(kgPerWeek) < MIN_KG_PER_WEEK) return t('target.toMaintain');
    const weight = format.weight(Math.abs(kgPerWeek));
    return t(kgPerWeek < 0 ? 'target.toLose' : 'target.toGain', { weight });
  }

  return (
    <>
      <View accessible style={[layout.row, styles.summary]}>
        <View style={layout.fill}>
          <Text weight="semibold">{t('target.title')}</Text>
          <Text variant="caption" color="secondary">
            {formatExpectedRate()}
          </Text>
        </View>
        <Text variant="secondary" color="secondary">
          {format.number(checkIn.report.currentKcal)}
        </Text>
        <Icon icon={ArrowRight} size={16} color="text" />
        <Text variant="title">{format.number(suggestion.targetKcal)}</Text>
      </View>
      <View style={layout.row}>
        <Button
          label={t('target.decline')}
          variant="secondary"
          disabled={acceptTarget.busy}
          onPress={declineTarget.run}
        />
        <Button
          label={t('target.accept', { target })}
          disabled={declineTarget.busy}
          style={layout.fill}
          onPress={acceptTarget.run}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.xs, paddingBottom: space.xs },
});
