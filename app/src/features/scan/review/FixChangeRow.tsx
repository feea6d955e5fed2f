import type { FixChange } from '@mesura/core/review/review';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { useItemText } from './useItemText';

/** Gives "a → b", or one value if the two are equal or the other is missing. */
const formatTransition = (...values: (string | undefined)[]) =>
  [...new Set(values)].filter(Boolean).join(' → ');

export function FixChangeRow({ change: { before, after } }: { change: FixChange }) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const { formatShare } = useItemText();
  const kcalChange = (after?.kcal ?? 0) - (before?.kcal ?? 0);
  const amounts = [before, after].map((item) =>
    item && !item.unweighed ? format.foodWeight(item.grams) : undefined,
  );
  const details = [
    !before && t('fix.added'),
    !after && t('fix.removed'),
    formatTransition(...amounts),
    after && after.share !== (before?.share ?? 1) && formatShare(after.share),
  ];

  return (
    <View accessible style={layout.row}>
      <View style={layout.fill}>
        <Text variant="secondary" weight="semibold">
          {formatTransition(before?.name, after?.name)}
        </Text>
        <Text variant="caption" color="secondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {kcalChange !== 0 && (
        <Text variant="secondary" color="secondary">
          {`${kcalChange > 0 ? '+' : '−'}${format.kcal(Math.abs(kcalChange))}`}
        </Text>
      )}
    </View>
  );
}
