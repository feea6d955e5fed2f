import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';

interface CallRowProps {
  name: string;
  phoneNumber: string;
  description?: string;
  tone: 'green' | 'danger';
}

export function CallRow({ name, phoneNumber, description, tone }: CallRowProps) {
  const { t } = useTranslation('help');
  const dialing = useAction(
    () => Linking.openURL(`tel:${phoneNumber.replaceAll(' ', '')}`),
    t('callFailed', { phoneNumber }),
  );
  return (
    <ListRow
      icon={Phone}
      tone={tone}
      title={name}
      subtitle={description}
      badge={
        <Text variant="heading" color={tone}>
          {phoneNumber}
        </Text>
      }
      accessibilityHint={t('callHint')}
      onPress={dialing.run}
    />
  );
}
