import { MAX_TURN_COUNT } from '@mesura/core/coach/limits';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { ClearConversationButton } from './ClearConversationButton';
import { NoteList } from './NoteList';
import { SummaryDetails } from './SummaryDetails';

export function SummaryButton({ canOfferUpgrade }: { canOfferUpgrade: boolean }) {
  const { t } = useTranslation('coach');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Eye} size={36} label={t('summary.title')} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={t('summary.title')} onClose={() => setIsOpen(false)}>
        <Text variant="secondary" color="secondary">
          {t('summary.intro', { turnCount: MAX_TURN_COUNT })}
        </Text>
        <NoteList canOfferUpgrade={canOfferUpgrade} />
        <SummaryDetails />
        <ClearConversationButton onCleared={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
