import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;
const MIN_REGULAR_WINDOW_WIDTH = 370;
const MIN_REGULAR_WINDOW_HEIGHT = 700;

/** True when the system font size is too large for two texts to share a row. */
export const useIsLargeText = () => useWindowDimensions().fontScale >= LARGE_FONT_SCALE;

export const useIsNarrowWindow = () => useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;

export const useIsShortWindow = () => useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
