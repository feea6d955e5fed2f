import type { ReviewEdit } from '@mesura/core/review/edits';
import { getOilLevel, OIL_GRAMS, oilLevels, setOilLevel } from '@mesura/core/review/oil';
import { getEatenNutrients } from '@mesura/core/review/shares';
import type { ReviewSummary } from '@mesura/core/review/summary';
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
  summary: ReviewSummary;
  onEdit: (edit: ReviewEdit) => void;
}

export function OilCard({ summary: { oilG, oilItem }, onEdit }: OilCardProps) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const { newId } = useRuntime();
  const name = t('oil.title');
  const level = getOilLevel(oilG);
  const isInsideFoods = oilG > 0 && !oilItem;
  const spoonText = level !== 'none' && oilG === OIL_GRAMS[level] && t(`oil.spoons.${level}`);

  return (
    <Card padding={14} gap={space.sm}>
      <View style={layout.spread}>
        <View style={[layout.fill, layout.wrap]}>
          <Text weight="semibold">{name}</Text>
          {oilG > 0 && (
            <Text variant="caption" color="secondary">
              {[spoonText, format.grams(oilG)].filter(Boolean).join(', ')}
            </Text>
          )}
        </View>
        {isInsideFoods ? (
          <Text variant="caption" color="secondary">
            {t('oil.included')}
          </Text>
        ) : (
          <KcalText kcal={oilItem ? getEatenNutrients(oilItem).kcal : 0} variant="body" />
        )}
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
