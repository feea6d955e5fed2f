import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { useKeyboardHeight } from '@/hooks/useKeyboardOpen';
import { layout } from '@/styles/layout';
import { durations, useReducedMotion, useTransition } from '@/styles/motion';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { LimitedFontScale } from '../Text';
import { SheetHandle, SheetHeader } from './SheetHeader';
import { SheetScrollView } from './SheetScrollView';
import { useSheetPosition } from './useSheetPosition';

/** The gap between the card and the window's sides or the keyboard. */
const MARGIN = space.md;
const EASING = Easing.out(Easing.cubic);

export interface SheetProps {
  visible?: boolean;
  /** Called by the close button, the scrim, a pull down and Android's back button. It may decline. */
  onClose: () => unknown;
  title: string;
  /** Exposes the title only to screen readers, for a sheet that renders its own. */
  hideHeader?: boolean;
  /** Rendered between the title and the close button. */
  trailing?: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** Decoration drawn over the scrim, behind the card. */
  backdrop?: ReactNode;
  children?: ReactNode;
}

function useCardBounds() {
  const [layerHeight, setLayerHeight] = useState(useWindowDimensions().height);
  const insets = useSafeAreaInsets();
  const bottomInset = Math.max(insets.bottom - space.sm, MARGIN);
  const spaceBelow = Math.max(bottomInset, useKeyboardHeight() + MARGIN);
  return {
    bottomInset,
    maxHeight: layerHeight - insets.top - space.xxl - spaceBelow,
    measureLayer: ({ nativeEvent }: LayoutChangeEvent) => setLayerHeight(nativeEvent.layout.height),
  };
}

/** The content of a sheet's layer. Components render `Sheet`; hooks pass this to `useLayers`. */
export function SheetCard({
  visible = true,
  onClose,
  title,
  hideHeader,
  trailing,
  footer,
  backdrop,
  children,
}: SheetProps) {
  const styles = useStyles();
  const { bottomInset, maxHeight, measureLayer } = useCardBounds();
  const { sheetRef, handleSheetClosed } = useSheetPosition(visible, onClose);
  const scrimOpacity = useTransition(visible ? 1 : 0, { from: 0, duration: durations.sheet });
  const duration = useReducedMotion() ? 0 : durations.sheet;
  const animationConfigs = useMemo(() => ({ duration, easing: EASING }), [duration]);
  const touchMode = visible ? layout.passThrough : layout.untouchable;
  const requestClose = () => void onClose();
  useBackButton(visible, requestClose);
  useAnnouncement(visible ? title : null);

  return (
    <View
      aria-hidden={!visible}
      onLayout={measureLayer}
      style={[layout.fill, !visible && layout.untouchable]}
    >
      <Animated.View style={[layout.cover, styles.scrim, { opacity: scrimOpacity }]}>
        {backdrop}
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={requestClose}
          style={layout.fill}
        />
      </Animated.View>
      {/* `position` keeps the container's height, which BottomSheet measures on the JS thread. */}
      <KeyboardAvoidingView
        behavior="position"
        keyboardVerticalOffset={MARGIN - bottomInset}
        style={[styles.viewport, touchMode]}
        contentContainerStyle={[styles.container, touchMode]}
      >
        <BottomSheet
          ref={sheetRef}
          detached
          bottomInset={bottomInset}
          animationConfigs={animationConfigs}
          enablePanDownToClose
          enableOverDrag={false}
          // The content's pan gesture would capture drags on rulers, pickers and text fields.
          enableContentPanningGesture={false}
          // By default, screen readers get the whole sheet as one element with an English label.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={null}
          handleComponent={null}
          onClose={handleSheetClosed}
        >
          <BottomSheetView
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={requestClose}
            style={[styles.card, { maxHeight }]}
          >
            <SheetHandle>
              {!hideHeader && (
                <SheetHeader title={title} trailing={trailing} onClose={requestClose} />
              )}
            </SheetHandle>
            <SheetScrollView>{children}</SheetScrollView>
            {footer && (
              <View style={styles.footer}>
                <LimitedFontScale>{footer}</LimitedFontScale>
              </View>
            )}
          </BottomSheetView>
        </BottomSheet>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  scrim: { backgroundColor: colors.scrim },
  viewport: { flex: 1, alignItems: 'center', paddingHorizontal: MARGIN, overflow: 'hidden' },
  container: { flex: 1, width: '100%', maxWidth: 520 },
  card: {
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: `${shadows.sheet}, ${shadows.card}`,
  },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
}));
