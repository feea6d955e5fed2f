import { clamp } from '@mesura/core/numbers';
import type { ReviewSummary } from '@mesura/core/review/summary';
import { LinearGradient } from 'expo-linear-gradient';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, useWindowDimensions, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from '@/components/BottomBar';
import { IconButton } from '@/components/IconButton';
import { CameraHeader, CameraTitle } from '@/features/camera/components/CameraHeader';
import { BlurredPhoto, TemporaryPhoto } from '@/features/camera/components/TemporaryPhoto';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { nativeDriver, useAnimatedValue, useReducedMotion } from '@/styles/motion';
import { makeStyles, useTheme } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { DescriptionQuote } from '../components/DescriptionQuote';
import type { ScanDraft } from '../drafts/draft';
import { formatKcalRange } from './formatKcalRange';

const HEADER_HEIGHT = 56;
/** The height of the header, totals, first items and footer. The photo gets the remainder. */
const RESERVED_HEIGHT = 690;
const REVEAL_HEIGHT_RANGES = { photo: { min: 40, max: 280 }, description: { min: 104, max: 104 } };

export interface ReviewLayoutHandle {
  scrollToView(view: View): void;
}

interface ReviewLayoutProps {
  ref: Ref<ReviewLayoutHandle>;
  source: ScanDraft;
  summary: ReviewSummary;
  onRestart: () => unknown;
  footer: ReactNode;
  children: ReactNode;
}

/** A rounded sheet that scrolls over the photo, which then blurs into a compact header. */
export function ReviewLayout({
  ref,
  source,
  summary,
  onRestart,
  footer,
  children,
}: ReviewLayoutProps) {
  const { t } = useTranslation(['review', 'scan']);
  const format = useFormat();
  const styles = useStyles();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const sheetRef = useRef<View>(null);
  const [photoUri] = source.photoUris;
  const scrollY = useAnimatedValue(0);

  const revealHeight = clamp(
    useWindowDimensions().height - RESERVED_HEIGHT,
    REVEAL_HEIGHT_RANGES[source.kind],
  );
  const photoHeight = useSafeAreaInsets().top + HEADER_HEIGHT + revealHeight + radius.sheet;
  const compactStyle = {
    opacity: scrollY.interpolate({
      inputRange: [revealHeight / 2, revealHeight + radius.sheet],
      outputRange: [0, 1],
      extrapolate: 'clamp',
    }),
  };
  const likelyRange = t('range.likely', { range: formatKcalRange(format, summary.kcalRange) });

  useImperativeHandle(ref, () => ({
    scrollToView(view) {
      if (!sheetRef.current) return;
      view.measureLayout(sheetRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({
          y: revealHeight + top - space.lg,
          animated: !isMotionReduced,
        }),
      );
    },
  }));

  return (
    <View style={styles.page}>
      <View style={[styles.background, { height: photoHeight }]}>
        {!!photoUri && (
          <>
            <TemporaryPhoto uri={photoUri} />
            <LinearGradient
              colors={[colors.scrim, 'transparent']}
              locations={[0, 0.35]}
              style={layout.cover}
            />
            <Animated.View style={[layout.cover, compactStyle]}>
              <BlurredPhoto uri={photoUri} />
            </Animated.View>
          </>
        )}
      </View>
      <CameraHeader
        action={
          <IconButton
            icon={RotateCcw}
            label={t(`scan:actions.restart.${source.kind}`)}
            variant="glass"
            onPress={onRestart}
          />
        }
      >
        <Animated.View aria-hidden style={compactStyle}>
          <CameraTitle
            title={summary.name}
            subtitle={`${format.kcal(summary.totals.kcal)} · ${likelyRange}`}
          />
        </Animated.View>
      </CameraHeader>
      <View style={styles.viewport}>
        <Animated.ScrollView
          ref={scrollRef}
          bounces={false}
          scrollEventThrottle={16}
          onScroll={Animated.event(
            [{ nativeEvent: { contentOffset: { y: scrollY } } }],
            nativeDriver,
          )}
        >
          <View
            style={[
              layout.centre,
              source.kind === 'description' && styles.quote,
              { height: revealHeight },
            ]}
          >
            {source.kind === 'description' && <DescriptionQuote text={source.text} />}
          </View>
          <View ref={sheetRef} style={styles.sheet}>
            {children}
          </View>
        </Animated.ScrollView>
      </View>
      <BottomBar>{footer}</BottomBar>
    </View>
  );
}

const roundedTop = { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet };

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  background: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    backgroundColor: colors.forestDeep,
  },
  quote: { paddingBottom: space.lg, backgroundColor: colors.forestDeep },
  viewport: { ...roundedTop, flex: 1, overflow: 'hidden' },
  sheet: { ...roundedTop, gap: space.sm, padding: space.gutter, backgroundColor: colors.page },
}));
