import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from '@/components/BottomBar';
import { Hero } from '@/components/Hero';
import { IconButton } from '@/components/IconButton';
import { LimitedFontScale, Text } from '@/components/Text';
import { layout } from '@/styles/layout';
import { nativeDriver, useAnimatedValue } from '@/styles/motion';
import { makeStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';

interface HeroScreenProps {
  hero: ReactNode;
  /** Opposite the close button. */
  headerAction?: ReactNode;
  /** Pinned, so the main button is always in view. */
  footer: ReactNode;
  children: ReactNode;
}

/** A page under a forest hero, which takes any spare height. The header turns opaque on scroll. */
export function HeroScreen({ hero, headerAction, footer, children }: HeroScreenProps) {
  const { t } = useTranslation(['subscription', 'common']);
  const navigation = useNavigation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const topInset = Math.max(useSafeAreaInsets().top, space.sm);
  const scrollY = useAnimatedValue(0);
  const onScroll = Animated.event(
    [{ nativeEvent: { contentOffset: { y: scrollY } } }],
    nativeDriver,
  );
  const backdropOpacity = scrollY.interpolate({
    inputRange: [0, space.md],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  return (
    <View style={styles.page} onAccessibilityEscape={navigation.goBack}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.header, layout.passThrough, { paddingTop: topInset + space.xs }]}>
        <Animated.View style={[styles.backdrop, { opacity: backdropOpacity }]} />
        <View style={styles.headerStart}>
          <IconButton
            icon={X}
            variant="glass"
            label={t('common:close')}
            onPress={navigation.goBack}
          />
        </View>
        <LimitedFontScale>
          <Text variant="caption" weight="bold" color="gold" style={styles.eyebrow}>
            {t('productName')}
          </Text>
          <View style={headerAction ? styles.headerEnd : layout.fill}>{headerAction}</View>
        </LimitedFontScale>
      </View>

      <Animated.ScrollView
        tabIndex={0}
        bounces={false}
        onScroll={onScroll}
        scrollEventThrottle={16}
        style={layout.fill}
        contentContainerStyle={styles.scrollContent}
      >
        <Hero style={[styles.hero, { paddingTop: topInset + size.touch + space.sm }]}>{hero}</Hero>
        <View style={styles.content}>{children}</View>
      </Animated.ScrollView>

      <BottomBar>{footer}</BottomBar>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xs,
  },
  headerStart: { flex: 1, minWidth: size.touch, alignItems: 'flex-start' },
  headerEnd: { flex: 1, minWidth: 96, alignItems: 'flex-end' },
  backdrop: {
    ...layout.cover,
    ...layout.untouchable,
    backgroundColor: colors.forestDeep,
  },
  scrollContent: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    padding: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  eyebrow: { letterSpacing: 1.6, textTransform: 'uppercase' },
  content: { gap: space.sm, paddingVertical: 10, paddingHorizontal: space.gutter },
}));
