import { memo, useState } from 'react';
import { LogBox } from 'react-native';
import { CircularProgressBase } from 'react-native-circular-progress-indicator';

// CircularProgressBase calls this deprecated Reanimated function on every render.
LogBox.ignoreLogs(['`createAnimatedPropAdapter` is no longer necessary']);

interface ArcProps {
  share: number;
  size: number;
  stroke: number;
  color: string;
  trackColor: string;
  durationMs: number;
}

export const Arc = memo(function Arc({
  share,
  size,
  stroke,
  color,
  trackColor,
  durationMs,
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
      duration={durationMs}
      strokeLinecap={share > 0 ? 'round' : 'butt'}
      activeStrokeColor={color}
      activeStrokeWidth={strokeWidth}
      inActiveStrokeColor={trackColor}
      inActiveStrokeWidth={strokeWidth}
    />
  );
});
