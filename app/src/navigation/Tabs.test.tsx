import { oats } from '@mesura/core/diary/testing/foods';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { useRuntime } from '@/runtime/context';
import { createWrapper } from '../../../tests/support/createWrapper';
import { RootNavigator } from './RootNavigator';

const TAB_NAMES = ['Today', 'Fasting', 'Coach', 'Progress'];
const mockOnCommit = jest.fn();

/** Wraps a tab's real page in a Profiler. */
function mockProfiledPage(tabName) {
  const { Profiler } = jest.requireActual('react');
  const Page = jest.requireActual(`@/pages/${tabName.toLowerCase()}`)[`${tabName}Page`];
  const ProfiledPage = () => (
    <Profiler id={tabName} onRender={(id) => mockOnCommit(id)}>
      <Page />
    </Profiler>
  );
  return { [`${tabName}Page`]: ProfiledPage };
}
jest.mock('@/pages/today', () => mockProfiledPage('Today'));
jest.mock('@/pages/fasting', () => mockProfiledPage('Fasting'));
jest.mock('@/pages/coach', () => mockProfiledPage('Coach'));
jest.mock('@/pages/progress', () => mockProfiledPage('Progress'));

async function mountAllTabs() {
  const navigation = createNavigationContainerRef();
  const onRuntime = jest.fn();
  function Root() {
    onRuntime(useRuntime());
    return (
      <NavigationContainer ref={navigation}>
        <RootNavigator />
      </NavigationContainer>
    );
  }
  render(<Root />, { wrapper: await createWrapper() });
  const [runtime] = onRuntime.mock.lastCall;

  async function runAndSettle(action) {
    await act(async () => action());
    // TanStack Query notifies in a timeout, and each render can mount further queries.
    for (let round = 0; round < 3; round++)
      await act(() => new Promise((resolve) => setTimeout(resolve)));
  }
  const selectTab = (tabName) => runAndSettle(() => navigation.navigate(tabName));
  for (const tabName of TAB_NAMES) await selectTab(tabName);
  return { runtime, navigation, runAndSettle, selectTab };
}

test.each(['Today', 'Progress'])('writes on %s commit on no other tab', async (tabName) => {
  const { runtime, runAndSettle, selectTab } = await mountAllTabs();
  await selectTab(tabName);
  mockOnCommit.mockClear();

  await runAndSettle(async () => {
    const date = runtime.calendar.today();
    await runtime.diary.log({ date, slot: 'lunch', source: 'manual', items: [oats] });
    await runtime.weight.record({ kg: 71.3 });
    await runtime.fasting.begin();
    await runtime.profile.update({ kcalTarget: 1900 });
  });

  expect(new Set(mockOnCommit.mock.calls.flat())).toEqual(new Set([tabName]));
});

test('a hidden tab has the result of a write in the render that shows it', async () => {
  const { runtime, navigation, runAndSettle, selectTab } = await mountAllTabs();
  await selectTab('Fasting');
  await runAndSettle(() => runtime.weight.record({ kg: 71.3 }));

  // A synchronous act, so that no query can resolve before the assertion.
  act(() => navigation.navigate('Progress'));

  expect(screen.getByRole('button', { name: /71\.3 kg/ })).toBeVisible();
  await runAndSettle(() => undefined);
});
