// Work that is the same on a phone as here. `npm run bench counts` prints what this file records.
import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { Profiler } from 'react';
import { Platform } from 'react-native';
import { appendCount, clearCounts } from '../bench/counts/results';
import { getStatementCount } from '../support/sqliteInMemory';
import { listPendingRequests } from './fakes/notifications';
import { launchApp } from './support/app';
import {
  appendText,
  find,
  listControls,
  startDrag,
  tap,
  typeText,
  waitFor,
} from './support/controls';
import { seedSampleHistory } from './support/seedSampleHistory';
import { openAddFoodOption, openTab, startFirstFast, takeFirstPhoto } from './support/steps';

/** Longer than any animation or debounce. */
const SETTLE_MS = 1000;
const FRAME_MS = 16;
const DRAG_FRAME_COUNT = 30;
const CONTROL_WIDTH = 320;
const APP_MODULE = /^(?!.*node_modules).*\/(app|core|phone)\/src\//;
/** Jest replaces much of react-native itself with mocks. */
const LIBRARY_MODULE = /\/node_modules\/(?!react-native\/|@react-native\/)/;
const MEAL_ROW = / items.* kcal$/;

const onCommit = jest.fn();

function CommitCounter({ children }) {
  return (
    <Profiler id="app" onRender={onCommit}>
      {children}
    </Profiler>
  );
}

function recordCount(measure: string, count: number, maxCount?: number) {
  appendCount(Platform.OS, { measure, count, maxCount });
  if (maxCount === undefined) expect(count).toBeGreaterThan(0);
  else expect(count).toBeLessThanOrEqual(maxCount);
}

async function settleApp() {
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  // React schedules its renders with the real setImmediate, which fake timers do not run.
  await waitForNextTask();
}

/** Includes the calls that follow `action`, such as those after a query or a debounce. */
async function countCalls(mock: jest.Mock, action: () => unknown) {
  await settleApp();
  mock.mockClear();
  await action();
  await settleApp();
  return mock.mock.calls.length;
}

const countModules = (pathPattern: RegExp) =>
  Object.keys(require.cache).filter((path) => pathPattern.test(path)).length;

const readTotals = () => ({
  queries: getStatementCount(),
  appModules: countModules(APP_MODULE),
  libraryModules: countModules(LIBRARY_MODULE),
  commits: onCommit.mock.calls.length,
});

async function openQuickAdd() {
  await tap('Add food');
  return waitFor(() => listControls('button', /^Add (?!calories|food|weight|to )/)[0].name);
}

beforeAll(() => clearCounts(Platform.OS));

beforeEach(async () => {
  onCommit.mockReset();
  await seedSampleHistory(7);
});

// It must be the file's first test, because a module loads only once.
test("launch runs at most 8 queries before Today's first row", async () => {
  const initial = readTotals();
  let atFirstRow;
  const launch = launchApp({ wrapper: CommitCounter });
  onCommit.mockImplementation(() => {
    if (!atFirstRow && listControls('button', MEAL_ROW).length > 0) atFirstRow = readTotals();
  });
  await launch;
  await waitFor(() => expect(atFirstRow).toBeDefined());

  recordCount('App modules before the first row', atFirstRow.appModules);
  recordCount(
    'Library modules before the first row',
    atFirstRow.libraryModules - initial.libraryModules,
  );
  recordCount('Commits up to the first row', atFirstRow.commits);
  recordCount('Queries before the first row', atFirstRow.queries - initial.queries, 8);
});

describe('after launch', () => {
  beforeEach(() => launchApp({ wrapper: CommitCounter }));

  test.each([
    { screen: 'Search', buttons: ['Add food', 'Search'], label: 'Search foods' },
    { screen: 'the manual form', buttons: ['Add food', 'Manual'], label: 'Name' },
    { screen: 'a sheet', buttons: ['Pantry & Ideas', 'Add to pantry'], label: 'Food' },
  ])('commits per keystroke in $screen', async ({ screen, buttons, label }) => {
    for (const name of buttons) await tap(name);
    await typeText(label, 'ric');
    const count = await countCalls(onCommit, () => appendText(label, 'e'));

    recordCount(`Commits per keystroke in ${screen}`, count);
  });

  test('commits per tap on a day', async () => {
    await find('radio', /^Monday/);
    const count = await countCalls(onCommit, () => tap(/^Monday/, 'radio'));

    recordCount('Commits per tap on a day', count);
  });

  test('commits per tap on a Quick add suggestion', async () => {
    const suggestion = await openQuickAdd();
    const count = await countCalls(onCommit, () => tap(suggestion));

    recordCount('Commits per tap that logs a food', count);
  });

  test.each([
    { control: 'weight ruler', label: 'Weight', openScreen: () => tap('Add weight') },
    { control: 'weight chart', label: 'Weight chart', openScreen: () => openTab('Progress') },
    {
      control: 'share slider',
      label: /./,
      openScreen: () =>
        openAddFoodOption(/^Scan photo/)
          .then(takeFirstPhoto)
          .then(() => tap('Ate all')),
    },
  ])('dragging the $control commits no frame', async ({ control, label, openScreen }) => {
    await openScreen();
    const { value: initialValue } = await find('adjustable', label);
    const finger = await startDrag(label, CONTROL_WIDTH);
    const count = await countCalls(onCommit, async () => {
      for (let frame = 1; frame <= DRAG_FRAME_COUNT; frame += 1) {
        finger.moveBy(-5);
        await jest.advanceTimersByTimeAsync(FRAME_MS);
      }
    });
    finger.release();

    await waitFor(() => expect(listControls('adjustable', label)[0].value).not.toBe(initialValue));
    recordCount(`Commits in ${DRAG_FRAME_COUNT} drag frames on the ${control}`, count, 0);
  });

  test('a running fast causes no commit while its tabs are hidden', async () => {
    await startFirstFast();
    await openTab('Progress');
    await find('adjustable', 'Weight chart');
    const count = await countCalls(onCommit, () => jest.advanceTimersByTimeAsync(120_000));

    recordCount('Commits on hidden tabs in 2 minutes of a fast', count, 0);
  });

  test('a diary write formats fewer than 20 dates with meal reminders on', async () => {
    await tap('Settings');
    await tap(/^Reminders/);
    for (const name of ['Breakfast', 'Lunch', 'Dinner']) {
      await tap(name, 'switch');
      await settleApp();
    }
    expect(listPendingRequests()).not.toEqual([]);
    await tap('Back');
    await tap('Back');
    const suggestion = await openQuickAdd();
    const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');
    const count = await countCalls(formatToParts, () => tap(suggestion));

    await find('button', /^Undo adding/);
    recordCount('Date formats per diary write', count, 19);
  });
});
