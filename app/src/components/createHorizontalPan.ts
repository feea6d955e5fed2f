import { Gesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 8;
const MAX_VERTICAL_DRIFT = 12;

/**
 * A pan that leaves vertical drags to the enclosing ScrollView, which cannot cancel it once it is
 * active. Its callbacks need an explicit 'worklet' directive.
 */
export const createHorizontalPan = () =>
  Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-MAX_VERTICAL_DRIFT, MAX_VERTICAL_DRIFT]);
