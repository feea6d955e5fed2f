import { addItems } from '@mesura/core/review/edits';
import { clearWeighedTotal } from '@mesura/core/review/weighing';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { ToggleMark } from '@/components/Toggle';
import { usePickFoods } from '@/features/foods/usePickFoods';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import type { ReviewEditor } from './useMealReview';
import { WeightSheet } from './WeightSheet';

/** The weighed total and the button that adds items. */
export function MealActions({ editor }: { editor: ReviewEditor }) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const { newId } = useRuntime();
  const pickFoods = usePickFoods();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const weighedTotalG = editor.review.weighing?.totalG;
  const { distribution } = editor.summary;
  const isWeighed = weighedTotalG !== undefined;

  function toggleWeighed() {
    if (isWeighed) editor.applyEdit(clearWeighedTotal);
    else setSheetOpen(true);
  }

  async function addFromSearch() {
    const portions = await pickFoods();
    if (portions.length > 0) editor.applyEdit(addItems(portions, newId));
  }

  return (
    <>
      <View style={styles.row}>
        <Card
          role="switch"
          aria-checked={isWeighed}
          padding={space.md}
          onPress={toggleWeighed}
          style={[layout.spread, styles.card]}
        >
          <Text weight="semibold">{t('weight.toggle')}</Text>
          <ToggleMark value={isWeighed} />
        </Card>
        <Card
          padding={space.md}
          onPress={addFromSearch}
          style={[layout.row, layout.centre, styles.card]}
        >
          <Icon icon={Plus} size={18} color="green" />
          <Text weight="semibold" color="green">
            {t('addItem')}
          </Text>
        </Card>
      </View>
      {isWeighed && (
        <ListGroup>
          <ListRow
            icon={Scale}
            title={t('weight.label')}
            value={format.grams(weighedTotalG)}
            onPress={() => setSheetOpen(true)}
          />
        </ListGroup>
      )}
      {distribution?.ok === false && (
        <Banner message={t('weight.conflict', { amount: format.grams(distribution.fixedG) })} />
      )}
      {isSheetOpen && <WeightSheet editor={editor} onClose={() => setSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // When the row wraps, the switch stays directly above the total weight.
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.sm },
  card: { flexGrow: 1, paddingHorizontal: 14 },
});
