import { clamp } from '@mesura/core/numbers';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/styles/layout';
import { useReducedMotion } from '@/styles/motion';
import { makeStyles } from '@/styles/theme';
import { size, space } from '@/styles/tokens';
import type { PreviewId } from '../previews';
import { CheckInPreview } from './previews/CheckInPreview';
import { CoachPreview } from './previews/CoachPreview';
import { DescribePreview } from './previews/DescribePreview';
import { IdeasPreview } from './previews/IdeasPreview';
import { LabelsPreview } from './previews/LabelsPreview';
import { NotificationsPreview } from './previews/NotificationsPreview';
import { ScansPreview } from './previews/ScansPreview';

/** Constant elements, so that a swipe does not render the previews again. */
const PREVIEWS: Record<PreviewId, ReactNode> = {
  checkIn: <CheckInPreview />,
  scans: <ScansPreview />,
  labels: <LabelsPreview />,
  coach: <CoachPreview />,
  ideas: <IdeasPreview />,
  aiNotifications: <NotificationsPreview />,
  describe: <DescribePreview />,
};
const DOT_SIZE = 6;

export function PreviewPager({ previewIds }: { previewIds: PreviewId[] }) {
  const { t } = useTranslation('paywall');
  const styles = useStyles();
  const isReducedMotion = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [pageWidth, setPageWidth] = useState(useWindowDimensions().width);
  const [pageIndex, setPageIndex] = useState(0);
  const pageCount = previewIds.length;

  function updatePageIndex(offsetX: number) {
    setPageIndex(clamp(Math.round(offsetX / pageWidth), { min: 0, max: pageCount - 1 }));
  }

  function showNextPage() {
    const nextIndex = (pageIndex + 1) % pageCount;
    scrollRef.current?.scrollTo({ x: nextIndex * pageWidth, animated: !isReducedMotion });
  }

  return (
    <View style={styles.pager}>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => updatePageIndex(nativeEvent.contentOffset.x)}
        // A page that is covered by another can report a width of 0.
        onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width || pageWidth)}
      >
        {previewIds.map((id, index) => (
          <View
            key={id}
            aria-hidden={index !== pageIndex}
            style={[styles.page, { width: pageWidth }]}
          >
            {PREVIEWS[id]}
          </View>
        ))}
      </ScrollView>
      <Touchable
        aria-label={t('nextPreview', { position: pageIndex + 1, total: pageCount })}
        onPress={showNextPage}
        style={styles.dots}
      >
        {previewIds.map((id, index) => (
          <View key={id} style={[styles.dot, index === pageIndex && styles.currentDot]} />
        ))}
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pager: { flexGrow: 1 },
  page: { flexGrow: 1, paddingHorizontal: space.gutter },
  // The touch target overlaps the card above, which has no controls.
  dots: {
    ...layout.row,
    alignSelf: 'center',
    gap: DOT_SIZE,
    height: size.touch,
    marginTop: -space.sm,
    paddingTop: space.sm,
    paddingHorizontal: space.lg,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.white,
    opacity: 0.35,
  },
  currentDot: { width: 3 * DOT_SIZE, opacity: 1 },
}));
