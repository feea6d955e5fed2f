import { getOilLevel, OIL_GRAMS, oilLevels, setOilLevel } from '@mesura/core/review/oil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/runtime/context';
import type { ReviewEditor } from '../reviewEditor';

export function OilSheet({ editor, onClose }: { editor: ReviewEditor; onClose: () => void }) {
  const { t } = useTranslation(['review', 'common']);
  const format = useFormat();
  const { newId } = useRuntime();
  const { oilG, oilItem, totals } = editor.summary;
  const name = t('oil.title');

  function getExplanation() {
    if (editor.isSavedMeal) return t('oil.savedHint');
    const isInsideFoods = oilG > 0 && !oilItem;
    return isInsideFoods ? t('oil.included', { amount: format.grams(oilG) }) : t('oil.hint');
  }

  return (
    <Sheet
      title={name}
      trailing={
        <Text variant="secondary" color="secondary">
          {t('oil.mealTotal', { kcal: format.kcal(totals.kcal) })}
        </Text>
      }
      footer={<Button label={t('common:done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Text color="secondary">{getExplanation()}</Text>
      <View role="radiogroup" aria-label={name}>
        <ListGroup plain>
          {oilLevels.map((level) => (
            <ListRow
              key={level}
              title={t(`oil.levels.${level}`)}
              subtitle={
                level === 'none'
                  ? undefined
                  : `${t(`oil.spoons.${level}`)}, ${format.grams(OIL_GRAMS[level])}`
              }
              selected={level === getOilLevel(oilG)}
              onPress={() => editor.applyEdit(setOilLevel(level, { id: newId(), name }))}
            />
          ))}
        </ListGroup>
      </View>
    </Sheet>
  );
}
