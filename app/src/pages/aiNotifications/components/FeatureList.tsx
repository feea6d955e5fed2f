import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

const FEATURES = [
  { key: 'routine', icon: Clock, tone: 'fat' },
  { key: 'current', icon: RefreshCw, tone: 'protein' },
  { key: 'privacy', icon: ShieldCheck, tone: 'green' },
] as const;

export function FeatureList() {
  const { t } = useTranslation('reminders');
  return (
    <ListGroup title={t('ai.featuresTitle')}>
      {FEATURES.map(({ key, icon, tone }) => (
        <ListRow
          key={key}
          leading={<IconTile icon={icon} tone={tone} />}
          title={t(`ai.features.${key}.title`)}
          subtitle={t(`ai.features.${key}.text`)}
        />
      ))}
    </ListGroup>
  );
}
