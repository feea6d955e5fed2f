import { setImmediate as flushPromises } from 'node:timers/promises';
import { HOUR_MS } from '@mesura/core/days';
import { FREE_RETRIES } from '@mesura/core/limits';
import { setGrams, setMealName } from '@mesura/core/review/edits';
import { PLATE_ITEMS } from '@mesura/core/review/testing/fixtures';
import { openTestRuntime } from '../../../../../tests/support/runtime';

jest.mock('../photos', () => ({
  ...jest.requireActual('../photos'),
  async preparePhoto(_files, uri) {
    if (!uri.endsWith('.jpg')) throw new Error(`Cannot decode ${uri}`);
    return uri;
  },
}));

const LUNCH = { date: '2027-01-07', slot: 'lunch' };
const PHOTO_INPUT = { target: LUNCH, text: '180 g rice', photos: [{ uri: 'plate.jpg' }] };
const SUCCESS = { ok: true, value: { items: PLATE_ITEMS } };
const UNREACHABLE = { ok: false, failure: { kind: 'unreachable' } };

let runtime;
let clock;
let reopenRuntime;
let sendRequest;
let stopScan;

const connectApi = (openedRuntime) => {
  runtime = openedRuntime;
  runtime.api.callWithModelTimeout = sendRequest;
  runtime.subscription.refreshAllowance = async () => undefined;
  stopScan = runtime.scan.start();
};

beforeEach(async () => {
  const files = {
    read: async (uri) => uri,
    discard: async () => undefined,
    clearTemporaryFiles: async () => undefined,
  };
  const opened = await openTestRuntime({ services: { files } });
  ({ clock, restart: reopenRuntime } = opened);
  sendRequest = jest.fn().mockResolvedValue(SUCCESS);
  connectApi(opened.runtime);
  await runtime.consent.grant();
});
afterEach(() => {
  stopScan();
  jest.useRealTimers();
});

async function restartApp() {
  await flushPromises();
  stopScan();
  connectApi(await reopenRuntime());
  await flushPromises();
}

async function emitEvent(name) {
  runtime.events.emit(name);
  await flushPromises();
}

/** Does not wait for the response. */
async function startScan(input = PHOTO_INPUT) {
  const id = await runtime.scan.drafts.createDraft(input);
  void runtime.scan.drafts.runScan(id);
  await flushPromises();
  return id;
}

/** A response that streams `itemCount` items and then resolves to `result`, by default never. */
const createStream =
  (itemCount, result = new Promise(() => undefined)) =>
  async (_endpoint, _input, { onItem }) => {
    PLATE_ITEMS.slice(0, itemCount).forEach((item, index) => onItem({ index, item }));
    return result;
  };

const listDrafts = () => runtime.scan.drafts.store.getState().drafts;
const listItems = () => listDrafts()[0].review.items;
const countPhotos = async () => (await runtime.services.photoStore.list()).size;

describe('a stream', () => {
  test('shows each food before the reply', async () => {
    sendRequest.mockImplementation(createStream(2));
    await startScan();
    expect(listDrafts()).toMatchObject([{ status: 'scanning', review: { items: [{}, {}] } }]);
  });

  test('that breaks keeps its foods, marked incomplete', async () => {
    sendRequest.mockImplementation(createStream(2, UNREACHABLE));
    await startScan();
    expect(listDrafts()).toMatchObject([
      { status: 'ready', isIncomplete: true, review: { items: [{}, {}] } },
    ]);
  });

  test('that breaks earlier than the previous one loses no food', async () => {
    sendRequest
      .mockImplementationOnce(createStream(2, UNREACHABLE))
      .mockImplementationOnce(createStream(1, UNREACHABLE));
    await runtime.scan.drafts.runScan(await startScan());
    expect(listItems()).toHaveLength(2);
  });

  test.each([
    ['in the same order', PLATE_ITEMS],
    ['in another order', [...PLATE_ITEMS].reverse()],
  ])('keeps an edit of an arrived food when the reply lists the foods %s', async (_, items) => {
    let resolveReply;
    sendRequest.mockImplementation(
      createStream(1, new Promise((resolve) => (resolveReply = resolve))),
    );
    runtime.scan.drafts.editReview(await startScan(), setGrams(listItems()[0].id, 90));
    resolveReply({ ok: true, value: { items } });
    await flushPromises();
    const gramsByName = Object.fromEntries(listItems().map(({ name, grams }) => [name, grams]));
    expect(gramsByName).toEqual({ Chicken: 90, Rice: 200, Broccoli: 100 });
  });

  test('is aborted by a discard', async () => {
    sendRequest.mockImplementation(createStream(1));
    await runtime.scan.drafts.discard(await startScan());
    expect(sendRequest.mock.lastCall[2].signal.aborted).toBe(true);
  });
});

describe('a restart', () => {
  test.each([
    ['photo', PHOTO_INPUT],
    ['description', { target: LUNCH, text: 'Chicken and rice' }],
  ])('repeats the request of an interrupted %s', async (_, input) => {
    sendRequest.mockImplementationOnce(createStream(1));
    await startScan(input);
    await restartApp();
    const [first, second] = sendRequest.mock.calls.map(([, body, { files }]) => ({ body, files }));
    expect(second).toEqual(first);
    expect(listDrafts()).toMatchObject([{ status: 'ready', isIncomplete: false }]);
  });

  test('keeps the edits, day and meal of a review', async () => {
    const placement = { date: '2027-01-06', slot: 'dinner', time: '20:15' };
    const id = await startScan();
    runtime.scan.drafts.editReview(id, setMealName('Leftovers'));
    runtime.scan.drafts.setPlacement(id, placement);
    await restartApp();
    expect(listDrafts()).toMatchObject([{ placement, review: { customName: 'Leftovers' } }]);
  });

  test('does not restore a saved draft', async () => {
    await runtime.scan.saveDraft(await startScan());
    await restartApp();
    expect(listDrafts()).toEqual([]);
  });
});

