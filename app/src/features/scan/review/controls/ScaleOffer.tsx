import {
  dismissScaleReading,
  distributeWeight,
  setScaleReading,
} from '@mesura/core/review/weighing';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { useFormat } from '@/hooks/useFormat';
import type { ReviewEditor } from '../reviewEditor';
import { ScalePrompt } from './ScalePrompt';

interface ScaleOfferProps {
  editor: ReviewEditor;
  readingG: number;
  usualTareG?: number;
  /** Called when the plate's weight is unknown or the reading does not fit the foods. */
  onOpenSheet: (includesPlate: boolean) => void;
}

/** Offers the reading of a kitchen scale that is visible in the photo. */
export function ScaleOffer({ editor, readingG, usualTareG, onOpenSheet }: ScaleOfferProps) {
  const { t } = useTranslation('review');
  const format = useFormat();

  function acceptReading(tareG?: number) {
    const edit = setScaleReading(readingG, tareG);
    if (distributeWeight(edit(editor.review))?.ok) editor.applyEdit(edit);
    else onOpenSheet(!!tareG);
  }

  const plateAnswer = usualTareG
    ? {
        label: t('weight.offer.usualPlate', { amount: format.foodWeight(usualTareG) }),
        onPress: () => acceptReading(usualTareG),
      }
    : { label: t('weight.offer.withPlate'), onPress: () => onOpenSheet(true) };
  return (
    <ScalePrompt
      question={t('weight.offer.question', { amount: format.foodWeight(readingG) })}
      answers={[plateAnswer, { label: t('weight.offer.foodOnly'), onPress: () => acceptReading() }]}
      trailing={
        <IconButton
          icon={X}
          label={t('weight.offer.dismiss')}
          variant="plain"
          onPress={() => editor.applyEdit(dismissScaleReading)}
        />
      }
    />
  );
}
