import { daysBetween } from '@mesura/core/days';
import { isWithin } from '@mesura/core/numbers';
import { computeWeightAxisWithGoal } from '@mesura/core/progress/axis';
import type { Period } from '@mesura/core/progress/period';
import type { TrendPoint } from '@mesura/core/progress/trend';
import { weightIn } from '@mesura/core/units';
import { useTranslation } from 'react-i18next';
import {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Polygon,
  Polyline,
  Stop,
  Text as SvgText,
} from 'react-native-svg';
import { buildPillsProps, formatCoordinates } from '@/components/svgPaths';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/styles/theme';
import { fonts, typography } from '@/styles/tokens';
import { ChartFrame, type ChartLayout } from './ChartFrame';
import { ChartMarker } from './ChartMarker';

const HEIGHT = 112;
const AXIS_WIDTH = 42;
const DOT_RADIUS = 2;
/** Keeps the marker and the outer tick labels inside the SVG. */
const VERTICAL_PADDING = 6;

interface WeightChartProps {
  period: Period;
  points: readonly TrendPoint[];
  goalKg?: number;
}

export function WeightChart({ period, points, goalKg }: WeightChartProps) {
  const { t } = useTranslation('progress');
  const { colors } = useTheme();
  const format = useFormat();

  const goalValue = goalKg && weightIn(format.units, goalKg);
  const axis = computeWeightAxisWithGoal(
    points.flatMap(({ kg, trendKg }) => [kg, trendKg]).map((kg) => weightIn(format.units, kg)),
    goalValue,
  );
  const tickDecimals = axis.ticks.every(Number.isInteger) ? 0 : 1;
  const scaleValue = (value: number) =>
    VERTICAL_PADDING +
    ((axis.max - value) / (axis.max - axis.min)) * (HEIGHT - 2 * VERTICAL_PADDING);
  const daySpan = daysBetween(period.from, period.to);
  const items = points.map((point) => ({
    ...point,
    offset: daysBetween(period.from, point.date) / daySpan,
    weightY: scaleValue(weightIn(format.units, point.kg)),
    trendY: scaleValue(weightIn(format.units, point.trendKg)),
  }));
  const markerCircles = [
    { radius: 9, color: colors.glassLine },
    { radius: 4.5, color: colors.white },
  ];
  const formatPoint = ({ date, kg, isAverage }: TrendPoint) =>
    isAverage
      ? t('chartAverage', { date: format.day(date, 'short'), value: format.weight(kg) })
      : t('chartValue', { date: format.relativeDay(date), value: format.weight(kg) });

  function renderPlot({ plotWidth, hasSelection }: ChartLayout) {
    const dots = items.map((item) => ({ ...item, x: item.offset * plotWidth }));
    const first = dots[0];
    const last = dots.at(-1);
    if (!first || !last) return null;
    const trendPoints = dots.map(({ x, trendY }) => formatCoordinates(x, trendY)).join(' ');
    const dotsProps = buildPillsProps(
      dots.map(({ x, weightY }) => ({ x, top: weightY - DOT_RADIUS, height: 2 * DOT_RADIUS })),
      2 * DOT_RADIUS,
    );

    return (
      <>
        <Defs>
          <LinearGradient id="trendFill" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.forestAccent} stopOpacity={0.24} />
            <Stop offset="1" stopColor={colors.forestAccent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {axis.ticks.map((value) => (
          <G key={value} transform={`translate(0 ${scaleValue(value)})`}>
            <Line x2={plotWidth} stroke={colors.glassLight} />
            <SvgText
              x={plotWidth + AXIS_WIDTH}
              y={4}
              textAnchor="end"
              fill={colors.onForest}
              fontFamily={fonts.regular}
              fontSize={typography.tag.fontSize}
            >
              {format.fixed(value, tickDecimals)}
            </SvgText>
          </G>
        ))}
        {goalValue !== undefined && isWithin(goalValue, axis) && (
          <Line
            x2={plotWidth}
            y1={scaleValue(goalValue)}
            y2={scaleValue(goalValue)}
            stroke={colors.gold}
            strokeWidth={1.5}
            strokeDasharray="4 4"
          />
        )}
        <Polygon
          points={`${first.x},${HEIGHT} ${trendPoints} ${last.x},${HEIGHT}`}
          fill="url(#trendFill)"
        />
        <Path {...dotsProps} stroke={colors.onForest} opacity={0.7} />
        <Polyline
          points={trendPoints}
          fill="none"
          stroke={colors.forestAccent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {!hasSelection &&
          markerCircles.map(({ radius, color }) => (
            <Circle key={radius} cx={last.x} cy={last.trendY} r={radius} fill={color} />
          ))}
      </>
    );
  }

  const renderMarkers = ({ plotWidth, activeIndex }: ChartLayout) => (
    <>
      <ChartMarker
        activeIndex={activeIndex}
        itemStyles={items.map(({ offset }) => ({ left: offset * plotWidth - 0.5 }))}
        style={{ width: 1, height: HEIGHT, backgroundColor: colors.glassLine }}
      />
      {markerCircles.map(({ radius, color }) => (
        <ChartMarker
          key={radius}
          activeIndex={activeIndex}
          itemStyles={items.map(({ offset, weightY }) => ({
            left: offset * plotWidth - radius,
            top: weightY - radius,
          }))}
          style={{
            width: 2 * radius,
            height: 2 * radius,
            borderRadius: radius,
            backgroundColor: color,
          }}
        />
      ))}
    </>
  );

  return (
    <ChartFrame
      label={t('trend.chart')}
      period={period}
      items={items}
      formatItem={formatPoint}
      height={HEIGHT}
      axisWidth={AXIS_WIDTH}
      axisColor="onForest"
      renderPlot={renderPlot}
      renderMarkers={renderMarkers}
    />
  );
}
