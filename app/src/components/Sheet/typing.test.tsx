import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
// eslint-disable-next-line no-restricted-imports -- The last test reproduces the fault with it.
import { TextInput as NativeTextInput } from 'react-native';
import { createWrapper } from '../../../../tests/support/createWrapper';
import { Field } from '../Field';
import { Sheet } from '.';

// The preset's mock lacks the effect that overwrites the native text with `value`.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
const { Commands } = jest.requireActual(
  'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent',
);

/** Holds the text above the sheet's layer, and rejects digits. */
function NameSheet({ Input }) {
  const [name, setName] = useState('ric');
  return (
    <Sheet title="Rename" onClose={jest.fn()}>
      <Input
        label="Name"
        aria-label="Name"
        value={name}
        onChangeText={(text) => setName(text.replace(/\d/, ''))}
      />
    </Sheet>
  );
}

/** Emits a native change event, and returns the texts that React Native writes back. */
async function recordNativeWrites(element, typedText) {
  const writtenTexts = [];
  jest
    .spyOn(Commands, 'setTextAndSelection')
    .mockImplementation((_view, _eventCount, text) => writtenTexts.push(text));
  render(element, { wrapper: await createWrapper() });
  const nativeInput = screen.getByLabelText('Name');
  await act(async () =>
    nativeInput.props.onChange({ nativeEvent: { text: typedText, eventCount: 1 } }),
  );
  return writtenTexts;
}

test('a keystroke in a sheet does not overwrite the native text', async () => {
  expect(await recordNativeWrites(<NameSheet Input={Field} />, 'rice')).toEqual([]);
});

test('a keystroke in a nested sheet does not overwrite the native text', async () => {
  const nestedSheet = (
    <Sheet title="Meal" onClose={jest.fn()}>
      <NameSheet Input={Field} />
    </Sheet>
  );
  expect(await recordNativeWrites(nestedSheet, 'rice')).toEqual([]);
});

test('a rejected keystroke is reverted', async () => {
  expect(await recordNativeWrites(<NameSheet Input={Field} />, 'ric3')).toEqual(['ric']);
});

test("React Native's own TextInput writes the stale text first", async () => {
  const writtenTexts = await recordNativeWrites(<NameSheet Input={NativeTextInput} />, 'rice');
  expect(writtenTexts).toEqual(['ric', 'rice']);
});
