import { fireEvent, render, screen } from '@testing-library/react-native';
import { useSharedValue } from 'react-native-reanimated';
import { createWrapper } from '../../../tests/support/createWrapper';
import { NumberField } from './NumberField';
import { RulerInput } from './Ruler/RulerInput';

const RestingRulerInput = (props) => <RulerInput {...props} movingIndex={useSharedValue(null)} />;

describe.each([
  ['NumberField', NumberField],
  ['RulerInput', RestingRulerInput],
])('%s', (_name, Input) => {
  async function renderInput(language = 'en') {
    const wrapper = await createWrapper({ language });
    render(<Input label="Amount" onBlur={jest.fn()} />, { wrapper });
    return screen.getByLabelText('Amount');
  }

  test('disables selectTextOnFocus while focused', async () => {
    const input = await renderInput();
    fireEvent(input, 'focus');
    expect(input).toHaveProp('selectTextOnFocus', false);
  });

  test('enables selectTextOnFocus again after blur', async () => {
    const input = await renderInput();
    fireEvent(input, 'focus');
    fireEvent(input, 'blur');
    expect(input).toHaveProp('selectTextOnFocus', true);
  });

  test('translates the button above the iOS number pad', async () => {
    expect(await renderInput('es')).toHaveProp('inputAccessoryViewButtonLabel', 'Listo');
  });
});
