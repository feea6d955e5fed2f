import { memo, useState } from 'react';
import { CircularProgressBase } from 'react-native-circular-progress-indicator';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { durations } from '@/styles/motion';
import type { ArcProps } from './StillArc';

// CircularProgressBase calls the deprecated createAnimatedPropAdapter, which warns on every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

export const MovingArc = memo(function MovingArc({
  share,
  size,
  stroke,
  color,
  trackColor,
}: ArcProps) {
  const [initialShare] = useState(share);
  const radius = size / 2;
  // The library shrinks its drawing to fit the stroke in, so this comes out as `stroke` wide.
  const strokeWidth = (stroke * radius) / (radius - stroke);
  return (
    <CircularProgressBase
      value={share}
      initialValue={initialShare}
      maxValue={1}
      radius={radius}
      duration={durations.value}
      strokeLinecap={share > 0 ? 'round' : 'butt'}
      activeStrokeColor={color}
      activeStrokeWidth={strokeWidth}
      inActiveStrokeColor={trackColor}
      inActiveStrokeWidth={strokeWidth}
    />
  );
});
