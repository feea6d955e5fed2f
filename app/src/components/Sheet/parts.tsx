import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, View, type ViewStyle } from 'react-native';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { IconButton } from '../IconButton';
import { LimitedFontScale, Text } from '../Text';

interface SheetScrimProps {
  style: Animated.WithAnimatedObject<ViewStyle>;
  onPress: () => unknown;
}

export function SheetScrim({ style, onPress }: SheetScrimProps) {
  return (
    <Animated.View style={[layout.cover, useSheetStyles().scrim, style]}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={layout.fill}
      />
    </Animated.View>
  );
}

export function SheetHandle() {
  return <View style={useSheetStyles().handle} />;
}

interface SheetHeaderProps {
  title: string;
  trailing?: ReactNode;
  onClose: () => unknown;
}

export function SheetHeader({ title, trailing, onClose }: SheetHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={useSheetStyles().header}>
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

export const useSheetStyles = makeStyles(({ colors, shadows }) => ({
  frame: { flex: 1, overflow: 'hidden' },
  scrim: { backgroundColor: colors.scrim },
  surface: {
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
}));
