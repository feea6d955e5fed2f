import { useBottomSheetGestureHandlers } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { IconButton } from '../IconButton';
import { LimitedFontScale, Text } from '../Text';

/**
 * The area that drags the sheet. The library's `handleComponent` is mounted outside the content,
 * where screen readers would not treat it as part of the dialog.
 */
export function SheetHandle({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { handleOnStart, handleOnChange, handleOnEnd, handleOnFinalize } =
    useBottomSheetGestureHandlers().handlePanGestureHandler;
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .onStart(handleOnStart)
        .onChange(handleOnChange)
        .onEnd(handleOnEnd)
        .onFinalize(handleOnFinalize),
    [handleOnChange, handleOnEnd, handleOnFinalize, handleOnStart],
  );
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <View style={styles.handle} />
        {children}
      </View>
    </GestureDetector>
  );
}

interface SheetHeaderProps {
  title: string;
  trailing?: ReactNode;
  onClose: () => unknown;
}

export function SheetHeader({ title, trailing, onClose }: SheetHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={useStyles().header}>
      <LimitedFontScale>
        <Text role="heading" variant="title" style={layout.fill}>
          {title}
        </Text>
        {trailing}
      </LimitedFontScale>
      <IconButton icon={X} label={t('close')} variant="plain" onPress={onClose} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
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
}));
