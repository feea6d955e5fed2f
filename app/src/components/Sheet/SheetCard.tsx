import type { ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, StyleSheet, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { useBottomInset } from '@/hooks/useBottomInset';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { SheetHandle, SheetHeader, SheetScrim, useSheetStyles } from './parts';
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
  const sheetStyles = useSheetStyles();
  const close = () => void onClose();
  const { scrimStyle, cardStyle, pullHandlers } = useSheetMotion(visible, close);
  const margins = {
    marginTop: useSafeAreaInsets().top + space.xxl,
    marginBottom: Math.max(useBottomInset() - space.sm, space.md),
  };
  useBackButton(visible, close);
  useAnnouncement(visible ? title : null);

  return (
    <View aria-hidden={!visible} style={[sheetStyles.frame, !visible && layout.untouchable]}>
      <SheetScrim style={scrimStyle} onPress={close} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.dock, visible ? layout.passThrough : layout.untouchable]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={close}
          style={[sheetStyles.surface, styles.card, margins, cardStyle]}
        >
          <View {...pullHandlers}>
            <SheetHandle />
            {!hideHeader && <SheetHeader title={title} trailing={trailing} onClose={close} />}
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

const styles = StyleSheet.create({
  dock: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: space.md },
  card: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    overflow: 'hidden',
  },
  content: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
