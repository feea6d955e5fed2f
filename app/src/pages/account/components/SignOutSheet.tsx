import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';

const CHOICES = [
  { name: 'lock', icon: Lock, tone: 'green', method: 'signOut' },
  { name: 'keep', icon: BookOpen, tone: 'protein', method: 'signOutKeepingDiary' },
] as const;
type Choice = (typeof CHOICES)[number];

export function SignOutSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation('account');
  const { account } = useRuntime();
  const [selectedChoice, setSelectedChoice] = useState<Choice>();

  // One action for both choices, so that only one of them can run at a time.
  const signOut = useAction(async (choice: Choice) => {
    setSelectedChoice(choice);
    await account[choice.method]();
    showToast(t(`signOut.${choice.name}.done`));
  });

  return (
    <Sheet visible={visible} title={t('signOut.title')} onClose={onClose}>
      <Text variant="secondary" color="secondary">
        {t('signOut.message')}
      </Text>
      <ListGroup plain>
        {CHOICES.map((choice) => (
          <ListRow
            key={choice.name}
            leading={<IconTile icon={choice.icon} tone={choice.tone} />}
            title={t(`signOut.${choice.name}.title`)}
            subtitle={t(`signOut.${choice.name}.detail`)}
            trailing={signOut.busy && choice === selectedChoice && <Spinner size={18} />}
            onPress={() => signOut.run(choice)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
