import type { ReviewEdit } from '@mesura/core/review/edits';
import type { ReviewItem } from '@mesura/core/review/review';
import { answerScaleQuestion } from '@mesura/core/review/weighing';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

const ANSWERS = ['yes', 'no'] as const;

interface ScaleQuestionProps {
  item: ReviewItem;
  onEdit: (edit: ReviewEdit) => void;
}

/** Asks whether an item that was added to or removed from a weighed plate was on the scale. */
export function ScaleQuestion({ item, onEdit }: ScaleQuestionProps) {
  const { t } = useTranslation('review');
  const question = t('weight.question.title', { name: item.name });
  useAnnouncement(question);
  return (
    <View role="group" aria-label={question} style={styles.container}>
      <View style={layout.row}>
        <Icon icon={Scale} size={18} color="green" />
        <Text weight="semibold" style={layout.shrink}>
          {question}
        </Text>
      </View>
      <View style={layout.wrap}>
        {ANSWERS.map((answer) => (
          <Chip
            key={answer}
            label={t(`weight.question.${item.isRemoved ? 'removed' : 'added'}.${answer}`)}
            tone="green"
            onPress={() => onEdit(answerScaleQuestion(item.id, answer === 'yes'))}
            style={styles.chip}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.xs, paddingBottom: space.sm },
  chip: { flexGrow: 1 },
});
