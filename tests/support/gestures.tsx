import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createWrapper } from './createWrapper';

const FRAME_MS = 20;

/** Renders `element` with fake timers, and returns a mock that is called on each React commit. */
export async function renderWithProfiler(element) {
  const onCommit = jest.fn();
  const wrapper = await createWrapper();
  jest.useFakeTimers();
  render(
    <Profiler id="test" onRender={onCommit}>
      {element}
    </Profiler>,
    { wrapper },
  );
  return onCommit;
}

/**
 * Drags a pan gesture with one `act` per frame. `fireGestureHandler` sends a whole gesture at
 * once, so React would batch any per-frame updates into one commit.
 */
export async function dragPan(testId, { fromX, toX, frameCount = 10, velocityX = 0, holdMs = 0 }) {
  const emitEvent = (callbackName, x) =>
    act(async () => {
      getByGestureTestId(testId).handlers[callbackName]?.({ x, absoluteX: x, velocityX }, true);
      await jest.advanceTimersByTimeAsync(FRAME_MS);
    });

  await emitEvent('onBegin', fromX);
  await emitEvent('onStart', fromX);
  for (let frame = 1; frame <= frameCount; frame++) {
    await emitEvent('onUpdate', fromX + ((toX - fromX) * frame) / frameCount);
  }
  await act(() => jest.advanceTimersByTimeAsync(holdMs));
  await emitEvent('onEnd', toX);
  await emitEvent('onFinalize', toX);
}
