import { weightRule } from '@mesura/core/units';
import { fireEvent, screen } from '@testing-library/react-native';
import { dragPan, renderWithProfiler } from '../../../tests/support/gestures';
import { RulerField } from './RulerField';

async function renderWeightField(defaultValue) {
  const onChange = jest.fn();
  const onCommit = await renderWithProfiler(
    <RulerField
      label="Weight"
      defaultValue={defaultValue}
      rule={weightRule('metric')}
      decimals={1}
      onChange={onChange}
    />,
  );
  return { onChange, onCommit, textInput: screen.getByDisplayValue(/\d/) };
}

afterEach(() => jest.useRealTimers());

test.each([
  ['increment', 85, 85.1],
  ['decrement', 85, 84.9],
  ['increment', 350, 350],
])(
  'the screen reader action %s at %d kg selects %d kg',
  async (actionName, defaultValue, expected) => {
    const { onChange } = await renderWeightField(defaultValue);
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    expect(onChange).toHaveBeenLastCalledWith(expected);
  },
);

test.each([
  ['93,5', 93.5],
  ['9', null],
  ['', null],
])('typing %j reports %j', async (text, expected) => {
  const { onChange, textInput } = await renderWeightField(85);
  fireEvent.changeText(textInput, text);
  expect(onChange).toHaveBeenLastCalledWith(expected);
});

test('hides the range error while the user is typing', async () => {
  const { textInput } = await renderWeightField(85);
  fireEvent.changeText(textInput, '9');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('shows the range error after blur', async () => {
  const { textInput } = await renderWeightField(85);
  fireEvent.changeText(textInput, '9');
  fireEvent(textInput, 'blur');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter between 25 and 350 kg.');
});

test.each([
  ['a drag of ten ticks', 85, 0, 86],
  ['a fling', 85, -1000, 89],
  ['a fling past the maximum', 348, -1000, 350],
])('%s reports its end value once, on release', async (_, defaultValue, velocityX, expected) => {
  const { onChange } = await renderWeightField(defaultValue);
  await dragPan('ruler', { fromX: 300, toX: 200, velocityX });
  expect(onChange.mock.calls).toEqual([[expected]]);
});

test('a release after a pause does not fling', async () => {
  const { onChange } = await renderWeightField(85);
  await dragPan('ruler', { fromX: 300, toX: 200, velocityX: -1000, holdMs: 300 });
  expect(onChange.mock.calls).toEqual([[86]]);
});

test('a drag starts from a typed value', async () => {
  const { onChange, textInput } = await renderWeightField(85);
  fireEvent.changeText(textInput, '60');
  await dragPan('ruler', { fromX: 300, toX: 200 });
  expect(onChange).toHaveBeenLastCalledWith(61);
});

test('a drag commits only at its start and its release', async () => {
  const { onCommit } = await renderWeightField(85);
  onCommit.mockClear();
  await dragPan('ruler', { fromX: 320, toX: 20, frameCount: 30 });
  expect(onCommit).toHaveBeenCalledTimes(2);
});
