import { fireEvent, screen } from '@testing-library/react-native';
import { dragPan, renderWithProfiler } from '../../../../tests/support/gestures';
import { Slider } from '.';

/** The thumb's centre is at x = 14 for 0 and at x = 214 for 1. */
async function renderSlider() {
  const onChange = jest.fn();
  const onCommit = await renderWithProfiler(
    <Slider
      label="Share"
      caption=""
      value={1}
      range={{ min: 0.05, max: 1 }}
      step={0.05}
      formatValue={String}
      onChange={onChange}
    />,
  );
  fireEvent(screen.getByRole('adjustable'), 'layout', { nativeEvent: { layout: { width: 228 } } });
  onCommit.mockClear();
  return { onChange, onCommit };
}

afterEach(() => jest.useRealTimers());

test.each([
  [114, 0.5],
  [-50, 0.05],
])('a drag to x = %d reports %d once', async (toX, expected) => {
  const { onChange } = await renderSlider();
  await dragPan('scrub', { fromX: 214, toX });
  expect(onChange.mock.calls).toEqual([[expected]]);
});

test('a drag commits only at its start and its end', async () => {
  const { onCommit } = await renderSlider();
  await dragPan('scrub', { fromX: 214, toX: 14, frameCount: 20 });
  expect(onCommit).toHaveBeenCalledTimes(2);
});
