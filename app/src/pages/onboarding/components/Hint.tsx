import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

export function Hint({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View style={[layout.row, layout.centre, { paddingTop: space.xs }]}>
      <Icon icon={icon} size={16} color="secondary" />
      <Text variant="secondary" color="secondary" style={layout.shrink}>
        {text}
      </Text>
    </View>
  );
}
