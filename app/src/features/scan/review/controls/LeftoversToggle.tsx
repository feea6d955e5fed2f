import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import { ToggleMark } from '@/components/Toggle';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/styles/layout';
import { size } from '@/styles/tokens';

interface LeftoversToggleProps {
  value: boolean;
  /** If false, the toggle is disabled instead of hidden, so that the sheet keeps its height. */
  isAvailable: boolean;
  onChange: (value: boolean) => void;
}

export function LeftoversToggle({ value, isAvailable, onChange }: LeftoversToggleProps) {
  const { t } = useTranslation('review');
  const isOn = value && isAvailable;
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={!isAvailable}
      onPress={() => onChange(!value)}
      style={[layout.spread, { minHeight: size.touch }]}
    >
      <Text style={layout.shrink}>{t('share.keepLeftovers')}</Text>
      <ToggleMark value={isOn} />
    </Touchable>
  );
}
