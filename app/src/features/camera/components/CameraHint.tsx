import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

/** A line of text on a dark pill, legible over any image. */
export function CameraHint({ text, icon }: { text: string; icon?: LucideIcon }) {
  return (
    <View style={[layout.row, useStyles().pill]}>
      {icon && <Icon icon={icon} size={18} color="forestAccent" />}
      <Text variant="secondary" weight="medium" color="white" align="center" style={layout.shrink}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.photoScrim,
  },
}));
