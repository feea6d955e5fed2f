import { StyleSheet, View } from 'react-native';
import { BottomBar } from '@/components/BottomBar';
import { Button, type ButtonProps } from '@/components/Button';
import { layout } from '@/styles/layout';
import { size } from '@/styles/tokens';
import type { MealSheetName } from './controls/MealSheet';
import { ScaleOffer } from './controls/ScaleOffer';
import { ScaleQuestion } from './controls/ScaleQuestion';
import type { ReviewEditor } from './reviewEditor';
import { SaveButton } from './SaveButton';

interface ReviewFooterProps {
  editor: ReviewEditor;
  usualTareG?: number;
  secondaryAction: ButtonProps;
  onOpenSheet: (name: MealSheetName) => void;
}

export function ReviewFooter({
  editor,
  usualTareG,
  secondaryAction,
  onOpenSheet,
}: ReviewFooterProps) {
  const { scaleG, weighing } = editor.review;
  const { scaleQuestionItem } = editor.summary;
  return (
    <BottomBar>
      {scaleQuestionItem && <ScaleQuestion item={scaleQuestionItem} onEdit={editor.applyEdit} />}
      {scaleG !== undefined && !weighing && (
        <ScaleOffer
          editor={editor}
          readingG={scaleG}
          usualTareG={usualTareG}
          onOpenSheet={(includesPlate) => onOpenSheet(includesPlate ? 'weightWithPlate' : 'weight')}
        />
      )}
      <View style={layout.row}>
        <Button variant="tint" size="medium" style={styles.secondary} {...secondaryAction} />
        <SaveButton editor={editor} />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({ secondary: { minHeight: size.button } });
