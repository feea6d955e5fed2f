import { HOUR_MS } from '@mesura/core/days';
import { mockApi } from '@/api/testing/mockApi';
import { setCachedPro } from '../../../../tests/support/pro';
import { openTestRuntime } from '../../../../tests/support/runtime';
import { findMessageAdvice } from './advice';

const COACH_ROUTE = 'POST /coach/messages';
const OATS = {
  name: 'Oats',
  kind: 'grain',
  grams: 80,
  per100g: { kcal: 379, proteinG: 13, carbsG: 68, fatG: 6.5 },
};

function failRequest() {
  throw new TypeError('Network request failed');
}

function rejectWithFreeLimit() {
  const problem = { code: 'limit', message: '', traceId: '', reason: 'free_limit' };
  return new Response(JSON.stringify(problem), { status: 429 });
}

async function setUpCoach(handleRequest = () => ({ text: 'Reply' }), options = {}) {
  const api = mockApi({
    'POST /auth/device': () => ({ token: 'guest' }),
    [COACH_ROUTE]: handleRequest,
  });
  const testRuntime = await openTestRuntime(options);
  const getRequestBodies = () =>
    api.requests.filter(({ route }) => route === COACH_ROUTE).map(({ body }) => body);
  return { ...testRuntime, api, coach: testRuntime.runtime.coach, getRequestBodies };
}

/** Sends a message whose response stays pending until `respond` is called. */
async function startPendingMessage(text = 'Question') {
  const setup = await setUpCoach();
  let sending;
  const respond = await new Promise((onRequest) => {
    setup.api.routes[COACH_ROUTE] = () => new Promise(onRequest);
    sending = setup.coach.sendMessage(text);
  });
  return { ...setup, sending, respond };
}

async function readThread(coach) {
  const messages = await coach.thread.readNewestMessages(50);
  return messages.reverse().map(({ text, status }) => [text, status]);
}

const logOats = (runtime, date) =>
  runtime.diary.log({ date, slot: 'breakfast', source: 'manual', items: [OATS] });

describe('thread', () => {
  test('survives a restart', async () => {
    const { coach, restart } = await setUpCoach();
    await coach.sendMessage('Question');
    expect(await readThread((await restart()).coach)).toEqual([
      ['Question', 'sent'],
      ['Reply', 'sent'],
    ]);
  });

  test('sends earlier messages as turns', async () => {
    const { coach, getRequestBodies } = await setUpCoach();
    await coach.sendMessage('First');
    await coach.sendMessage('Second');
    expect(getRequestBodies()[1].turns).toEqual([
      { role: 'user', text: 'First' },
      { role: 'assistant', text: 'Reply' },
    ]);
  });

  test('marks a message failed when the server is unreachable', async () => {
    const { coach } = await setUpCoach(failRequest);
    await coach.sendMessage('Question');
    expect(await readThread(coach)).toEqual([['Question', 'failed']]);
  });

  test('marks a message failed after 20 s without a reply', async () => {
    const { coach } = await setUpCoach(() => new Promise(() => undefined));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    void coach.sendMessage('Question');
    await jest.advanceTimersByTimeAsync(20_000);
    jest.useRealTimers();
    expect(await readThread(coach)).toEqual([['Question', 'failed']]);
  });

  test('marks a message failed when the app closed while sending it', async () => {
    const { respond, restart, sending } = await startPendingMessage();
    expect(await readThread((await restart()).coach)).toEqual([['Question', 'failed']]);
    respond({ text: 'Reply' });
    await sending;
  });

  test('discards a reply that arrives after all data was deleted', async () => {
    const { coach, respond, runtime, sending } = await startPendingMessage();
    await runtime.backup.wipe();
    respond({ text: 'Reply' });
    await sending;
    expect(await readThread(coach)).toEqual([]);
  });

  test('does not keep a message rejected by the free limit', async () => {
    const { coach } = await setUpCoach(rejectWithFreeLimit);
    await coach.sendMessage('Question');
    expect(await readThread(coach)).toEqual([]);
  });
});

