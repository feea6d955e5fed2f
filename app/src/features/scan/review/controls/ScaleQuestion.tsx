import type { ReviewEdit } from '@mesura/core/review/edits';
import type { ReviewItem } from '@mesura/core/review/review';
import { answerScaleQuestion } from '@mesura/core/review/weighing';
import { useTranslation } from 'react-i18next';
import { ScalePrompt } from './ScalePrompt';

const ANSWERS = ['yes', 'no'] as const;

interface ScaleQuestionProps {
  item: ReviewItem;
  onEdit: (edit: ReviewEdit) => void;
}

/** Asks whether an item that was added to or removed from a weighed plate was on the scale. */
export function ScaleQuestion({ item, onEdit }: ScaleQuestionProps) {
  const { t } = useTranslation('review');
  return (
    <ScalePrompt
      question={t('weight.question.title', { name: item.name })}
      answers={ANSWERS.map((answer) => ({
        label: t(`weight.question.${item.isRemoved ? 'removed' : 'added'}.${answer}`),
        onPress: () => onEdit(answerScaleQuestion(item.id, answer === 'yes')),
      }))}
    />
  );
}
