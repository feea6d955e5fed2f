import fc from 'fast-check';
import { clockTimeOf, DAY_MS, HOUR_MS, MINUTE_MS } from '../days';
import { MAX_PENDING_COUNT } from './plan';
import { habits } from './reminder';
import {
  createFast,
  createLocalFormat,
  createPlan,
  createReminder,
  GOAL_ALERT,
  NIGHT,
  parseMadridWinterTime,
  planLocalTimes,
} from './testing/createPlan';

const createAiNotification = (localTime) => ({
  id: localTime,
  kind: 'ai',
  at: parseMadridWinterTime(localTime),
  title: '',
  body: '',
  opens: 'today',
});

describe('quiet hours', () => {
  test.each(['22:00', '23:00', '00:00', '06:59'])('drop a meal reminder at %s', (time) => {
    expect(createPlan({ reminders: [createReminder('dinner', time)] })).toEqual([]);
  });

  test.each(['07:00', '21:59'])('keep a meal reminder at %s', (time) => {
    expect(planLocalTimes({ reminders: [createReminder('dinner', time)] })).toContain(
      `2027-01-08 ${time}`,
    );
  });

  test.each([
    ['disabled', { ...NIGHT, enabled: false }],
    ['of zero length', { ...NIGHT, endTime: '22:00' }],
  ])('drop nothing when %s', (_, quietHours) => {
    expect(planLocalTimes({ quietHours, reminders: [createReminder('dinner', '22:00')] })[0]).toBe(
      '2027-01-07 22:00',
    );
  });

  test('delay a fast-end reminder from the previous evening to the end of the window', () => {
    const now = parseMadridWinterTime('2027-01-08T02:00');
    const pending = [{ id: 'fast_end@2027-01-07', at: parseMadridWinterTime('2027-01-08T07:00') }];
    const reminders = [createReminder('fast_end', '23:00')];
    expect(planLocalTimes({ now, pending, reminders })[0]).toBe('2027-01-08 07:00');
  });

  test('move a reminder earlier when an inexact alarm could be delivered inside the window', () => {
    expect(
      planLocalTimes({ slackMs: HOUR_MS, reminders: [createReminder('dinner', '21:30')] })[0],
    ).toBe('2027-01-07 21:00');
  });

  test('do not move a reminder with an inexact alarm when disabled', () => {
    const quietHours = { ...NIGHT, enabled: false };
    expect(
      planLocalTimes({
        quietHours,
        slackMs: HOUR_MS,
        reminders: [createReminder('dinner', '21:30')],
      })[0],
    ).toBe('2027-01-07 21:30');
  });

  test('do not announce a goal as reached when its alert is moved earlier', () => {
    const [alert] = createPlan({
      slackMs: HOUR_MS,
      reminders: [GOAL_ALERT],
      activeFast: createFast('2027-01-07T05:30'),
    });
    expect(alert.title).toBe('goal near');
  });
});

describe('habit reminders', () => {
  const lunch = createReminder('lunch', '13:00');

  test('fire only on the selected weekdays', () => {
    const times = planLocalTimes({ reminders: [createReminder('weigh_in', '07:30', [1, 7])] });
    expect(times.slice(0, 3)).toEqual(['2027-01-10 07:30', '2027-01-11 07:30', '2027-01-17 07:30']);
  });

  test.each(['breakfast', 'lunch', 'fast_start', 'fast_end'])(
    'skip %s until an active fast has run for seven days',
    (habit) => {
      const plan = createPlan({
        reminders: [createReminder(habit, '13:00')],
        activeFast: createFast('2027-01-06T20:00'),
      });
      expect(plan.find(({ title }) => title === habit).at).toBe(
        parseMadridWinterTime('2027-01-14T13:00'),
      );
    },
  );

  test('keep a weigh-in during an active fast', () => {
    const reminders = [createReminder('weigh_in', '07:30')];
    expect(planLocalTimes({ reminders, activeFast: createFast('2027-01-07T12:00') })[0]).toBe(
      '2027-01-08 07:30',
    );
  });

  test('skip the fast-start reminder during an active fast', () => {
    const times = planLocalTimes({
      reminders: [createReminder('fast_start', '20:00')],
      activeFast: createFast('2027-01-07T12:00'),
    });
    expect(times).not.toContain('2027-01-07 20:00');
  });

  test('keep their local time across a clock change', () => {
    const times = planLocalTimes({
      now: parseMadridWinterTime('2027-03-27T10:00'),
      reminders: [lunch],
    });
    expect(times.slice(0, 2)).toEqual(['2027-03-27 13:00', '2027-03-28 13:00']);
  });
});

