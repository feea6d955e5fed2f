import { joinBatches } from './joinBatches';
import { readHistory, readWholeHistory, surveyFile } from './readHistory';

const OPTIONS = { timeZone: 'America/New_York', now: Date.UTC(2027, 0, 7) };
const readLines = (lines, answers = {}) =>
  readWholeHistory(lines.join('\n'), { ...OPTIONS, ...answers });
const readRecords = async (...lines) => (await readLines(lines)).history;

describe('layout', () => {
  const LINES = ['Day,Food Name,Energy (kcal)', '2026-05-04,Toast,120.5'];
  const readKcal = async (text) =>
    (await readWholeHistory(text, OPTIONS)).history.foods.map(({ kcal }) => kcal);

  test.each([
    ['semicolons and decimal commas', (text) => text.replaceAll(',', ';').replace('.', ',')],
    ['tabs', (text) => text.replaceAll(',', '\t')],
    ['upper case', (text) => text.toUpperCase()],
    ['a title row', (text) => `My diary, May\n${text}`],
    ['empty rows', (text) => `\n${text.replace('\n', '\n,,\n\n')}\n`],
    ['a byte order mark and CRLF', (text) => `\uFEFF${text.replace('\n', '\r\n')}`],
    ['a header in one quoted cell', (text) => text.replace(/.*/, '"$&"')],
  ])('reads a file with %s', async (_, transform) => {
    expect(await readKcal(transform(LINES.join('\n')))).toEqual([120.5]);
  });

  test.each([
    '',
    'null',
    '{"version":1}',
    'Date,Exercise,Weight (kg),Reps\n2026-05-04,Squat,100,5',
    'Day,Exercise,Calories Burned\n2026-05-04,Run,300',
  ])('rejects %j', async (text) =>
    expect(await readLines([text])).toEqual({ status: 'unknownFormat' }),
  );
});

describe('chunks', () => {
  const TEXT =
    '\uFEFFMy diary\r\nDate,Food,Calories\r\n04/05/2026,"Tea,\r\n""hot""",2\r\n\r\nnever,Tea,2\r13/05/2026,Toast,"120"\r';

  test.each([1, 2, 7, TEXT.length])('of %d characters yield the same rows', async (length) => {
    const chunks = TEXT.match(new RegExp(`.{1,${length}}`, 'gs'));
    const batches = [];
    const result = readHistory(await surveyFile(() => chunks), OPTIONS);
    for await (const batch of result.batches) batches.push(batch);
    expect(joinBatches(batches)).toMatchObject({
      foods: [
        { row: 3, date: '2026-05-04', name: 'Tea, "hot"', kcal: 2 },
        { row: 6, date: '2026-05-13', name: 'Toast', kcal: 120 },
      ],
      skipped: [{ row: 5, cause: 'invalidDate' }],
    });
  });
});

describe('a quote that is never closed', () => {
  test.each([
    ['before the end of the file', 'Tea,2,'],
    ['before a quoted cell', '"Tea",2,'],
    ['within the maximum row length', `Tea,2,${'x'.repeat(500_000)}`],
  ])('%s skips only its own row', async (_, cells) => {
    const laterLines = Array(3).fill(`2026-05-04,${cells}`);
    const lines = ['Date,Food,Calories,Notes', '2026-05-04,"Toast,120,', ...laterLines];
    expect(await readRecords(...lines)).toMatchObject({
      foods: [{ row: 3 }, { row: 4 }, { row: 5 }],
      skipped: [{ row: 2 }],
    });
  });
});

describe('dates', () => {
  test.each([
    '2026.05.24',
    '24/05/2026',
    '5/24/26 7:05 PM',
    '"May 24, 2026 7:05:01 AM"',
    '24 de mayo de 2026',
    '24. Mai 2026',
    '2026-05-25T02:00:00.000Z',
    '46166',
    '46166.825',
  ])('reads %s', async (date) => {
    expect((await readRecords('Date,kg', `${date},80`)).weights[0].date).toBe('2026-05-24');
  });

  test('asks for the order if no date shows it', async () => {
    expect((await readLines(['Date,kg', '04/05/2026,80'])).question).toEqual({
      kind: 'dateOrder',
      example: '04/05/2026',
    });
  });

  test('applies the answered order', async () => {
    const { history } = await readLines(['Date,kg', '04/05/2026,80'], { dateOrder: 'dmy' });
    expect(history.weights[0].date).toBe('2026-05-04');
  });

  test('takes the order from another row', async () => {
    const { weights } = await readRecords('Date,kg', '04/05/2026,80', '13/05/2026,80');
    expect(weights[0].date).toBe('2026-05-04');
  });
});

