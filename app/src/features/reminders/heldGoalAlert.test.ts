import { MINUTE_MS } from '@mesura/core/days';
import { flushPromises, startTestRuntime } from '../../../../tests/support/startedRuntime';

describe('a 06:00 goal alert that quiet hours hold until 07:00', () => {
  async function holdAlert() {
    const context = await startTestRuntime({ now: '2027-01-07T14:00:00+01:00' });
    await context.runtime.reminders.requestPermission();
    await context.runtime.reminders.setEnabled(['fast_end'], true);
    await context.runtime.fasting.begin();
    await flushPromises();
    context.clock.set('2027-01-08T06:30:00+01:00');
    await flushPromises();
    return context;
  }

  test.each([
    ['at once', 0, '07:00'],
    ['after 5 min', 5 * MINUTE_MS, '06:31'],
  ])('arrives once if they are switched off, and on %s', async (_, pauseMs, expectedTime) => {
    const { runtime, clock, push } = await holdAlert();
    await runtime.reminders.saveQuietHours({ enabled: false });
    await flushPromises();
    clock.advance(pauseMs);
    await runtime.reminders.saveQuietHours({ enabled: true });
    await flushPromises();
    clock.set('2027-01-08T08:00:00+01:00');
    expect(push.centre.getState().shown).toMatchObject([
      { at: Date.parse(`2027-01-08T${expectedTime}:00+01:00`) },
    ]);
  });

  test('arrives when the background task finds the phone in another zone', async () => {
    const { clock, push, reopenInBackground } = await holdAlert();
    const background = await reopenInBackground();
    clock.travel('Asia/Tokyo');
    await background.reminders.runInBackground();
    clock.advance(MINUTE_MS);
    expect(push.centre.getState().shown).toMatchObject([{ title: 'Fasting goal reached' }]);
  });
});