describe('an automatic retry', () => {
  test.each(['online', 'foreground'])('follows the %s event', async (eventName) => {
    sendRequest.mockResolvedValueOnce(UNREACHABLE);
    await startScan();
    await emitEvent(eventName);
    expect(listDrafts()[0].status).toBe('ready');
  });

  test('follows a delay if no event does', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    sendRequest.mockResolvedValueOnce(UNREACHABLE);
    await startScan();
    await jest.advanceTimersByTimeAsync(5000);
    expect(sendRequest).toHaveBeenCalledTimes(2);
  });

  test('does not run while it is paused', async () => {
    sendRequest.mockResolvedValueOnce(UNREACHABLE);
    runtime.scan.drafts.pauseRetries(await startScan());
    await emitEvent('online');
    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  test('follows the end of a pause', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    sendRequest.mockResolvedValueOnce(UNREACHABLE);
    const endPause = runtime.scan.drafts.pauseRetries(await startScan());
    await emitEvent('online');
    endPause();
    await jest.advanceTimersByTimeAsync(5000);
    expect(sendRequest).toHaveBeenCalledTimes(2);
  });

  test('never exceeds the free retries', async () => {
    sendRequest.mockImplementation(createStream(1, UNREACHABLE));
    await startScan();
    for (let index = 0; index < 5; index++) await emitEvent('online');
    expect(sendRequest).toHaveBeenCalledTimes(1 + FREE_RETRIES);
  });

  test('does not run after consent is revoked', async () => {
    sendRequest.mockImplementation(createStream(1, UNREACHABLE));
    await startScan();
    await runtime.consent.revoke();
    await emitEvent('online');
    expect(sendRequest).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['retry', (id) => runtime.scan.drafts.runScan(id)],
  ['fix', (id) => runtime.scan.drafts.fix(id, 'less rice', new AbortController().signal)],
])('a %s sends nothing after consent is revoked', async (_, sendAgain) => {
  const id = await startScan();
  await runtime.consent.revoke();
  await sendAgain(id);
  expect(sendRequest).toHaveBeenCalledTimes(1);
});

describe('photos', () => {
  async function restartAfterHours(hours) {
    stopScan();
    clock.advance(hours * HOUR_MS);
    await restartApp();
  }

  test.each([
    ['a save', (id) => runtime.scan.saveDraft(id), 0],
    ['a discard', (id) => runtime.scan.drafts.discard(id), 0],
    ['a wipe', () => runtime.backup.wipe(), 0],
    ['47 hours', () => restartAfterHours(47), 1],
    ['48 hours', () => restartAfterHours(48), 0],
  ])('that remain after %s', async (_, act, expectedCount) => {
    await act(await startScan());
    expect(await countPhotos()).toBe(expectedCount);
  });

  test('expire without their foods', async () => {
    await startScan();
    await restartAfterHours(48);
    expect(listItems()).toHaveLength(PLATE_ITEMS.length);
  });

  test('that expire unscanned leave a draft that says so', async () => {
    sendRequest.mockResolvedValueOnce(UNREACHABLE);
    await startScan();
    await restartAfterHours(48);
    expect(listDrafts()).toMatchObject([{ status: 'failed', failure: { kind: 'expiredPhoto' } }]);
  });

  test('are all dropped if one is unreadable', async () => {
    const photos = [{ uri: 'plate.jpg' }, { uri: 'notes.txt' }];
    await expect(startScan({ target: LUNCH, photos })).rejects.toThrow('notes.txt');
    expect(await countPhotos()).toBe(0);
  });

  test('are not kept for a draft that was discarded while they were stored', async () => {
    const { addPhotos, discard } = runtime.scan.drafts;
    const id = await startScan();
    await discard(id);
    await expect(addPhotos(id, [{ uri: 'dessert.jpg' }])).rejects.toThrow('No draft');
    expect(await countPhotos()).toBe(0);
  });

  test('from the gallery are saved at the time they were taken', async () => {
    const photos = [{ uri: 'plate.jpg', exifDateTime: '2027:01:05 08:10:00' }];
    const { entries } = await runtime.scan.saveDraft(await startScan({ target: LUNCH, photos }));
    expect(entries[0]).toMatchObject({
      date: '2027-01-05',
      slot: 'breakfast',
      eatenAt: Date.parse('2027-01-05T08:10+01:00'),
    });
  });
});

test('a photo added to an edited review is sent as a fix, also after a restart', async () => {
  const id = await startScan();
  runtime.scan.drafts.editReview(id, setMealName('Mine'));
  sendRequest.mockResolvedValueOnce(UNREACHABLE).mockImplementation(async (_, { fix }) => ({
    ok: true,
    value: { items: [...fix.items, { ...PLATE_ITEMS[0], name: 'Dessert' }] },
  }));
  await runtime.scan.drafts.addPhotos(id, [{ uri: 'dessert.jpg' }]);
  await runtime.scan.drafts.runScan(id);
  await restartApp();

  expect(sendRequest.mock.lastCall[2].files).toEqual(['plate.jpg', 'dessert.jpg']);
  expect(listDrafts()[0].review).toMatchObject({
    customName: 'Mine',
    items: [{}, {}, {}, { name: 'Dessert' }],
  });
});
