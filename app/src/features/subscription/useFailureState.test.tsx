import { act, renderHook } from '@testing-library/react-native';
import { RuntimeContext } from '@/runtime/context';
import { setCachedPro } from '../../../../tests/support/pro';
import { openTestRuntime } from '../../../../tests/support/runtime';
import { useFailureState } from './useFailureState';

test.each([
  [true, null],
  [false, 'free_limit'],
])('after an entitlement with isPro %s, the failure is %s', async (isPro, expected) => {
  const { runtime } = await openTestRuntime();
  const wrapper = ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>;
  const { result } = await renderHook(useFailureState, { wrapper });
  const [, setFailure] = result.current;
  await act(async () => setFailure('free_limit'));

  await act(() => setCachedPro(runtime, isPro));

  expect(result.current[0]).toBe(expected);
});
