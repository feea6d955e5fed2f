import { getConfig } from '@mesura/core/contract/config';
import Camera from 'lucide-react-native/icons/camera';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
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
  { key: 'recipient', icon: Send, tone: 'carbs' },
  { key: 'photos', icon: Camera, tone: 'green' },
  { key: 'summary', icon: MessageCircle, tone: 'protein' },
  { key: 'pro', icon: Sparkles, tone: 'fat' },
  { key: 'storage', icon: ShieldCheck, tone: 'green' },
] as const;

function useConfigQuery() {
  const { api } = useRuntime();
  return useScreenQuery({ queryKey: ['remote', 'config'], queryFn: () => api.call(getConfig, {}) });
}

export function ConsentSheet({ onDecision }: { onDecision: (isAccepted: boolean) => void }) {
  const { t } = useTranslation(['scan', 'common']);
  const navigation = useNavigator();
  const { data: config, isFetching, refetch } = useConfigQuery();

  function getRecipientText() {
    if (!config?.ok) return t('consent.recipient.text');
    const provider = config.value.aiProvider;
    return provider
      ? t('consent.recipient.named', { provider })
      : t('consent.recipient.selfHosted');
  }

  /** Consent is informed only once the sheet names the provider. */
  function renderMainAction() {
    if (config?.ok) return <Button label={t('consent.allow')} onPress={() => onDecision(true)} />;
    if (isFetching) return <Button busy label={t('consent.loadingProvider')} />;
    return (
      <Banner
        message={t('consent.unknownProvider')}
        action={{ label: t('common:retry'), onPress: () => refetch() }}
      />
    );
  }

  const footer = (
    <>
      {renderMainAction()}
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
            subtitle={key === 'recipient' ? getRecipientText() : t(`consent.${key}.text`)}
          />
        ))}
      </ListGroup>
    </SheetCard>
  );
}
