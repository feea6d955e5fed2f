// React Native's real TextInput runs. The preset's mock lacks the effect that overwrites the native
// text whenever `value` differs from it.
import { fireEvent } from '@testing-library/react-native/pure';

jest.unmock('react-native/Libraries/Components/TextInput/TextInput');

const NATIVE_VIEW_NAMES = [
  'AndroidTextInput',
  'RCTMultilineTextInputView',
  'RCTSinglelineTextInputView',
];

let overwrites: string[];
let nativeSelection: { start: number; end: number } | undefined;

beforeEach(() => {
  overwrites = [];
  nativeSelection = undefined;
});

/** The texts that React Native has written over what the user typed. */
export const listTextOverwrites = () => overwrites;

/** The last selection that React Native sent to a native input. */
export const getNativeSelection = () => nativeSelection;

export const isTextInput = ({ type }) => NATIVE_VIEW_NAMES.includes(type);

export function emitTextChange(input, text: string) {
  const eventCount = input.props.mostRecentEventCount + 1;
  fireEvent(input, 'change', { nativeEvent: { text, eventCount } });
}

jest.doMock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  findNodeHandle: (view) => view && (view._nativeTag ?? -1),
  dispatchCommand(_view, commandName, [, text, start, end]) {
    if (commandName !== 'setTextAndSelection') return;
    overwrites.push(text);
    nativeSelection = { start, end };
  },
}));
