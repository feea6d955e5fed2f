import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

/** The mark keeps its own colours in both schemes. `assets/logo.svg` is the same drawing. */
export function Logo({ size = 52 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96" fill="none" strokeLinecap="round">
        <Circle cx={48} cy={48} r={41} fill="#fff" stroke="#c4e6d8" strokeWidth={10} />
        <Path d="M48 7A41 41 0 1 1 7 48" stroke="#5cb896" strokeWidth={10} />
        <Path d="M66 30C47 29 32 36 32 51c0 8 5 13 13 13 15 0 22-15 21-34Z" fill="#1f8561" />
        <Path d="M37 59C41 52 47 46 55 41" stroke="#fff" strokeWidth={3} />
        <Path d="M35 61.5 31.5 67" stroke="#1f8561" strokeWidth={3.5} />
      </Svg>
    </View>
  );
}
