import { totalIn, type Portion } from '@mesura/core/diary/portion';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { Sheet } from '@/components/Sheet';
import { LimitedFontScale, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { KcalText } from '@/features/foods/components/KcalText';
import { MacroLine } from '@/features/foods/components/MacroLine';
import { useAction } from '@/hooks/useAction';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { size, space } from '@/styles/tokens';
import type { Selection } from '../hooks/useSelection';
import { FoodResult } from './FoodResult';

interface SelectionBarProps {
  selection: Selection;
  submitLabel: string;
  onSubmit: (portions: Portion[]) => unknown;
}

/** The running total and the submit button. Pressing the total lists the selected foods. */
export function SelectionBar({ selection, submitLabel, onSubmit }: SelectionBarProps) {
  const { t } = useTranslation('search');
  const format = useFormat();
  const isNarrowWindow = useIsNarrowWindow();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const portions = selection.items.map(({ portion }) => portion);
  const total = totalIn(portions);
  const countText = t('selection.count', { count: portions.length });

  function openSheet() {
    Keyboard.dismiss();
    setSheetOpen(true);
  }

  const submit = useAction(() => {
    // An invalid amount may belong to an earlier query. The sheet shows its error.
    if (selection.items.some(({ amount }) => amount.problem)) return openSheet();
    return onSubmit(portions);
  });
  const submitProps = { label: submitLabel, busy: submit.busy, onPress: submit.run };

  const sheetFooter = (
    <>
      <View style={layout.spread}>
        <KcalText kcal={total.kcal} variant="title" />
        <MacroLine nutrients={total} />
      </View>
      <Button {...submitProps} />
    </>
  );

  return (
    <View style={styles.bar}>
      <LimitedFontScale>
        <Touchable
          aria-label={`${t('selection.title')}: ${countText}, ${format.kcal(total.kcal)}`}
          onPress={openSheet}
          style={layout.row}
        >
          {!isNarrowWindow && <IconTile icon={ShoppingBasket} size={size.touch} />}
          <View>
            <KcalText kcal={total.kcal} variant="heading" />
            <View style={styles.countRow}>
              <Text variant="caption" color="secondary">
                {countText}
              </Text>
              <Icon icon={ChevronUp} size={14} color="secondary" />
            </View>
          </View>
        </Touchable>
        <Button {...submitProps} style={styles.submitButton} />
      </LimitedFontScale>
      <Sheet
        visible={isSheetOpen}
        title={t('selection.title')}
        footer={sheetFooter}
        onClose={() => setSheetOpen(false)}
      >
        <ListGroup plain>
          {selection.items.map(({ key, portion }) => (
            <FoodResult key={key} portion={portion} selection={selection} />
          ))}
        </ListGroup>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  countRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  submitButton: { flex: 1, paddingHorizontal: space.md },
});
