import { View } from 'react-native';
import { Bar } from '@/components/Bar';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { useTheme, type Tone } from '@/styles/theme';
import { space } from '@/styles/tokens';

interface MeterRowProps {
  label: string;
  value: number;
  max: number;
  unit?: string;
  tone?: Tone;
}

export function MeterRow({ label, value, max, unit = '', tone = 'green' }: MeterRowProps) {
  const { tones } = useTheme();
  const format = useFormat();
  return (
    <View accessible style={{ gap: space.xs }}>
      <View style={[layout.wrap, { justifyContent: 'space-between' }]}>
        <Text variant="secondary" weight="medium" style={layout.shrink}>
          {label}
        </Text>
        <Text variant="secondary" color="secondary">
          <Text weight="semibold" style={{ color: tones[tone].text }}>
            {format.number(value)}
          </Text>
          {` / ${format.number(max)} ${unit}`.trimEnd()}
        </Text>
      </View>
      <Bar progress={value / max} tone={tone} />
    </View>
  );
}
