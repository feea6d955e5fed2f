import type { Range } from '@mesura/core/numbers';
import type { ViewProps } from 'react-native';

const ARROW_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

interface Adjustable {
  label: string;
  value: number;
  valueText: string;
  range: Range;
  stepBy: (steps: number) => void;
}

/** Lets a screen reader's swipes and a keyboard's arrows work a control that is dragged. */
export const adjustable = ({ label, value, valueText, range, stepBy }: Adjustable) =>
  ({
    accessible: true,
    tabIndex: 0,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': Math.floor(range.min),
    'aria-valuemax': Math.ceil(range.max),
    // Android takes whole numbers only; the text carries the exact value.
    'aria-valuenow': Math.round(value),
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      stepBy(nativeEvent.actionName === 'increment' ? 1 : -1),
    onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) => {
      const steps = ARROW_STEPS[nativeEvent.key];
      if (steps) stepBy(steps);
    },
  }) as ViewProps;
