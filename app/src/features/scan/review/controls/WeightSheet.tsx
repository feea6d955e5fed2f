import { clearWeighedTotal, distributeWeight, setScaleReading } from '@mesura/core/review/weighing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { NumberField } from '@/components/NumberField';
import { Sheet } from '@/components/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import type { ReviewEditor } from '../reviewEditor';
import { useWeightInput } from './useWeightInput';

interface WeightSheetProps {
  editor: ReviewEditor;
  usualTareG?: number;
  /** The user has just said that the photo's reading includes the plate. */
  startsWithPlate?: boolean;
  onClose: () => void;
}

export function WeightSheet({ editor, usualTareG, startsWithPlate, onClose }: WeightSheetProps) {
  const { t } = useTranslation(['review', 'common']);
  const format = useFormat();
  const { review, applyEdit } = editor;
  const { weighing } = review;
  const reading = useWeightInput(
    weighing ? weighing.totalG + (weighing.tareG ?? 0) : review.scaleG,
  );
  const plate = useWeightInput(weighing?.tareG ?? usualTareG);
  const initiallyIncludesPlate = startsWithPlate || !!weighing?.tareG;
  const [includesPlate, setIncludesPlate] = useState(initiallyIncludesPlate);
  const [hasSubmitted, setSubmitted] = useState(false);
  const tareG = includesPlate ? plate.grams : undefined;
  const isDirty = reading.dirty || plate.dirty || includesPlate !== initiallyIncludesPlate;

  function getConflictMessage(readingG: number) {
    if (tareG && tareG >= readingG) return t('weight.plateTooHeavy');
    const distribution = distributeWeight(setScaleReading(readingG, tareG)(review));
    if (!distribution || distribution.ok) return undefined;
    const { fixedG } = distribution;
    return fixedG > 0
      ? t('weight.conflict', { amount: format.foodWeight(fixedG) })
      : t('weight.tooLow');
  }
  const conflictMessage = reading.grams ? getConflictMessage(reading.grams) : undefined;

  function submitWeight() {
    setSubmitted(true);
    const isValid = reading.check() && (!includesPlate || plate.check());
    if (!isValid || !reading.grams || conflictMessage) return;
    applyEdit(setScaleReading(reading.grams, tareG));
    onClose();
  }

  function removeWeight() {
    applyEdit(clearWeighedTotal);
    onClose();
  }

  const footer = (
    <View style={layout.row}>
      {weighing && <Button label={t('common:remove')} variant="danger" onPress={removeWeight} />}
      <Button label={t('common:done')} onPress={submitWeight} style={layout.fill} />
    </View>
  );
  return (
    <Sheet title={t('weight.title')} footer={footer} isDirty={isDirty} onClose={onClose}>
      <NumberField
        label={t('weight.reading')}
        hint={t('weight.hint')}
        autoFocus={!startsWithPlate}
        {...reading.field}
        onSubmitEditing={submitWeight}
      />
      <ListGroup plain>
        <ListRow
          title={t('weight.includesPlate')}
          toggle={{ value: includesPlate, onChange: setIncludesPlate }}
        />
      </ListGroup>
      {includesPlate && (
        <NumberField
          label={t('weight.plate')}
          hint={t('weight.plateHint')}
          autoFocus={!usualTareG && !weighing?.tareG}
          {...plate.field}
          onSubmitEditing={submitWeight}
        />
      )}
      <FieldError message={hasSubmitted ? conflictMessage : undefined} />
    </Sheet>
  );
}
