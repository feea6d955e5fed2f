import { DAY_MS } from '@mesura/core/days';
import { loadSampleHistory } from '@mesura/dev-app/src/samples/loadSampleHistory';
import { setCachedPro } from '../../../../tests/support/pro';
import {
  flushPromises,
  logFood,
  RICE,
  startTestRuntime,
} from '../../../../tests/support/startedRuntime';

const OFFLINE = { ok: false, failure: { kind: 'offline' } };
const FOCUS_REPLY = { ok: true, value: { text: 'Add yogurt to breakfast.' } };

async function startSubscriber({ dayCount = 30, person = {} } = {}) {
  const { runtime, clock } = await startTestRuntime({ person });
  jest.spyOn(runtime.api, 'call').mockResolvedValue(OFFLINE);
  const request = jest.spyOn(runtime.api, 'callWithModelTimeout').mockResolvedValue(FOCUS_REPLY);
  await loadSampleHistory(runtime, dayCount);
  await setCachedPro(runtime);
  await runtime.consent.grant();
  return { ...runtime, clock, request };
}

describe('the suggested target', () => {
  test('becomes the target when accepted', async () => {
    const { checkIn, profile } = await startSubscriber();
    const current = await checkIn.loadCurrent();
    await checkIn.acceptTarget(current);
    expect(profile.current().kcalTarget).toBe(current.report.suggestion.targetKcal);
  });

  test('becomes a surplus when the goal then changes to muscle gain', async () => {
    const { checkIn, profile } = await startSubscriber();
    const current = await checkIn.loadCurrent();
    await checkIn.acceptTarget(current);
    await profile.updateDetails({ goal: 'muscle_gain' });
    expect(profile.current()).toMatchObject({
      kcalTarget: Math.round(current.report.suggestion.expenditure.kcal * 1.1),
      targetsEdited: false,
    });
  });

  test('keeps an edited protein target', async () => {
    const { checkIn, profile } = await startSubscriber();
    await profile.setCustomTargets({ kcal: 2300, proteinG: 190, carbsG: 245, fatG: 62 }, 85);
    await checkIn.acceptTarget(await checkIn.loadCurrent());
    expect(profile.current().proteinG).toBe(190);
  });

  test('is undone completely', async () => {
    const { checkIn, profile } = await startSubscriber();
    const expected = [profile.current(), await checkIn.loadCurrent()];
    const undoAcceptance = await checkIn.acceptTarget(await checkIn.loadCurrent());
    await undoAcceptance();
    expect([profile.current(), await checkIn.loadCurrent()]).toEqual(expected);
  });

  test('does not change after it is answered', async () => {
    const { checkIn, weight } = await startSubscriber();
    const answered = await checkIn.loadCurrent();
    await checkIn.declineTarget(answered);
    await weight.record({ kg: 82.5 });
    expect((await checkIn.loadCurrent()).report.suggestion).toEqual(answered.report.suggestion);
  });

  test('is unanswered again in the next week', async () => {
    const { checkIn, clock } = await startSubscriber();
    await checkIn.declineTarget(await checkIn.loadCurrent());
    clock.advance(7 * DAY_MS);
    expect(await checkIn.loadCurrent()).toMatchObject({ id: '2027-01-04', decision: null });
  });
});

test('the history keeps check-ins that were never opened', async () => {
  const { checkIn, clock } = await startSubscriber();
  for (const dayCount of [1, 7]) {
    clock.advance(dayCount * DAY_MS);
    await flushPromises();
  }
  expect(await checkIn.listStored(10)).toMatchObject([{ id: '2027-01-04' }, { id: '2026-12-28' }]);
});

test('the history drops a mistyped weigh-in once it is corrected', async () => {
  const { checkIn, weight } = await startSubscriber();
  await weight.record({ kg: 97.6 });
  await checkIn.saveCurrent();
  await weight.record({ kg: 84.6 });
  await flushPromises();
  const [{ report }] = await checkIn.listStored(1);
  expect(report.weight.points.at(-1).kg).toBe(84.6);
});

describe("the model's paragraph", () => {
  test('is stored with the check-in', async () => {
    const { checkIn } = await startSubscriber();
    await checkIn.generateFocus();
    expect((await checkIn.loadCurrent()).focusText).toBe(FOCUS_REPLY.value.text);
  });

  test('is not requested again after logging today and accepting the target', async () => {
    const runtime = await startSubscriber();
    const { checkIn, clock, request } = runtime;
    // On the profile's first day, a new target also applies to the days before it.
    clock.advance(DAY_MS);
    await checkIn.generateFocus();
    await logFood(runtime);
    await checkIn.acceptTarget(await checkIn.loadCurrent());
    await checkIn.generateFocus();
    expect(request).toHaveBeenCalledTimes(1);
  });

  test('is discarded when an allergy is added', async () => {
    const { checkIn, coach } = await startSubscriber();
    await checkIn.generateFocus();
    await coach.saveRestrictions({ diet: 'unrestricted', allergens: ['peanut'], avoidedFoods: [] });
    expect((await checkIn.loadCurrent()).focusText).toBeNull();
  });

  test.each([
    ['without Pro', (runtime) => setCachedPro(runtime, false)],
    ['with consent to version 1', ({ settings }) => settings.define('aiConsent', false).set(true)],
  ])('is not requested %s', async (_, applyCondition) => {
    const runtime = await startSubscriber();
    await applyCondition(runtime);
    await runtime.checkIn.generateFocus();
    expect(runtime.request).not.toHaveBeenCalled();
  });

  test('is not requested for a week under 1,200 kcal a day', async () => {
    const runtime = await startSubscriber({ dayCount: 0 });
    await logFood(runtime, { date: '2026-12-30', items: [{ ...RICE, grams: 1150 }] });
    await runtime.checkIn.generateFocus();
    expect(runtime.request).not.toHaveBeenCalled();
  });

  test('is not requested for fat loss under BMI 18.5', async () => {
    const { checkIn, request } = await startSubscriber({ person: { weightKg: 57 } });
    await checkIn.generateFocus();
    expect(request).not.toHaveBeenCalled();
  });

  test('is not stored if it arrives after a wipe', async () => {
    const { backup, checkIn, request } = await startSubscriber();
    request.mockImplementation(() => backup.wipe().then(() => FOCUS_REPLY));
    await checkIn.generateFocus();
    expect(await checkIn.listStored(10)).toEqual([]);
  });
});
