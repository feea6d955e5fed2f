import { addDays } from '@mesura/core/days';
import { bucketDaysOf, lengthOf, type Period } from '@mesura/core/progress/period';
import { useTranslation } from 'react-i18next';
import { Path, Polyline, Text as SvgText } from 'react-native-svg';
import { buildPillsProps, formatCoordinates } from '@/components/svgPaths';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/styles/theme';
import { fonts, typography } from '@/styles/tokens';
import { ChartFrame, type ChartLayout } from './ChartFrame';
import { ChartMarker } from './ChartMarker';

const HEIGHT = 84;
const AXIS_WIDTH = 48;
/** Keeps the target's label inside the SVG. */
const TOP_PADDING = 8;
const MAX_BAR_WIDTH = 18;
const BAR_FILL_RATIO = 0.62;

interface Bucket {
  bucketIndex: number;
  /** The daily average of the bucket, like `target`. */
  value: number;
  target: number;
  color: string;
}

type Bar = Bucket & { offset: number };

interface TargetBarChartProps {
  label: string;
  targetLabel: string;
  period: Period;
  /** Ordered by `bucketIndex`. */
  buckets: Bucket[];
  formatValue: (bucket: Bucket) => string;
}

/** One bar for each bucket of `period`, with a dashed line at the target. */
export function TargetBarChart({
  label,
  targetLabel,
  period,
  buckets,
  formatValue,
}: TargetBarChartProps) {
  const { t } = useTranslation('progress');
  const { colors } = useTheme();
  const format = useFormat();
  const bucketDays = bucketDaysOf(period);
  const bucketCount = Math.ceil(lengthOf(period) / bucketDays);

  const bars = buckets.map((bucket): Bar => ({
    ...bucket,
    offset: (bucket.bucketIndex + 0.5) / bucketCount,
  }));
  const maxValue = Math.max(...bars.flatMap(({ value, target }) => [value, target]));
  const scaleValue = (value: number) => HEIGHT - (value / maxValue) * (HEIGHT - TOP_PADDING);
  const computeBarWidth = (plotWidth: number) =>
    Math.min(MAX_BAR_WIDTH, (plotWidth / bucketCount) * BAR_FILL_RATIO);

  function formatBar(bar: Bar) {
    const date = addDays(period.from, bar.bucketIndex * bucketDays);
    const value = formatValue(bar);
    return bucketDays > 1
      ? t('chartAverage', { date: format.day(date, 'short'), value })
      : t('chartValue', { date: format.relativeDay(date), value });
  }

  function renderPlot({ plotWidth, hasSelection }: ChartLayout) {
    const first = bars[0];
    const last = bars.at(-1);
    if (!first || !last) return null;
    const barWidth = computeBarWidth(plotWidth);
    const targetPoints = [{ ...first, offset: 0 }, ...bars, { ...last, offset: 1 }]
      .map(({ offset, target }) => formatCoordinates(offset * plotWidth, scaleValue(target)))
      .join(' ');
    const buildPill = ({ offset, value }: Bar) => ({
      x: offset * plotWidth,
      top: scaleValue(value),
      height: HEIGHT - scaleValue(value),
    });
    const buildBarsProps = (pathBars: Bar[]) => buildPillsProps(pathBars.map(buildPill), barWidth);

    return (
      <>
        {[...new Set(bars.map(({ color }) => color))].map((color) => (
          <Path
            key={color}
            {...buildBarsProps(bars.filter((bar) => bar.color === color))}
            stroke={color}
            opacity={hasSelection ? 0.4 : 1}
          />
        ))}
        <Polyline
          points={targetPoints}
          fill="none"
          stroke={colors.secondary}
          strokeDasharray="3 3"
        />
        <SvgText
          x={plotWidth + AXIS_WIDTH}
          y={scaleValue(last.target) + 4}
          textAnchor="end"
          fill={colors.secondary}
          fontFamily={fonts.regular}
          fontSize={typography.tag.fontSize}
        >
          {targetLabel}
        </SvgText>
      </>
    );
  }

  function renderSelectedBar({ plotWidth, activeIndex }: ChartLayout) {
    const width = computeBarWidth(plotWidth);
    const itemStyles = bars.map(({ offset, value, color }) => ({
      left: offset * plotWidth - width / 2,
      top: scaleValue(value),
      height: Math.max(width, HEIGHT - scaleValue(value)),
      backgroundColor: color,
    }));
    return (
      <ChartMarker
        activeIndex={activeIndex}
        itemStyles={itemStyles}
        style={{ width, borderRadius: width / 2 }}
      />
    );
  }

  return (
    <ChartFrame
      label={label}
      period={period}
      items={bars}
      formatItem={formatBar}
      height={HEIGHT}
      axisWidth={AXIS_WIDTH}
      axisColor="secondary"
      renderPlot={renderPlot}
      renderMarkers={renderSelectedBar}
    />
  );
}
