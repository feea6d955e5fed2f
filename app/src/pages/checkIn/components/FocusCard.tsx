import { reformatFigures } from '@mesura/core/reminders/aiText';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { FormattedText } from '@/features/chat/components/FormattedText';
import { ReportButton } from '@/features/coach/components/ReportButton';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

/** The model's paragraph, or `placeholder` until there is one. */
export function FocusCard({ text, placeholder }: { text: string | null; placeholder?: ReactNode }) {
  const { t } = useTranslation('checkIn');
  const format = useFormat();
  return (
    <Card gap={6} style={styles.card}>
      <View style={[layout.row, styles.header]}>
        <Icon icon={Sparkles} size={16} color="green" />
        <Text role="heading" weight="semibold" color="green" style={layout.fill}>
          {t('focus.title')}
        </Text>
        {!!text && (
          <View style={styles.reportButton}>
            <ReportButton replyText={text} />
          </View>
        )}
      </View>
      {text ? (
        <FormattedText text={reformatFigures(text, (value) => format.number(value, 1))} />
      ) : (
        placeholder
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  header: { gap: 6 },
  // The touch target overlaps the card's padding, so that the heading keeps its height.
  reportButton: { margin: -space.md },
});
