import { addDays } from '@mesura/core/days';
import { clamp } from '@mesura/core/numbers';
import { lengthOf, type Period } from '@mesura/core/progress/period';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { adjustable } from '@/components/adjustable';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import type { ColorName } from '@/styles/palette';
import { space } from '@/styles/tokens';
import { useChartSelection } from '../hooks/useChartSelection';
import { ChartTooltip } from './ChartTooltip';

/** Keeps markers at the left edge from being clipped. */
const LEFT_INSET = 4;
const AXIS_ALIGNMENTS = ['left', 'center', 'right'] as const;

export interface ChartLayout {
  /** The width of the plot area, without `axisWidth`. */
  plotWidth: number;
  hasSelection: boolean;
  activeIndex: SharedValue<number>;
}

interface ChartFrameProps<Item> {
  label: string;
  period: Period;
  /** Each has an `offset`: its x position as a fraction of the plot width. */
  items: readonly Item[];
  /** Returns the text that is shown and spoken for the selected item. */
  formatItem: (item: Item) => string;
  height: number;
  /** The space reserved to the right of the plot for value labels. */
  axisWidth: number;
  axisColor: ColorName;
  renderPlot: (chartLayout: ChartLayout) => ReactNode;
  /** Returns the ChartMarkers that are shown over the plot while an item is selected. */
  renderMarkers: (chartLayout: ChartLayout) => ReactNode;
}

/** An SVG plot with a date axis and selection by touch, keyboard or screen reader. */
export function ChartFrame<Item extends { offset: number }>({
  label,
  period,
  items,
  formatItem,
  height,
  axisWidth,
  axisColor,
  renderPlot,
  renderMarkers,
}: ChartFrameProps<Item>) {
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const plotWidth = width - axisWidth - LEFT_INSET;
  const { selectedIndex, setSelectedIndex, gesture, activeIndex, isDragging } = useChartSelection(
    items.map(({ offset }) => offset * plotWidth),
    `${period.from}/${items.length}`,
  );

  const hasSelection = isDragging || selectedIndex !== null;
  const chartLayout = { plotWidth, hasSelection, activeIndex };
  const indexRange = { min: 0, max: items.length - 1 };
  const currentIndex = selectedIndex ?? indexRange.max;
  const currentItem = items[currentIndex];
  const currentText = currentItem ? formatItem(currentItem) : '';
  const dayCount = lengthOf(period);
  const axisDays = [period.from, addDays(period.from, Math.floor(dayCount / 2)), period.to];

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...adjustable({
          label,
          value: currentIndex,
          valueText: currentText,
          range: indexRange,
          stepBy: (stepCount) => setSelectedIndex(clamp(currentIndex + stepCount, indexRange)),
        })}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View aria-hidden style={[layout.untouchable, styles.content]}>
          <View style={[styles.tooltip, !hasSelection && styles.hidden]}>
            <ChartTooltip
              text={currentText}
              activeIndex={activeIndex}
              dragTexts={isDragging ? items.map(formatItem) : null}
            />
          </View>
          <View style={{ height, overflow: 'hidden' }}>
            {plotWidth > 0 && (
              <Svg width={width} height={height} viewBox={`${-LEFT_INSET} 0 ${width} ${height}`}>
                {renderPlot(chartLayout)}
              </Svg>
            )}
            {hasSelection && (
              <View style={[layout.cover, { left: LEFT_INSET }]}>{renderMarkers(chartLayout)}</View>
            )}
          </View>
          <View style={[styles.dateAxis, { marginRight: axisWidth }]}>
            {axisDays.map((day, index) => (
              <Text
                key={day}
                variant="tag"
                weight="regular"
                color={axisColor}
                align={AXIS_ALIGNMENTS[index]}
                maxFontSizeMultiplier={1.2}
                style={layout.fill}
              >
                {format.day(day, dayCount > 365 ? 'month' : 'short')}
              </Text>
            ))}
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.xs },
  tooltip: { alignItems: 'center', marginTop: 2 },
  hidden: { opacity: 0 },
  dateAxis: { flexDirection: 'row' },
});
