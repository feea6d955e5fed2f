import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { logError } from '@/errors/logError';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { layout } from '@/styles/layout';
import { durations, useTransition } from '@/styles/motion';
import { makeStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import { useIsCovered, useLayers } from '../Layer';
import { LimitedFontScale, Text } from '../Text';
import { Touchable } from '../Touchable';
import { hideToast, showToast, toastStore, type ToastOptions } from '.';

/** Clears the tab bar's raised button. */
const TAB_BAR_CLEARANCE = 88;

function ToastCard({ message, undo, action }: ToastOptions) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const opacity = useTransition(1, { from: 0, duration: durations.fade });
  const isCovered = useIsCovered();
  const isKeyboardOpen = useKeyboardOpen();
  const clearance = useStore(useLayers().toastClearance);
  const position =
    isCovered || isKeyboardOpen
      ? { top: insets.top + space.sm }
      : { bottom: Math.max(insets.bottom + TAB_BAR_CLEARANCE, clearance + space.sm) };
  const button = undo ? { label: t('undo'), onPress: undo } : action;

  async function runAction() {
    hideToast();
    try {
      await button?.onPress();
    } catch (error) {
      logError('toast.action', error);
      showToast({ message: t('saveFailed'), action: button });
    }
  }

  // Only the button takes touches, so the toast never blocks what it covers.
  return (
    <Animated.View role="status" style={[layout.passThrough, styles.toast, position, { opacity }]}>
      <View style={[layout.untouchable, styles.message]}>
        <Text
          variant="secondary"
          weight="medium"
          color="white"
          numberOfLines={2}
          adjustsFontSizeToFit
          minimumFontScale={0.8}
        >
          {message}
        </Text>
      </View>
      {button && (
        <Touchable onPress={runAction} style={styles.button}>
          <Text weight="semibold" color="forestAccent" align="center">
            {button.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

/** Mounted by the page in front, so a toast outlives the page that raised it. */
export function ToastOutlet() {
  const toast = useStore(toastStore, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.expiresAt - performance.now());
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    toast && (
      <LimitedFontScale>
        <ToastCard {...toast} />
      </LimitedFontScale>
    )
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  toast: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderRadius: radius.inset,
    backgroundColor: colors.toast,
    boxShadow: shadows.sheet,
  },
  message: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
  button: {
    maxWidth: '50%',
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
}));
