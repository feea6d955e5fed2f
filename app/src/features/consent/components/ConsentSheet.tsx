import { getConfig } from '@mesura/core/contract/config';
import Camera from 'lucide-react-native/icons/camera';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SheetCard } from '@/components/Sheet/SheetCard';
import { useScreenQuery } from '@/hooks/screenVisibility';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';

const DISCLOSURES = [
  { key: 'photos', icon: Camera, tone: 'green' },
  { key: 'summary', icon: MessageCircle, tone: 'protein' },
  { key: 'recipient', icon: Send, tone: 'carbs' },
  { key: 'storage', icon: ShieldCheck, tone: 'green' },
] as const;

/** Names the AI provider from the server's config, with generic wording until it has loaded. */
function useRecipientText() {
  const { t } = useTranslation('scan');
  const { api } = useRuntime();
  const { data: config } = useScreenQuery({
    queryKey: ['remote', 'config'],
    queryFn: () => api.call(getConfig, {}),
  });
  if (!config?.ok) return t('consent.recipient.text');
  const provider = config.value.aiProvider;
  return provider ? t('consent.recipient.named', { provider }) : t('consent.recipient.selfHosted');
}

export function ConsentSheet({ onDecision }: { onDecision: (isAccepted: boolean) => void }) {
  const { t } = useTranslation(['scan', 'common']);
  const navigation = useNavigator();
  const recipientText = useRecipientText();

  const footer = (
    <>
      <Button label={t('consent.allow')} onPress={() => onDecision(true)} />
      <View style={layout.spread}>
        <Button
          label={t('common:privacy')}
          variant="text"
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <Button label={t('common:notNow')} variant="text" onPress={() => onDecision(false)} />
      </View>
    </>
  );
  return (
    <SheetCard title={t('consent.title')} footer={footer} onClose={() => onDecision(false)}>
      <ListGroup plain>
        {DISCLOSURES.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`consent.${key}.title`)}
            subtitle={key === 'recipient' ? recipientText : t(`consent.${key}.text`)}
          />
        ))}
      </ListGroup>
    </SheetCard>
  );
}
