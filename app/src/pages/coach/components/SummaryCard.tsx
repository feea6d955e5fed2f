import { useFocusEffect } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useLoaded } from '@/hooks/useLoaded';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { useSummaryText } from '../hooks/useSummaryText';
import { ClearConversationButton } from './ClearConversationButton';
import { SummaryDetails } from './SummaryDetails';

export function SummaryCard() {
  const { t } = useTranslation('coach');
  const { data: summary, reload } = useLoaded(useRuntime().coach.buildSummary, ['timeChanged']);
  const { formatHeadline } = useSummaryText();
  const [isOpen, setIsOpen] = useState(false);
  // Reloading on focus, not on every diary event, keeps these queries out of the logging path.
  useFocusEffect(reload);

  function openDetails() {
    reload();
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