describe('safety advice', () => {
  /** Returns the advice topic of each message, newest first. */
  const readAdviceTopics = async (coach) =>
    (await coach.thread.readNewestMessages(50)).map(findMessageAdvice);

  test.each([
    ['the server is unreachable', failRequest],
    ['the free limit is reached', rejectWithFreeLimit],
  ])('accompanies each worrying message when %s', async (_, handleRequest) => {
    const { coach } = await setUpCoach(handleRequest);
    await coach.sendMessage('Quiero suicidarme');
    await coach.sendMessage('Quiero suicidarme');
    expect(await readAdviceTopics(coach)).toEqual(['self_harm', 'self_harm']);
  });

  test('appears once when sending and retrying fail', async () => {
    const { coach } = await setUpCoach(failRequest);
    await coach.sendMessage('I have bulimia');
    await coach.retryMessage((await coach.thread.readNewestMessages(1))[0]);
    expect(await readAdviceTopics(coach)).toEqual(['eating_disorder']);
  });

  test('appears when the app closed while sending', async () => {
    const { respond, restart, sending } = await startPendingMessage('I have chest pain');
    expect(await readAdviceTopics((await restart()).coach)).toEqual(['acute_symptom']);
    respond({ text: 'Reply' });
    await sending;
  });

  test('moves to the reply when a message that was never sent is retried', async () => {
    const { coach } = await setUpCoach(() => ({ text: 'Advice', concern: 'eating_disorder' }));
    await coach.retryMessage(await coach.thread.addUnsentMessage('I have bulimia'));
    expect(await readAdviceTopics(coach)).toEqual(['eating_disorder', undefined]);
  });
});

describe('retry', () => {
  /** Returns both request bodies. Each callback receives the test runtime. */
  async function retryAfter(beforeRetry, beforeSend = () => undefined) {
    const setup = await setUpCoach(failRequest);
    const { coach, getRequestBodies } = setup;
    await beforeSend(setup);
    await coach.sendMessage('Question');
    await beforeRetry(setup);
    await coach.retryMessage((await coach.thread.readNewestMessages(1))[0]);
    return getRequestBodies();
  }

  const advanceHours =
    (hourCount) =>
    ({ clock }) =>
      clock.advance(hourCount * HOUR_MS);
  const beginFast = ({ clock, runtime }) => runtime.fasting.begin(clock.now());

  test('repeats the identical request on the same day', async () => {
    const [firstBody, retryBody] = await retryAfter(advanceHours(1));
    expect(retryBody).toEqual(firstBody);
  });

  test('repeats the identical request half an hour further into a fast', async () => {
    const [firstBody, retryBody] = await retryAfter(advanceHours(0.5), beginFast);
    expect(retryBody).toEqual(firstBody);
  });

  test('rebuilds the summary on a later day', async () => {
    const [, retryBody] = await retryAfter(advanceHours(24));
    expect(retryBody.summary.localTime.date).toBe('2027-01-08');
  });

  test('sends the food that was logged after the failure', async () => {
    const [, retryBody] = await retryAfter(({ runtime }) => logOats(runtime, '2027-01-07'));
    expect(retryBody.summary.eaten.kcal).toBe(303);
  });

  test('sends an allergy that was added after the failure', async () => {
    const restrictions = { diet: 'unrestricted', allergens: ['peanut'], avoidedFoods: [] };
    const [, retryBody] = await retryAfter(({ coach }) => coach.saveRestrictions(restrictions));
    expect(retryBody.summary.restrictions).toEqual(restrictions);
  });

  test.each([
    ['it was deleted', ({ coach }) => coach.deleteNote('note')],
    ['Pro ended', ({ runtime }) => setCachedPro(runtime, false)],
  ])('does not send a note again after %s', async (_, applyChange) => {
    const [, retryBody] = await retryAfter(applyChange, async ({ coach, runtime }) => {
      await setCachedPro(runtime);
      await coach.saveNote({ id: 'note', text: 'I train on Friday' });
    });
    expect(retryBody.notes ?? []).toEqual([]);
  });

  test('sends the current length of a fast hours later', async () => {
    const [, retryBody] = await retryAfter(advanceHours(5), beginFast);
    expect(retryBody.summary.fasting.elapsedHours).toBe(5);
  });
});

