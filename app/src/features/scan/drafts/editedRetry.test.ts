import { setImmediate as flushPromises } from 'node:timers/promises';
import { setGrams } from '@mesura/core/review/edits';
import { PLATE_ITEMS } from '@mesura/core/review/testing/fixtures';
import { openTestRuntime } from '../../../../../tests/support/runtime';

const INPUT = { target: { date: '2027-01-07', slot: 'lunch' }, text: 'Chicken, rice, broccoli' };

let runtime;
let reopenRuntime;
let sendRequest;
let draftId;

function connectApi(openedRuntime) {
  runtime = openedRuntime;
  runtime.api.callWithModelTimeout = sendRequest;
  runtime.subscription.refreshAllowance = async () => undefined;
}

const listItems = () => runtime.scan.drafts.findDraft(draftId).review.items;
const listGrams = () => listItems().map(({ grams }) => grams);
const editChicken = () => runtime.scan.drafts.editReview(draftId, setGrams(listItems()[0].id, 90));

// The first stream breaks after the chicken, and later ones are complete.
beforeEach(async () => {
  sendRequest = jest.fn().mockResolvedValue({ ok: true, value: { items: PLATE_ITEMS } });
  sendRequest.mockImplementationOnce(async (_endpoint, _input, { onItem }) => {
    onItem({ index: 0, item: PLATE_ITEMS[0] });
    return { ok: false, failure: { kind: 'unreachable' } };
  });
  const opened = await openTestRuntime();
  reopenRuntime = opened.restart;
  connectApi(opened.runtime);
  await runtime.consent.grant();
  draftId = await runtime.scan.drafts.createDraft(INPUT);
  await runtime.scan.drafts.runScan(draftId);
});

test('an automatic retry completes an edited review', async () => {
  editChicken();
  await runtime.scan.runInBackground();
  expect(listGrams()).toEqual([90, 200, 100]);
});

test('an automatic retry completes an edited review after a restart', async () => {
  editChicken();
  await flushPromises();
  connectApi(await reopenRuntime());
  await runtime.scan.runInBackground();
  expect(listGrams()).toEqual([90, 200, 100]);
});

test('an edit made during a retry is kept if the reply renames the food', async () => {
  const items = PLATE_ITEMS.with(0, { ...PLATE_ITEMS[0], name: 'Grilled chicken' });
  sendRequest.mockImplementationOnce(async () => {
    editChicken();
    return { ok: true, value: { items } };
  });
  await runtime.scan.drafts.runScan(draftId);
  expect(listGrams()).toEqual([90, 200, 100]);
});
