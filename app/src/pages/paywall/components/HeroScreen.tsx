import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from '@/components/BottomBar';
import { IconButton } from '@/components/IconButton';
import { LimitedFontScale, Text } from '@/components/Text';
import { layout } from '@/styles/layout';
import { makeStyles, useTheme } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';

interface HeroScreenProps {
  hero: ReactNode;
  /** Opposite the close button. */
  headerAction?: ReactNode;
  /** Pinned, so the main button is always in view. */
  footer: ReactNode;
  children: ReactNode;
}

/** A page under a forest hero, which takes any spare height. */
export function HeroScreen({ hero, headerAction, footer, children }: HeroScreenProps) {
  const { t } = useTranslation(['subscription', 'common']);
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const topInset = Math.max(useSafeAreaInsets().top, space.sm);

  return (
    <View style={styles.page} onAccessibilityEscape={navigation.goBack}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.header, { paddingTop: topInset + space.xs }]}>
        <View style={styles.headerStart}>
          <IconButton
            icon={X}
            variant="glass"
            label={t('common:close')}
            onPress={navigation.goBack}
          />
        </View>
        <LimitedFontScale>
          <Text variant="caption" weight="bold" color="gold" style={styles.productName}>
            {t('productName')}
          </Text>
          <View style={headerAction ? styles.headerEnd : layout.fill}>{headerAction}</View>
        </LimitedFontScale>
      </View>

      <ScrollView
        tabIndex={0}
        bounces={false}
        style={layout.fill}
        contentContainerStyle={styles.scrollContent}
      >
        <LinearGradient colors={[colors.forestDeep, colors.forest]} style={styles.hero}>
          {hero}
        </LinearGradient>
        <View style={styles.content}>{children}</View>
      </ScrollView>

      <BottomBar>{footer}</BottomBar>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    ...layout.row,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xs,
    backgroundColor: colors.forestDeep,
  },
  headerStart: { flex: 1, minWidth: size.touch, alignItems: 'flex-start' },
  headerEnd: { flex: 1, minWidth: 120, alignItems: 'flex-end' },
  productName: { flexShrink: 1, letterSpacing: 1.6, textTransform: 'uppercase' },
  scrollContent: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  content: { gap: space.sm, paddingVertical: 10, paddingHorizontal: space.gutter },
}));
