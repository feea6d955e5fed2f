import { addDays } from '@mesura/core/days';
import { scaleNutrients } from '@mesura/core/nutrition';
import { isOverTarget } from '@mesura/core/progress/intake';
import { bucketDaysOf, lengthOf } from '@mesura/core/progress/period';
import { useTranslation } from 'react-i18next';
import { Path, Polyline, Text as SvgText } from 'react-native-svg';
import { buildPillsProps, formatCoordinates } from '@/components/svgPaths';
import type { Progress } from '@/features/weight/progress';
import { useFormat } from '@/hooks/useFormat';
import { OVER_TARGET_TONE, useTheme } from '@/styles/theme';
import { fonts, typography } from '@/styles/tokens';
import { ChartFrame, type ChartLayout } from './ChartFrame';
import { ChartMarker } from './ChartMarker';

const HEIGHT = 84;
const AXIS_WIDTH = 48;
/** Keeps the target's label inside the SVG. */
const TOP_PADDING = 8;
const MAX_BAR_WIDTH = 18;
const BAR_FILL_RATIO = 0.62;

interface Bar {
  kcal: number;
  targetKcal: number;
  bucketIndex: number;
  offset: number;
  color: string;
}

export function IntakeChart({ progress }: { progress: Progress }) {
  const { t } = useTranslation('progress');
  const { colors, tones } = useTheme();
  const format = useFormat();
  const { period, pastIntake, incompleteIntake } = progress;
  const bucketDays = bucketDaysOf(period);
  const bucketCount = Math.ceil(lengthOf(period) / bucketDays);

  const buckets = [...pastIntake, ...incompleteIntake].sort(
    (first, second) => first.bucketIndex - second.bucketIndex,
  );
  const bars = buckets.map((bucket): Bar => {
    const eaten = scaleNutrients(bucket.eaten, 1 / bucket.dayCount);
    const target = scaleNutrients(bucket.target, 1 / bucket.dayCount);
    const baseColor = incompleteIntake.includes(bucket) ? colors.switchOff : colors.mint;
    return {
      kcal: eaten.kcal,
      targetKcal: target.kcal,
      bucketIndex: bucket.bucketIndex,
      offset: (bucket.bucketIndex + 0.5) / bucketCount,
      color: isOverTarget(eaten, target) ? tones[OVER_TARGET_TONE].fill : baseColor,
    };
  });
  const maxKcal = Math.max(...bars.flatMap(({ kcal, targetKcal }) => [kcal, targetKcal]));
  const scaleKcal = (kcal: number) => HEIGHT - (kcal / maxKcal) * (HEIGHT - TOP_PADDING);
  const computeBarWidth = (plotWidth: number) =>
    Math.min(MAX_BAR_WIDTH, (plotWidth / bucketCount) * BAR_FILL_RATIO);

  function formatBar({ kcal, targetKcal, bucketIndex }: Bar) {
    const date = addDays(period.from, bucketIndex * bucketDays);
    const value = t('intake.ofTarget', {
      eaten: format.number(kcal),
      target: format.kcal(targetKcal),
    });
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
      .map(({ offset, targetKcal }) => formatCoordinates(offset * plotWidth, scaleKcal(targetKcal)))
      .join(' ');
    const buildPill = ({ offset, kcal }: Bar) => ({
      x: offset * plotWidth,
      top: scaleKcal(kcal),
      height: HEIGHT - scaleKcal(kcal),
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
          y={scaleKcal(last.targetKcal) + 4}
          textAnchor="end"
          fill={colors.secondary}
          fontFamily={fonts.regular}
          fontSize={typography.tag.fontSize}
        >
          {t('intake.target')}
        </SvgText>
      </>
    );
  }

  function renderSelectedBar({ plotWidth, activeIndex }: ChartLayout) {
    const width = computeBarWidth(plotWidth);
    const itemStyles = bars.map(({ offset, kcal, color }) => ({
      left: offset * plotWidth - width / 2,
      top: scaleKcal(kcal),
      height: Math.max(width, HEIGHT - scaleKcal(kcal)),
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
      label={t('intake.chart')}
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
