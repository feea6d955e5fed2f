import { useFocusEffect } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCoachSummary } from '@/features/coach/hooks';
import { layout } from '@/styles/layout';
import { useSummaryText } from '../hooks/useSummaryText';
import { ClearConversationButton } from './ClearConversationButton';
import { SummaryDetails } from './SummaryDetails';

export function SummaryCard() {
  const { t } = useTranslation('coach');
  const { data: summary, refetch } = useCoachSummary();
  const { formatHeadline } = useSummaryText();
  const [isOpen, setIsOpen] = useState(false);
  // The summary includes the time and the fast's elapsed hours, which change without a write.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  function openDetails() {
    void refetch();
    setIsOpen(true);
  }

  return (
    <>
      <Card padding={10} style={layout.row} onPress={openDetails}>
        <IconTile icon={Eye} size={36} />
        <View style={layout.fill}>
          <Text variant="secondary" weight="semibold">
            {t('summary.title')}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {summary ? formatHeadline(summary) : ' '}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="secondary" />
      </Card>
      <Sheet visible={isOpen} title={t('summary.title')} onClose={() => setIsOpen(false)}>
        {summary && <SummaryDetails summary={summary} />}
        <ClearConversationButton onCleared={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
