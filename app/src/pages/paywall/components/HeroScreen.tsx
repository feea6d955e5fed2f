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
  emblem: ReactNode;
  title: string;
  message: string;
  /** Opposite the close button. */
  headerAction?: ReactNode;
  /** Pinned, so the main button is always in view. */
  footer: ReactNode;
  children: ReactNode;
}

/** A page under a forest hero, which takes any spare height. A title bar fades in on scroll. */
export function HeroScreen({
  emblem,
  title,
  message,
  headerAction,
  footer,
  children,
}: HeroScreenProps) {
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
  const titleBarOpacity = scrollY.interpolate({
    inputRange: [space.sm, size.touch],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  return (
    <View style={styles.page} onAccessibilityEscape={navigation.goBack}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.header, layout.passThrough, { paddingTop: topInset + space.xs }]}>
        <Animated.View
          aria-hidden
          style={[styles.titleBar, { paddingTop: topInset, opacity: titleBarOpacity }]}
        >
          <Text variant="heading" color="white">
            {t('productName')}
          </Text>
        </Animated.View>
        <IconButton
          icon={X}
          variant="glass"
          label={t('common:close')}
          onPress={navigation.goBack}
        />
        <LimitedFontScale>{headerAction}</LimitedFontScale>
      </View>

      <Animated.ScrollView
        tabIndex={0}
        bounces={false}
        onScroll={onScroll}
        scrollEventThrottle={16}
        style={layout.fill}
        contentContainerStyle={styles.scrollContent}
      >
        <Hero style={[styles.hero, { paddingTop: topInset + space.sm }]}>
          {emblem}
          <Text variant="tag" color="gold" style={styles.eyebrow}>
            {t('productName')}
          </Text>
          <Text role="heading" variant="title" color="white" align="center">
            {title}
          </Text>
          <Text variant="secondary" color="onForest" align="center">
            {message}
          </Text>
        </Hero>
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
    justifyContent: 'space-between',
    paddingHorizontal: space.gutter,
    paddingBottom: space.xs,
  },
  titleBar: {
    ...layout.cover,
    ...layout.centre,
    ...layout.untouchable,
    backgroundColor: colors.forestDeep,
  },
  scrollContent: { flexGrow: 1 },
  hero: {
    ...layout.centre,
    flexGrow: 1,
    gap: space.xs,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  eyebrow: { marginTop: space.sm, letterSpacing: 1.6, textTransform: 'uppercase' },
  content: { gap: space.md, paddingVertical: space.md, paddingHorizontal: space.gutter },
}));
