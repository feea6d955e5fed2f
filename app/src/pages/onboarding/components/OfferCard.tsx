import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { ToggleMark } from '@/components/Toggle';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { layout } from '@/styles/layout';
import type { Tone } from '@/styles/theme';
import { space } from '@/styles/tokens';

export interface OfferProps {
  accepted: boolean;
  onChange: (accepted: boolean) => void;
}

interface OfferCardProps extends OfferProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

export function OfferCard({ icon, tone, title, message, accepted, onChange }: OfferCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card role="switch" aria-checked={accepted} gap={space.md} onPress={() => onChange(!accepted)}>
      <View style={[layout.row, { gap: space.md }]}>
        {!isLargeText && <IconTile icon={icon} tone={tone} size={48} />}
        <Text variant="heading" style={layout.fill}>
          {title}
        </Text>
        <ToggleMark value={accepted} />
      </View>
      <Text variant="secondary" color="secondary">
        {message}
      </Text>
    </Card>
  );
}
