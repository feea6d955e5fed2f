import { totalIn, type Portion } from '@mesura/core/diary/portion';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { KcalText } from '@/features/foods/components/KcalText';
import { MacroLine } from '@/features/foods/components/MacroLine';
import { useAction } from '@/hooks/useAction';
import { useIsLargeText, useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { size, space } from '@/styles/tokens';
import type { Selection } from '../hooks/useSelection';
import { FoodResult } from './FoodResult';

export interface SelectionActions {
  onSubmit: (portions: Portion[]) => unknown;
  onSaveRecipe?: (portions: Portion[]) => unknown;
}

interface SelectionBarProps extends SelectionActions {
  selection: Selection;
  /** Adds a row that names the selected foods and opens their list. */
  hasSummary: boolean;
}

export function SelectionBar({ selection, hasSummary, onSubmit, onSaveRecipe }: SelectionBarProps) {
  const { t } = useTranslation(['search', 'common']);
  const format = useFormat();
  const isNarrowWindow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { portions } = selection;
  const total = totalIn(portions);
  const countText = t('selection.count', { count: portions.length });
  const names = portions.map(({ name }) => name).join(' · ');

  function openSheet() {
    Keyboard.dismiss();
    setSheetOpen(true);
  }

  // An invalid amount may belong to an earlier query. The sheet shows its error.
  const runIfValid = (action: SelectionActions['onSubmit']) =>
    selection.hasInvalidAmount ? openSheet() : action(portions);

  const submit = useAction(() => runIfValid(onSubmit));
  const submitProps = {
    label: `${t('common:add')} · ${format.kcal(total.kcal)}`,
    busy: submit.busy,
    onPress: submit.run,
  };

  function renderRecipeButton() {
    if (!onSaveRecipe) return null;
    const props = {
      icon: Bookmark,
      label: t('selection.saveRecipe'),
      onPress: () => runIfValid(onSaveRecipe),
    };
    return isNarrowWindow || isLargeText ? (
      <IconButton {...props} variant="tint" size={size.button} />
    ) : (
      <Button {...props} variant="tint" size="small" />
    );
  }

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
    <View>
      {hasSummary && (
        <Touchable
          aria-label={`${t('selection.title')}: ${countText}, ${names}`}
          onPress={openSheet}
          style={[layout.row, styles.summary]}
        >
          <Text variant="secondary" weight="semibold">
            {countText}
          </Text>
          <Text variant="secondary" color="secondary" numberOfLines={1} style={layout.fill}>
            {names}
          </Text>
          <Icon icon={ChevronUp} size={16} color="secondary" />
        </Touchable>
      )}
      <View style={styles.buttons}>
        {renderRecipeButton()}
        <Button {...submitProps} style={styles.submitButton} />
      </View>

      <Sheet
        visible={isSheetOpen}
        title={t('selection.title')}
        footer={sheetFooter}
        onClose={() => setSheetOpen(false)}
      >
        <ListGroup plain>
          {selection.items.map(({ key, food }) => (
            <FoodResult
              key={key}
              result={{ portion: food }}
              selection={selection}
              onSelect={selection.addFood}
            />
          ))}
        </ListGroup>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: size.touch, marginTop: -space.sm, paddingHorizontal: space.xs },
  buttons: { flexDirection: 'row', gap: space.sm },
  submitButton: { flex: 1, paddingHorizontal: space.md },
});
