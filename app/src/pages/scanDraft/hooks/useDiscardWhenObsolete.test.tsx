import { act, renderHook } from '@testing-library/react-native';
import { createEvents } from '@/runtime/events';
import { useDiscardWhenObsolete } from './useDiscardWhenObsolete';

let mockRuntime;
const mockNavigation = { addListener: () => () => undefined };
jest.mock('@/runtime/context', () => ({ useRuntime: () => mockRuntime }));
jest.mock('@/navigation/useNavigator', () => ({ useNavigator: () => mockNavigation }));

let discard;
let hook;

beforeEach(async () => {
  discard = jest.fn().mockResolvedValue(undefined);
  mockRuntime = { events: createEvents(), scan: { drafts: { discard } } };
  hook = await renderHook(() => useDiscardWhenObsolete('draft', false));
});

const logMeal = () => mockRuntime.events.emit('diaryChanged', { days: [], logged: true });

test('a meal logged on a fallback page discards the draft', async () => {
  await act(async () => hook.result.current());
  logMeal();
  expect(discard).toHaveBeenCalledWith('draft');
});

test('a meal logged elsewhere keeps the draft', () => {
  logMeal();
  expect(discard).not.toHaveBeenCalled();
});
