import { createIdea } from '@mesura/core/ideas/testing/createIdea';
import { mockApi } from '@/api/testing/mockApi';
import { openTestRuntime } from '../../../../tests/support/runtime';

const CARD = { type: 'meal', name: 'Rice bowl', ingredients: createIdea('Rice bowl').ingredients };
const readReply = async ({ thread }) => (await thread.readNewestMessages(1))[0];

async function receiveCard() {
  mockApi({
    'POST /auth/device': () => ({ token: 'guest' }),
    'POST /coach/messages': () => ({ text: 'Reply', card: CARD }),
  });
  const setup = await openTestRuntime();
  await setup.runtime.coach.sendMessage('Question');
  return { ...setup, coach: setup.runtime.coach };
}

test('survives a restart', async () => {
  const { restart } = await receiveCard();
  expect((await readReply((await restart()).coach)).card).toEqual(CARD);
});

test('logs nothing on arrival', async () => {
  const { runtime } = await receiveCard();
  expect(await runtime.diary.entriesOn('2027-01-07')).toEqual([]);
});

test('links to the entry that logging it creates', async () => {
  const { coach } = await receiveCard();
  const { entries } = await coach.logMealCard((await readReply(coach)).id, CARD, 'dinner');
  expect((await readReply(coach)).loggedEntryId).toBe(entries[0].id);
});
