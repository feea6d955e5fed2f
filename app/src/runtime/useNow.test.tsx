import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';
import { ScreenVisibilityContext } from '@/hooks/screenVisibility';
import { openTestRuntime } from '../../../tests/support/runtime';
import { RuntimeContext, useNow } from './context';

const Timer = () => <Text>{useNow(1000)}</Text>;

async function renderHiddenTimer() {
  const { runtime, clock } = await openTestRuntime();
  const onCommit = jest.fn();
  const buildTab = (isVisible) => (
    <RuntimeContext value={runtime}>
      <ScreenVisibilityContext value={isVisible}>
        <Profiler id="timer" onRender={onCommit}>
          <Timer />
        </Profiler>
      </ScreenVisibilityContext>
    </RuntimeContext>
  );
  jest.useFakeTimers();
  render(buildTab(true));
  screen.rerender(buildTab(false));
  onCommit.mockClear();
  return { clock, onCommit, showTab: () => screen.rerender(buildTab(true)) };
}

function advanceTime(clock, durationMs) {
  act(() => {
    clock.advance(durationMs);
    jest.advanceTimersByTime(durationMs);
  });
}

afterEach(() => jest.useRealTimers());

test('does not commit on a hidden tab', async () => {
  const { clock, onCommit } = await renderHiddenTimer();
  advanceTime(clock, 5000);
  expect(onCommit).not.toHaveBeenCalled();
});

test('is current as soon as its tab is shown', async () => {
  const { clock, showTab } = await renderHiddenTimer();
  advanceTime(clock, 5000);
  showTab();
  expect(screen.root).toHaveTextContent(String(clock.now()));
});

test('ticks again after its tab is shown', async () => {
  const { clock, showTab } = await renderHiddenTimer();
  showTab();
  advanceTime(clock, 1000);
  expect(screen.root).toHaveTextContent(String(clock.now()));
});
