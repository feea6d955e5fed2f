import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { LimitedFontScale } from '@/components/Text';
import { CameraTitle } from '@/features/camera/components/CameraHeader';
import { layout } from '@/styles/layout';
import { nativeDriver, useAnimatedValue } from '@/styles/motion';
import { makeStyles, useTheme } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

const HEADER_HEIGHT = 52;

interface ReviewLayoutProps {
  scrollRef?: Ref<ScrollView>;
  hero: ReactNode;
  heroHeight: number;
  /** Shown in the header once the hero has scrolled away. */
  title: string;
  headerAction?: ReactNode;
  onClose: () => void;
  /** Stays above the footer while the page scrolls. */
  toolbar?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A photo with a rounded sheet below it. They scroll together under a fixed header. */
export function ReviewLayout({
  scrollRef,
  hero,
  heroHeight,
  title,
  headerAction,
  onClose,
  toolbar,
  footer,
  children,
}: ReviewLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const scrollY = useAnimatedValue(0);
  const { top } = useSafeAreaInsets();
  const headerHeight = top + HEADER_HEIGHT;
  const collapseOffset = heroHeight - headerHeight;
  const opacity = scrollY.interpolate({
    inputRange: [collapseOffset - HEADER_HEIGHT, collapseOffset],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  return (
    <View style={styles.page}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.header, { height: headerHeight, paddingTop: top }]}>
        <View style={[layout.cover, layout.untouchable]}>
          <LinearGradient colors={[colors.scrim, 'transparent']} style={{ height: top }} />
        </View>
        <Animated.View style={[styles.headerBackground, { opacity }]} />
        <IconButton icon={X} label={t('close')} variant="glass" onPress={onClose} />
        <Animated.View aria-hidden style={[layout.fill, layout.untouchable, { opacity }]}>
          <LimitedFontScale>
            <CameraTitle title={title} />
          </LimitedFontScale>
        </Animated.View>
        {headerAction}
      </View>
      <Animated.ScrollView
        ref={scrollRef}
        tabIndex={0}
        bounces={false}
        scrollEventThrottle={16}
        onScroll={Animated.event(
          [{ nativeEvent: { contentOffset: { y: scrollY } } }],
          nativeDriver,
        )}
      >
        <LinearGradient
          colors={[colors.forestDeep, colors.forest]}
          style={{ height: heroHeight + radius.sheet }}
        >
          {hero}
        </LinearGradient>
        <View style={styles.sheet}>{children}</View>
      </Animated.ScrollView>
      {toolbar && (
        <View style={styles.toolbar}>
          <LinearGradient colors={[`${colors.page}00`, colors.page]} style={styles.toolbarFade} />
          {toolbar}
        </View>
      )}
      {footer}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    ...layout.row,
    ...layout.passThrough,
    position: 'absolute',
    right: 0,
    left: 0,
    zIndex: 1,
    paddingHorizontal: space.gutter,
  },
  headerBackground: { ...layout.cover, ...layout.untouchable, backgroundColor: colors.forestDeep },
  toolbar: { paddingTop: space.xs, paddingBottom: space.sm, paddingHorizontal: space.gutter },
  toolbarFade: {
    ...layout.untouchable,
    position: 'absolute',
    top: -space.sm,
    right: 0,
    left: 0,
    height: space.sm,
  },
  sheet: {
    gap: space.sm,
    marginTop: -radius.sheet,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
}));
