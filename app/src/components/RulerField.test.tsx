import { weightRule } from '@mesura/core/units';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createWrapper } from '../../../tests/support/createWrapper';
import { RulerField } from './RulerField';

async function renderWeightField(defaultValue) {
  const onChange = jest.fn();
  render(
    <RulerField
      label="Weight"
      defaultValue={defaultValue}
      rule={weightRule('metric')}
      decimals={1}
      onChange={onChange}
    />,
    { wrapper: await createWrapper() },
  );
  return { onChange, textInput: screen.getByDisplayValue(/\d/) };
}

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