describe('with every notification enabled', () => {
  const input = {
    reminders: habits.map((habit, index) => createReminder(habit, `${13 + index}:00`)),
    composed: ['07T15:00', '07T18:00', '08T09:00', '08T18:00'].map((time) =>
      createAiNotification(`2027-01-${time}`),
    ),
  };

  test('the plan stays within the iOS limit', () => {
    expect(createPlan(input)).toHaveLength(MAX_PENDING_COUNT);
  });

  test('the plan still covers every reminder a week later', () => {
    expect(planLocalTimes(input).filter((time) => time.startsWith('2027-01-14'))).toHaveLength(
      habits.length,
    );
  });
});

test('a delivered AI notification counts towards the daily limit of two', () => {
  const composed = ['09:00', '15:00', '18:00'].map((time) =>
    createAiNotification(`2027-01-07T${time}`),
  );
  expect(planLocalTimes({ composed })).toEqual(['2027-01-07 15:00']);
});

describe('across time zones and clock changes', () => {
  const PARAMETERS = { seed: 9, numRuns: 150 };
  const ZONE_DATES = [
    ['Europe/Madrid', '2027-03-28'],
    ['Europe/Madrid', '2027-10-31'],
    ['America/New_York', '2027-03-14'],
    ['America/New_York', '2027-11-07'],
    ['America/Santiago', '2027-04-04'],
    ['America/Santiago', '2027-09-05'],
    ['Australia/Lord_Howe', '2027-04-04'],
    ['Australia/Lord_Howe', '2027-10-03'],
    ['Pacific/Chatham', '2027-09-26'],
    ['Asia/Kathmandu', '2027-06-01'],
  ];
  // Half of the times fall before 04:00, when clocks change.
  const clockTime = fc.oneof(fc.nat(1439), fc.nat(239)).map(clockTimeOf);
  const plannerInput = fc
    .record({
      zoneDate: fc.constantFrom(...ZONE_DATES),
      offsetMinutes: fc.integer({ min: -36 * 60, max: 12 * 60 }),
      quietHours: fc.record({
        startTime: clockTime,
        endTime: clockTime,
        enabled: fc.constant(true),
      }),
      times: fc.array(clockTime, { minLength: habits.length, maxLength: habits.length }),
      targetHours: fc.integer({ min: 12, max: 23 }),
    })
    .map(({ zoneDate: [timeZone, date], offsetMinutes, quietHours, times, targetHours }) => {
      const now = Date.parse(date) + offsetMinutes * MINUTE_MS;
      const reminders = habits.map((habit, index) => createReminder(habit, times[index]));
      return { now, timeZone, quietHours, reminders, activeFast: { startAt: now, targetHours } };
    });

  function createQuietPredicate({ timeZone, quietHours: { startTime, endTime } }) {
    const localFormat = createLocalFormat(timeZone);
    return (at) => {
      const time = localFormat.format(at).slice(-5);
      return startTime <= endTime
        ? time >= startTime && time < endTime
        : time >= startTime || time < endTime;
    };
  }

  test('no notification is scheduled inside quiet hours', () => {
    fc.assert(
      fc.property(plannerInput, fc.constantFrom(0, HOUR_MS), (input, slackMs) => {
        const times = createPlan({ ...input, slackMs }).map(({ at }) => at);
        expect(times.filter(createQuietPredicate(input))).toEqual([]);
      }),
      PARAMETERS,
    );
  });

  test('the goal alert is scheduled for the first minute outside quiet hours', () => {
    fc.assert(
      fc.property(plannerInput, (input) => {
        const isQuiet = createQuietPredicate(input);
        let expectedAt = input.now + input.activeFast.targetHours * HOUR_MS;
        while (isQuiet(expectedAt)) expectedAt += MINUTE_MS;
        expect(createPlan({ ...input, reminders: [GOAL_ALERT] })).toMatchObject([
          { at: expectedAt },
          { id: 'still-fasting' },
        ]);
      }),
      PARAMETERS,
    );
  });

  test('a daily reminder is neither skipped nor duplicated', () => {
    fc.assert(
      fc.property(plannerInput, ({ now, timeZone, reminders: [breakfast] }) => {
        const plan = createPlan({
          now,
          timeZone,
          reminders: [breakfast],
          quietHours: { ...NIGHT, enabled: false },
        });
        const deviations = plan
          .slice(1)
          .map(({ at }, index) => Math.abs(at - plan[index].at - DAY_MS));
        expect(deviations.length).toBeGreaterThan(7);
        expect(Math.max(...deviations)).toBeLessThanOrEqual(HOUR_MS);
      }),
      PARAMETERS,
    );
  });
});

test.each([
  ['no offset change', '2041-01-07T12:45'],
  ['a change to daylight saving time', '2042-03-20T12:45'],
])('with no cached offsets, a plan across %s makes under 20 date formats', (_, localTime) => {
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockClear();
  createPlan({
    now: parseMadridWinterTime(localTime),
    slackMs: HOUR_MS,
    reminders: [createReminder('breakfast', '08:00'), createReminder('dinner', '21:00')],
  });
  expect(formatToParts.mock.calls.length).toBeLessThan(20);
});