describe('foods', () => {
  const HEADER = 'Date,Name,Type,Quantity,Units,Calories,Deleted,Fat (g)';

  test.each([
    ['deleted', '05/04/2026,Toast,Lunch,1,Each,120,1,2'],
    ['exercise', '05/04/2026,Run,Exercise,20,minutes,-200,0'],
    ['subtotal', '05/04/2026,,Total,,,1900,0,60'],
    ['blankEnergy', '05/04/2026,Toast,Lunch,1,Each,,0,2'],
    ['zeroAmount', '05/04/2026,Toast,Lunch,0.00,Grams,0,0,0'],
    ['invalidDate', '02/30/2026,Toast,Lunch,1,Each,120,0,2'],
    ['futureDate', '05/04/2062,Toast,Lunch,1,Each,120,0,2'],
    ['invalidNumber', '05/04/2026,Toast,Lunch,1,Each,many,0,2'],
    ['extraCells', '05/04/2026,Toast,Lunch,1,Each,1,200,0,2'],
  ])('skips a row as %s', async (cause, line) => {
    expect(await readRecords(HEADER, line)).toMatchObject({
      foods: [],
      skipped: [{ row: 2, cause }],
    });
  });

  test.each([
    ['150,Grams', 150],
    ['2,Each', null],
    ['6,Fluid ounces', null],
  ])('reads the amount %s as %s g', async (amount, grams) => {
    expect(
      (await readRecords(HEADER, `05/04/2026,Soup,Lunch,${amount},90,0,2`)).foods[0].grams,
    ).toBe(grams);
  });

  test.each([
    ['Date,Meal,Kilojoules', '2026-05-04,Lunch,836.8'],
    ['Date,Food cals,Exercise cals,Budget cals', '05/04/2026,200.0,120,1700'],
  ])('reads the energy under %s', async (header, line) => {
    expect((await readRecords(header, line)).foods).toMatchObject([
      { date: '2026-05-04', kcal: 200 },
    ]);
  });

  test('skips a daily total of zero', async () => {
    expect((await readRecords('Date,Calories', '2026-05-04,0.0')).skipped[0].cause).toBe(
      'blankEnergy',
    );
  });

  test('keeps a missing macro unknown', async () => {
    expect(
      (await readRecords(HEADER, '05/04/2026,Soup,Lunch,1,Each,90,0,n/a')).foods[0].fatG,
    ).toBeNull();
  });

  test.each([
    ['"1,204"', 1204],
    ['120.456', 120.456],
  ])("reads %s kcal by the file's decimal mark", async (cell, kcal) => {
    expect((await readRecords('Date,Calories,Fat', `2026-05-04,${cell},2.5`)).foods[0].kcal).toBe(
      kcal,
    );
  });
});

describe('weights', () => {
  test.each([
    ['the header', ['Date,Trend Weight (kg),Weight(lb)', '2026-05-04,70,176.4']],
    ['a title line', ['#Units: lbs', '#date;weight', '2026-05-04;176.4']],
    ['a column', ['Day,Metric,Unit,Amount', '2026-05-04,Weight (Garmin),lbs,176.4']],
    ['the cell', ['Date,Weight', '2026-05-04,12 st 8.4 lb']],
    ['a JSON key', ['{"weight_data":[{"log_dtm":"2026-05-04T12:00:00Z","weightKG":80.014}]}']],
  ])('takes the unit from %s', async (_, lines) => {
    expect((await readRecords(...lines)).weights[0].kg).toBeCloseTo(80.014);
  });

  test.each(['１７６.４', '1.764E+02', '176.400'])('converts %s from pounds', async (cell) => {
    expect((await readRecords('Date,lb', `2026-05-04,${cell}`)).weights[0].kg).toBeCloseTo(80.014);
  });

  test('asks for an unstated unit', async () => {
    expect((await readLines(['Date,Weight', '2026-05-04,150'])).question.kind).toBe('weightUnit');
  });

  test("keeps a day's latest reading", async () => {
    const { weights } = await readRecords(
      'Date,Time,kg',
      '2026-05-04,7:00 PM,81',
      '2026-05-04,8:00 AM,80',
    );
    expect(weights).toMatchObject([{ kg: 81 }]);
  });
});

describe('fasts', () => {
  test('dates the end by the duration', async () => {
    const { fasts } = await readRecords('Date,Start,End,Hours', '5/24/26,14:00,8:30,42');
    expect(fasts[0].endAt).toBe(Date.parse('2026-05-26T08:30-04:00'));
  });

  test('uses the actual times, not the scheduled ones', async () => {
    const { fasts } = await readRecords(
      'Scheduled start,Actual start,Actual end',
      '2026-05-04T20:00:00Z,2026-05-04T20:10:00Z,2026-05-05T12:30:00Z',
    );
    expect(fasts[0].startAt).toBe(Date.parse('2026-05-04T20:10:00Z'));
  });

  test('ignores the other intervals in a JSON file', async () => {
    const interval = { StartDTM: '2026-05-04T20:00:00Z', EndDTM: '2026-05-04T20:30:00Z' };
    const text = JSON.stringify({ active_minutes_data: [interval], fast_data: [interval] });
    expect(await readRecords(text)).toMatchObject({ fasts: [{ row: 1 }], skipped: [] });
  });

  test('skips the later of two overlapping fasts', async () => {
    const { skipped } = await readRecords(
      'Start,End',
      '2026-05-05 10:00,2026-05-06 02:00',
      '2026-05-04 20:00,2026-05-05 12:00',
    );
    expect(skipped).toEqual([{ row: 2, cause: 'overlap' }]);
  });

  test('skips a fast that has not ended', async () => {
    expect((await readRecords('Start,End', '2026-05-04 20:00,')).skipped[0].cause).toBe(
      'unfinishedFast',
    );
  });
});
