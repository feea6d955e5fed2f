import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useBackButton } from '@/hooks/useBackButton';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useConfirmDiscard } from '@/hooks/useLeaveGuard';
import { layout } from '@/styles/layout';
import { durations, useTransition } from '@/styles/motion';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

interface WeightSheetProps {
  title: string;
  /** If true, dismissing the sheet asks for confirmation. */
  isDirty: boolean;
  onClose: () => void;
  children: ReactNode;
}

// The library's default background and handle have hard-coded English accessibility labels.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

export function WeightSheet({ title, isDirty, onClose, children }: WeightSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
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
    <GestureHandlerRootView style={styles.root}>
      <Animated.View style={[layout.cover, styles.scrim, { opacity: scrimOpacity }]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={requestClose}
          style={layout.fill}
        />
      </Animated.View>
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
                style={styles.content}
              >
                <View style={[layout.spread, styles.header]}>
                  <Text role="heading" variant="title" style={layout.shrink}>
                    {title}
                  </Text>
                  <IconButton icon={X} label={t('close')} variant="plain" onPress={requestClose} />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  root: { flex: 1, overflow: 'hidden' },
  scrim: { backgroundColor: colors.scrim },
  container: { marginHorizontal: space.md },
  background: {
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
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
  header: { marginRight: -6 },
}));
