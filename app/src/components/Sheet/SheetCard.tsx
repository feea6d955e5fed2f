import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { useBottomInset } from '@/hooks/useBottomInset';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useSheetMotion } from './useSheetMotion';

export interface SheetProps {
  visible?: boolean;
  /** Asked by the cross, the scrim, a pull down and Android's back button. It may decline. */
  onClose: () => unknown;
  title: string;
  /** Leaves the title to screen readers, for a sheet that draws its own. */
  hideHeader?: boolean;
  /** Between the title and the cross. */
  trailing?: ReactNode;
  /** Pinned under the content. */
  footer?: ReactNode;
  /** False for content that scrolls itself. */
  scroll?: boolean;
  children?: ReactNode;
}

export function SheetCard({
  visible = true,
  onClose,
  title,
  hideHeader,
  trailing,
  footer,
  scroll = true,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const close = () => void onClose();
  const { scrimStyle, cardStyle, pullHandlers } = useSheetMotion(visible, close);
  const margins = {
    marginTop: useSafeAreaInsets().top + space.xxl,
    marginBottom: Math.max(useBottomInset() - space.sm, space.md),
  };
  useBackButton(visible, close);
  useAnnouncement(visible ? title : null);

  return (
    <View aria-hidden={!visible} style={[styles.frame, !visible && layout.untouchable]}>
      <Animated.View style={[layout.cover, styles.scrim, scrimStyle]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={close}
          style={layout.fill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.dock, visible ? layout.passThrough : layout.untouchable]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={close}
          style={[styles.card, margins, cardStyle]}
        >
          <View {...pullHandlers}>
            <View style={styles.handle} />
            {!hideHeader && (
              <View style={styles.header}>
                <Text role="heading" variant="title" style={layout.fill}>
                  {title}
                </Text>
                {trailing}
                <IconButton icon={X} label={t('close')} variant="plain" onPress={close} />
              </View>
            )}
          </View>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[layout.shrink, styles.content]}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  frame: { flex: 1, overflow: 'hidden' },
  scrim: { backgroundColor: colors.scrim },
  dock: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: space.md },
  card: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: `${shadows.sheet}, ${shadows.card}`,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.switchOff,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: 10,
    paddingBottom: space.xs,
  },
  content: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.xs },
}));
