import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { makeStyles, type Tone } from '@/styles/theme';
import { space } from '@/styles/tokens';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { RadioMark } from './RadioMark';
import { Tag } from './Tag';
import { Text } from './Text';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  tag?: string;
  icon?: LucideIcon;
  tone?: Tone;
  selected: boolean;
  onPress: () => unknown;
  /** Ignored in a narrow window, where more options have to fit. */
  minHeight?: number;
}

/** One of a set of large choices. */
export function OptionCard({
  title,
  subtitle,
  tag,
  icon,
  tone,
  selected,
  onPress,
  minHeight,
}: OptionCardProps) {
  const styles = useStyles();
  const isCompact = useIsNarrowWindow();
  return (
    <Card
      role="radio"
      aria-checked={selected}
      padding={isCompact ? 10 : 14}
      onPress={onPress}
      style={[styles.card, isCompact ? styles.compact : { minHeight }, selected && styles.selected]}
    >
      {icon && <IconTile icon={icon} tone={tone} size={tag && !isCompact ? 56 : undefined} />}
      <View style={styles.words}>
        <Text variant="heading">{title}</Text>
        {!!subtitle && (
          <Text variant="secondary" color="secondary">
            {subtitle}
          </Text>
        )}
        {!!tag && <Tag label={tag} tone={selected ? 'green' : 'neutral'} style={styles.tag} />}
      </View>
      <RadioMark selected={selected} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    borderWidth: 2,
    borderColor: colors.card,
  },
  compact: { gap: 10 },
  selected: { borderColor: colors.primary },
  words: { flex: 1, gap: 2 },
  tag: { alignSelf: 'flex-start', marginTop: space.xs },
}));
