// The only module that queries the rendered tree. It sees what a screen reader sees, so covered
// pages and other tabs do not match.
import { setImmediate as waitForNextTask, setTimeout as sleep } from 'node:timers/promises';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import { emitTextChange, isTextInput } from '../fakes/textInput';
import { assertNoErrors } from './errors';

type Name = string | RegExp;

const POLL_INTERVAL_MS = 20;
const MAX_POLL_COUNT = 500;

/** Retries `assertion` until it passes. Testing Library's version would fast-forward the timers. */
export async function waitFor<Result>(assertion: () => Result): Promise<Awaited<Result>> {
  for (let pollCount = 1; ; pollCount += 1) {
    assertNoErrors();
    try {
      return await assertion();
    } catch (error) {
      if (pollCount === MAX_POLL_COUNT) throw error;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

function getRole(element) {
  if (isTextInput(element)) return 'textbox';
  const { accessible = element.type === 'Text', role, accessibilityRole } = element.props;
  return accessible ? (role ?? accessibilityRole ?? 'text') : undefined;
}

function getName(node): string {
  if (typeof node === 'string') return node;
  const isHost = typeof node.type === 'string';
  const label = isHost ? (node.props['aria-label'] ?? node.props.accessibilityLabel) : undefined;
  return label ?? node.children.map(getName).join(node.type === 'Text' ? '' : ' ');
}

const normalizeSpaces = (text: string) => text.replace(/\s+/g, ' ').trim();

function describeControl(element) {
  const { accessibilityState: state, accessibilityValue, ...props } = element.props;
  const valueText = props['aria-valuetext'] ?? accessibilityValue?.text;
  return {
    element,
    role: getRole(element),
    name: normalizeSpaces(getName(element)),
    value: valueText ? normalizeSpaces(valueText) : props.text,
    isChecked: state?.checked,
    isDisabled: state?.disabled ?? false,
  };
}

const isMatch = (actual: string, expected: Name) =>
  typeof expected === 'string' ? actual === expected : expected.test(actual);

function hasAccessibleAncestor({ parent }) {
  if (!parent) return false;
  return (
    (typeof parent.type === 'string' && parent.props.accessible) || hasAccessibleAncestor(parent)
  );
}

export function listControls(role: Name = /./, name: Name = /^/) {
  const cache = new WeakMap();
  return screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && isMatch(getRole(node) ?? '', role),
  )
    .map(describeControl)
    .filter((control) => isMatch(control.name, name))
    .filter(({ element }) => !isHiddenFromAccessibility(element, { cache }));
}

/** Waits for exactly one enabled control. Static text has the role `text`. */
export async function find(role: Name, name: Name) {
  let matches = [];
  try {
    await waitFor(() => {
      matches = listControls(role, name).filter(({ isDisabled }) => !isDisabled);
      expect(matches.length).toBe(1);
    });
  } catch {
    const lines = listControls().map((control) => `  ${control.role}: ${control.name}`);
    const summary = `Expected 1 enabled ${role} named ${name}, found ${matches.length} among:`;
    throw new Error([summary, ...lines].join('\n'));
  }
  // React runs a commit's passive effects in the next task, before a user could act.
  await waitForNextTask();
  return matches[0];
}

export const findText = (text: Name) => find(/^(text|heading|header|alert)$/, text);

export async function expectValue(role: string, name: Name, expected: Name) {
  await find(role, name);
  const matcher = typeof expected === 'string' ? expected : expect.stringMatching(expected);
  await waitFor(() => expect(listControls(role, name)[0]?.value).toEqual(matcher));
}

export async function tap(name: Name, role = 'button') {
  const { element } = await find(role, name);
  if (Platform.OS === 'ios' && hasAccessibleAncestor(element)) {
    throw new Error(`VoiceOver cannot reach the ${role} named ${name} inside an accessible view`);
  }
  fireEvent.press(element, { nativeEvent: {} });
}

/** Chooses `actionLabel` from a screen reader's actions menu for the button `name`. */
export async function chooseAccessibilityAction(name: Name, actionLabel: string) {
  const { element } = await find('button', name);
  const action = element.props.accessibilityActions.find(({ label }) => label === actionLabel);
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
}

async function pressKeys(input, initialText: string, keys: string) {
  let text = initialText;
  for (const key of keys) {
    text += key;
    emitTextChange(input, text);
    await waitForNextTask();
  }
}

/** Focuses the field and replaces its text, one keystroke at a time. */
export async function typeText(label: Name, text: string) {
  const { element } = await find('textbox', label);
  fireEvent(element, 'focus', { nativeEvent: {} });
  await pressKeys(element, '', text);
}

export async function appendText(label: Name, text: string) {
  const { element, value } = await find('textbox', label);
  await pressKeys(element, value, text);
}

function findPanHandlers(node) {
  const pan = node.props.gesture
    ?.toGestureArray()
    .find(({ handlerName }) => handlerName === 'PanGestureHandler');
  return pan?.handlers ?? findPanHandlers(node.parent);
}

/** Lays a ruler, slider or chart out at `width` and puts a finger on its right edge. */
export async function startDrag(label: Name, width: number) {
  const { element } = await find('adjustable', label);
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height: 100 } } });
  let x = width;
  const emitEvent = (name: string) =>
    findPanHandlers(element)[name]?.({ x, absoluteX: x, velocityX: 0 }, true);
  emitEvent('onBegin');
  emitEvent('onStart');
  emitEvent('onUpdate');

  return {
    moveBy(distance: number) {
      x += distance;
      emitEvent('onUpdate');
    },
    release() {
      emitEvent('onEnd');
      emitEvent('onFinalize');
    },
  };
}

/** Selects `time` (HH:mm) in iOS's inline picker or in Android's dialog. */
export async function pickTime(label: string, time: string) {
  const date = new Date(`2027-01-07T${time}`);
  if (Platform.OS === 'ios') {
    fireEvent(await waitFor(() => screen.getByLabelText(label)), 'valueChange', {}, date);
    return;
  }
  await tap(new RegExp(`^${label}: `));
  const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
  act(() => void onValueChange({}, date));
}

export async function showBarcodeToCamera(data: string) {
  const camera = await waitFor(() => screen.getByTestId('camera', { includeHiddenElements: true }));
  fireEvent(camera, 'barcodeScanned', { data });
}
