import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import { useWaterSettings } from '../hooks';

export function WaterVisibilityRow() {
  const { t } = useTranslation('water');
  const { water } = useRuntime();
  const { isHidden } = useWaterSettings();
  const toggle = useAction((isShown: boolean) => water.updateSettings({ isHidden: !isShown }));
  return (
    <ListRow
      icon={Droplet}
      tone="protein"
      title={t('visibility.title')}
      subtitle={isHidden ? t('visibility.hidden') : undefined}
      toggle={{ value: !isHidden, onChange: toggle.run }}
    />
  );
}
