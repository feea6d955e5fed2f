import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

interface ScalePromptProps {
  question: string;
  answers: { label: string; onPress: () => void }[];
  trailing?: ReactNode;
}

/** A question about the kitchen scale, answered in one tap above Save. */
export function ScalePrompt({ question, answers, trailing }: ScalePromptProps) {
  useAnnouncement(question);
  return (
    <View role="group" aria-label={question} style={styles.container}>
      <View style={layout.row}>
        <Icon icon={Scale} size={18} color="green" />
        <Text weight="semibold" style={layout.fill}>
          {question}
        </Text>
        {trailing}
      </View>
      <View style={layout.wrap}>
        {answers.map((answer) => (
          <Chip key={answer.label} {...answer} tone="green" dense style={styles.chip} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: space.xs },
  chip: { flexGrow: 1 },
});
