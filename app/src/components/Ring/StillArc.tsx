import Svg, { Circle } from 'react-native-svg';

export interface ArcProps {
  share: number;
  size: number;
  stroke: number;
  color: string;
  trackColor: string;
}

export function StillArc({ share, size, stroke, color, trackColor }: ArcProps) {
  const circle = { cx: size / 2, cy: size / 2, r: (size - stroke) / 2, strokeWidth: stroke };
  const length = 2 * Math.PI * circle.r;
  return (
    <Svg width={size} height={size} fill="none">
      <Circle {...circle} stroke={trackColor} />
      {share > 0 && (
        <Circle
          {...circle}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[length * share, length]}
          transform={`rotate(-90 ${circle.cx} ${circle.cy})`}
        />
      )}
    </Svg>
  );
}
