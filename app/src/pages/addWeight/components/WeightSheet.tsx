import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetHandle, SheetHeader, SheetScrim, useSheetStyles } from '@/components/Sheet/parts';
import { useBackButton } from '@/hooks/useBackButton';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useConfirmDiscard } from '@/hooks/useLeaveGuard';
import { layout } from '@/styles/layout';
import { durations, useTransition } from '@/styles/motion';
import { space } from '@/styles/tokens';

interface WeightSheetProps {
  title: string;
  /** If true, dismissing the sheet asks for confirmation. */
  isDirty: boolean;
  onClose: () => void;
  children: ReactNode;
}

// The library's default background and handle have hard-coded English accessibility labels.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useSheetStyles().surface]} />;
}

export function WeightSheet({ title, isDirty, onClose, children }: WeightSheetProps) {
  const sheetStyles = useSheetStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const confirmDiscard = useConfirmDiscard();
  const scrimOpacity = useTransition(1, { from: 0, duration: durations.sheet });
  const topInset = useSafeAreaInsets().top + space.sm;
  const bottomInset = Math.max(useBottomInset() - space.sm, space.md);

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
    else sheetRef.current?.expand();
  }
  useBackButton(true, requestClose);

  return (
    <GestureHandlerRootView style={sheetStyles.frame}>
      <SheetScrim style={{ opacity: scrimOpacity }} onPress={requestClose} />
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, layout.passThrough]}>
        <View style={[layout.fill, layout.passThrough, styles.container]}>
          <BottomSheet
            ref={sheetRef}
            detached
            topInset={topInset}
            bottomInset={bottomInset}
            enablePanDownToClose
            // The content's pan gesture would capture drags on the ruler.
            enableContentPanningGesture={false}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onClose={requestClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                role="dialog"
                aria-modal
                aria-label={title}
                onAccessibilityEscape={requestClose}
              >
                <SheetHeader title={title} onClose={requestClose} />
                <View style={styles.content}>{children}</View>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: space.md },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