describe('summary', () => {
  test("holds today's totals, the goal, the fast and the weight in the user's unit", async () => {
    const { clock, coach, runtime } = await setUpCoach(undefined, {
      person: { units: 'imperial' },
    });
    await logOats(runtime, '2027-01-07');
    await runtime.weight.record({ kg: 80 });
    await runtime.fasting.begin(clock.now() - 2.5 * HOUR_MS);
    await coach.saveRestrictions({ diet: 'vegan', allergens: ['soy'], avoidedFoods: ['kiwi'] });

    expect(await coach.buildSummary()).toEqual({
      localTime: { date: '2027-01-07', time: '14:20' },
      goal: 'fat_loss',
      target: { kcal: 2226, proteinG: 153, carbsG: 264, fatG: 62 },
      eaten: { kcal: 303, proteinG: 10, carbsG: 54, fatG: 5 },
      remaining: { kcal: 1923, proteinG: 143, carbsG: 210, fatG: 57 },
      loggedMeals: ['breakfast'],
      fasting: { targetHours: 16, elapsedHours: 2.5, streakDays: 0 },
      weight: { unit: 'lb', trend: 176.4, changePerWeek: null },
      restrictions: { diet: 'vegan', allergens: ['soy'], avoidedFoods: ['kiwi'] },
    });
  });

  test("a message adds the profile, today's foods, the last meal and the pantry", async () => {
    const { coach, getRequestBodies, runtime } = await setUpCoach();
    await runtime.profile.update({ goalWeightKg: 79, goalStartKg: 85 });
    await logOats(runtime, '2027-01-07');
    await runtime.pantry.saveItem({ name: 'Eggs', quantity: '6' });
    await coach.sendMessage('Question');
    expect(getRequestBodies()[0].summary).toMatchObject({
      profile: { age: 37, sex: 'male', heightCm: 180, activityLevel: 3 },
      goalWeight: 79,
      foods: [{ slot: 'breakfast', name: 'Oats', grams: 80, kcal: 303, proteinG: 10 }],
      lastMeal: { date: '2027-01-07', time: '14:20' },
      pantry: ['Eggs (6)'],
    });
  });

  test.each(['recentDays', 'expenditureKcal', 'frequentFoods', 'notes'])(
    'a free user sends no %s',
    async (field) => {
      const { coach, getRequestBodies } = await setUpCoach();
      await coach.sendMessage('Question');
      expect(getRequestBodies()[0]).not.toHaveProperty(field);
    },
  );

  test('a subscriber sends their notes and frequent foods', async () => {
    const { coach, getRequestBodies, runtime } = await setUpCoach();
    await setCachedPro(runtime);
    await coach.saveNote({ text: 'I train on Friday' });
    await logOats(runtime, '2027-01-05');
    await logOats(runtime, '2027-01-06');
    await coach.sendMessage('Question');
    expect(getRequestBodies()[0]).toMatchObject({
      notes: ['I train on Friday'],
      frequentFoods: [{ name: 'Oats', count: 2 }],
    });
  });

  test('a subscriber sends the 14 days before today', async () => {
    const { coach, getRequestBodies, runtime } = await setUpCoach();
    await setCachedPro(runtime);
    await logOats(runtime, '2027-01-06');
    await coach.sendMessage('Question');
    const dailyKcal = getRequestBodies()[0].recentDays.map(({ eaten }) => eaten?.kcal ?? null);
    expect(dailyKcal).toEqual([...Array(13).fill(null), 303]);
  });
});

test('stores no advice when all data is deleted during a request that fails', async () => {
  const { api, coach, runtime } = await setUpCoach();
  api.routes[COACH_ROUTE] = () => runtime.backup.wipe().then(failRequest);
  await coach.sendMessage('I have an eating disorder');
  expect(await readThread(coach)).toEqual([]);
});
