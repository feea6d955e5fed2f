import { nutrientsIn } from '@mesura/core/diary/portion';
import type { ReviewEdit } from '@mesura/core/review/edits';
import { getOilLevel, OIL_GRAMS, oilLevels, setOilLevel } from '@mesura/core/review/oil';
import type { ReviewItem } from '@mesura/core/review/review';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { KcalText } from '@/features/foods/components/KcalText';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

interface OilCardProps {
  oilItem?: ReviewItem;
  onEdit: (edit: ReviewEdit) => void;
}

export function OilCard({ oilItem, onEdit }: OilCardProps) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const { newId } = useRuntime();
  const name = t('oil.title');
  const grams = oilItem?.grams ?? 0;
  const level = getOilLevel(grams);
  const spoonText = level !== 'none' && grams === OIL_GRAMS[level] && t(`oil.spoons.${level}`);

  return (
    <Card padding={14} gap={space.sm}>
      <View style={layout.spread}>
        <View style={[layout.fill, layout.wrap]}>
          <Text weight="semibold">{name}</Text>
          {oilItem && (
            <Text variant="caption" color="secondary">
              {[spoonText, format.grams(grams)].filter(Boolean).join(', ')}
            </Text>
          )}
        </View>
        <KcalText kcal={oilItem ? nutrientsIn(oilItem).kcal : 0} variant="body" />
      </View>
      <Segmented
        label={name}
        options={oilLevels.map((value) => ({ value, label: t(`oil.levels.${value}`) }))}
        value={level}
        onChange={(selectedLevel) => onEdit(setOilLevel(selectedLevel, { id: newId(), name }))}
      />
    </Card>
  );
}
