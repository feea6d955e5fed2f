import type { CheckInReport } from '@mesura/core/checkIn/report';
import { daysBetween, type Day } from '@mesura/core/days';
import { computeWeightAxis } from '@mesura/core/progress/axis';
import { countSpanDays, type TrendPoint } from '@mesura/core/progress/trend';
import { excludeOutliers } from '@mesura/core/progress/weighIns';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Polyline } from 'react-native-svg';
import { buildPillsProps, formatCoordinates } from '@/components/svgPaths';
import { useTheme } from '@/styles/theme';

const DOT_RADIUS = 2.5;
const MARKER_RADIUS = 5;
/** The share of the width that the weigh-ins take beside a projection, which is not to scale. */
const HISTORY_WIDTH_RATIO = 0.57;

interface TrendGoalChartProps {
  /** Sorted by ascending date. */
  points: readonly TrendPoint[];
  goalWeight: CheckInReport['goalWeight'];
  height?: number;
}

/** For a forest background. Screen readers skip it, so its figures belong in the text beside it. */
export function TrendGoalChart({ points, goalWeight, height = 76 }: TrendGoalChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;

  const weighIns = excludeOutliers(points);
  const axis = computeWeightAxis([
    ...weighIns.map(({ kg }) => kg),
    ...points.map(({ trendKg }) => trendKg),
    goalWeight?.kg ?? last.trendKg,
  ]);
  const scaleKg = (kg: number) => ((axis.max - kg) / (axis.max - axis.min)) * height;
  const historyWidth =
    (width - 2 * MARKER_RADIUS) * (goalWeight?.projectedDate ? HISTORY_WIDTH_RATIO : 1);
  const spanDays = Math.max(1, countSpanDays(points));
  const scaleDate = (date: Day) =>
    MARKER_RADIUS + (daysBetween(first.date, date) / spanDays) * historyWidth;

  const dots = weighIns.map(({ date, kg }) => ({
    x: scaleDate(date),
    top: scaleKg(kg) - DOT_RADIUS,
    height: 2 * DOT_RADIUS,
  }));
  const trendLine = points.map(({ date, trendKg }) =>
    formatCoordinates(scaleDate(date), scaleKg(trendKg)),
  );
  const current = { x: scaleDate(last.date), y: scaleKg(last.trendKg) };
  const goal = goalWeight && { x: width - MARKER_RADIUS, y: scaleKg(goalWeight.kg) };

  return (
    <View
      aria-hidden
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {goal && <Line x2={width} y1={goal.y} y2={goal.y} stroke={colors.glassLine} />}
          <Path
            {...buildPillsProps(dots, 2 * DOT_RADIUS)}
            stroke={colors.forestAccent}
            opacity={0.45}
          />
          <Polyline
            points={trendLine.join(' ')}
            fill="none"
            stroke={colors.forestAccent}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {goal && goalWeight.projectedDate !== null && (
            <Line
              x1={current.x}
              y1={current.y}
              x2={goal.x}
              y2={goal.y}
              stroke={colors.forestAccent}
              strokeWidth={2}
              strokeDasharray="2 6"
              strokeLinecap="round"
            />
          )}
          {goal && <Circle cx={goal.x} cy={goal.y} r={MARKER_RADIUS} fill={colors.gold} />}
          <Circle cx={current.x} cy={current.y} r={MARKER_RADIUS} fill={colors.white} />
        </Svg>
      )}
    </View>
  );
}
