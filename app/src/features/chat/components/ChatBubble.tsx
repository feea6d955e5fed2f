import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '@/components/Logo';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

const AVATAR_SIZE = 28;

interface ChatBubbleProps {
  isOwn?: boolean;
  hasAvatar?: boolean;
  /** A control beside the bubble. */
  action?: ReactNode;
  children: ReactNode;
}

export function ChatBubble({ isOwn, hasAvatar, action, children }: ChatBubbleProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isOwn ? styles.ownRow : !action && styles.otherRow]}>
      {hasAvatar && (
        <View style={styles.avatar}>
          <Logo size={AVATAR_SIZE} />
        </View>
      )}
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>{children}</View>
      {action}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  ownRow: { justifyContent: 'flex-end', paddingLeft: 56 },
  otherRow: { paddingRight: 32 },
  avatar: { marginRight: space.sm },
  bubble: { flexShrink: 1, paddingHorizontal: 14, paddingVertical: 10, borderRadius: radius.card },
  ownBubble: { borderBottomRightRadius: 6, backgroundColor: colors.primary },
  otherBubble: {
    borderBottomLeftRadius: 6,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
