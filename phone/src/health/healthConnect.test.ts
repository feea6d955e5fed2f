import { NativeModules } from 'react-native';
import { MealType, SdkAvailabilityStatus } from 'react-native-health-connect';
import { healthConnect } from './healthConnect';

// The library's own JavaScript runs, as on Android, against a native module of mock methods.
jest.mock('react-native-health-connect', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.HealthConnect = new Proxy(
    {},
    { get: (methods, name) => (methods[name] ??= jest.fn()) },
  );
  jest.spyOn(reactNative.Platform, 'select').mockImplementation(({ android }) => android);
  return jest.requireActual('react-native-health-connect');
});
const native = NativeModules.HealthConnect;

const time = '2027-01-07T13:00:00.000Z';
const at = Date.parse(time);
const meal = {
  id: 'meal',
  version: 7,
  at,
  name: 'Rice',
  slot: 'lunch',
  kcal: 130,
  proteinG: 3,
  carbsG: 28,
  fatG: null,
};
const mealReference = { id: meal.id, kind: 'nutrition', at };
const WRITE_NUTRITION = { accessType: 'write', recordType: 'Nutrition' };
const WRITE_WEIGHT = { accessType: 'write', recordType: 'Weight' };
const READ_WEIGHT = { accessType: 'read', recordType: 'Weight' };

const getInsertedRecord = () => native.insertRecords.mock.lastCall[0][0];
const createWeightRecord = (inKilograms, metadata = {}) => ({
  time,
  weight: { inKilograms },
  metadata: { id: `record-${inKilograms}`, ...metadata },
});

beforeEach(() => {
  Object.values(native).forEach((method) => method.mockReset());
  native.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_AVAILABLE);
  native.initialize.mockResolvedValue(true);
  native.getGrantedPermissions.mockResolvedValue([WRITE_NUTRITION, WRITE_WEIGHT, READ_WEIGHT]);
});

describe('access', () => {
  test.each([
    ['granted', [WRITE_NUTRITION, WRITE_WEIGHT]],
    ['denied', [WRITE_WEIGHT, READ_WEIGHT]],
  ])('is %s with the permissions %j', async (expected, permissions) => {
    native.getGrantedPermissions.mockResolvedValue(permissions);
    expect(await healthConnect.requestAccess()).toBe(expected);
  });

  test('includes a request for history', async () => {
    await healthConnect.requestAccess();
    expect(native.requestPermission.mock.lastCall[0]).toContainEqual({
      accessType: 'read',
      recordType: 'ReadHealthDataHistory',
    });
  });

  test('is unavailable without Health Connect', async () => {
    native.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_UNAVAILABLE);
    expect(await healthConnect.requestAccess()).toBe('unavailable');
  });
});

test('writeNutrition upserts a record in kilocalories and grams', async () => {
  await healthConnect.writeNutrition(meal);
  expect(getInsertedRecord()).toEqual({
    recordType: 'Nutrition',
    startTime: time,
    endTime: '2027-01-07T13:00:01.000Z',
    name: 'Rice',
    mealType: MealType.LUNCH,
    energy: { value: 130, unit: 'kilocalories' },
    protein: { value: 3, unit: 'grams' },
    totalCarbohydrate: { value: 28, unit: 'grams' },
    metadata: expect.objectContaining({
      clientRecordId: 'app.mesura:meal',
      clientRecordVersion: 7,
    }),
  });
});

test('writeWeight upserts a record in kilograms', async () => {
  await healthConnect.writeWeight({ id: 'weigh-in', version: 7, at, kg: 80 });
  expect(getInsertedRecord()).toMatchObject({
    recordType: 'Weight',
    time,
    weight: { value: 80, unit: 'kilograms' },
  });
});

describe('readWeightChanges', () => {
  const readChanges = (cursor) => healthConnect.readWeightChanges({ cursor, since: 0 });
  const readHistory = async () => (await readChanges(undefined)).readings;

  /** As in the library, a request without a token gets an empty page and a new token. */
  function mockChangeLog(pagesByToken) {
    native.getChanges.mockImplementation(async ({ changesToken }) => ({
      upsertionChanges: [],
      deletionChanges: [],
      nextChangesToken: 'latest',
      hasMore: false,
      changesTokenExpired: false,
      ...pagesByToken[changesToken],
    }));
  }

  beforeEach(() => mockChangeLog({}));

  test('reads every page of the change log', async () => {
    const record = { ...createWeightRecord(80), recordType: 'Weight' };
    mockChangeLog({
      first: { upsertionChanges: [{ record }], nextChangesToken: 'second', hasMore: true },
      second: { deletionChanges: [{ recordId: 'record-81' }] },
    });
    expect(await readChanges('first')).toEqual({
      readings: [{ id: 'record-80', at, kg: 80 }],
      deletedIds: ['record-81'],
      nextCursor: 'latest',
    });
  });

  test('reads the history again after the token has expired', async () => {
    mockChangeLog({ expired: { changesTokenExpired: true, nextChangesToken: '' } });
    native.readRecords.mockResolvedValue({ records: [createWeightRecord(80)] });
    expect(await readChanges('expired')).toMatchObject({
      readings: [{ kg: 80 }],
      deletedIds: [],
      nextCursor: 'latest',
    });
  });

  test.each([
    ['from the epoch', 0, [79, 80]],
    ['from `since` if older reads are refused', at, [80]],
  ])('reads the history %s', async (_, earliestAllowed, expectedKg) => {
    native.readRecords.mockImplementation(async (_type, { timeRangeFilter }) => {
      const startAt = Date.parse(timeRangeFilter.startTime);
      if (startAt < earliestAllowed) throw new Error('Missing the history permission');
      return { records: (startAt < at ? [79, 80] : [80]).map((kg) => createWeightRecord(kg)) };
    });
    const { readings } = await healthConnect.readWeightChanges({ since: at });
    expect(readings.map(({ kg }) => kg)).toEqual(expectedKg);
  });

  test('reads every page', async () => {
    native.readRecords.mockImplementation(async (_, { pageToken }) =>
      pageToken
        ? { records: [createWeightRecord(80)] }
        : { records: [createWeightRecord(81)], pageToken: 'next' },
    );
    expect(await readHistory()).toEqual([
      { id: 'record-81', at, kg: 81 },
      { id: 'record-80', at, kg: 80 },
    ]);
  });

  test.each([
    [{ id: '+13:00', totalSeconds: 46_800 }, '2027-01-08'],
    [null, undefined],
  ])('maps the zone offset %j to the date %s', async (zoneOffset, expectedDate) => {
    native.readRecords.mockResolvedValue({ records: [{ ...createWeightRecord(80), zoneOffset }] });
    expect(await readHistory()).toEqual([{ id: 'record-80', at, kg: 80, date: expectedDate }]);
  });

  test("excludes the app's own records", async () => {
    await healthConnect.writeWeight({ id: 'weigh-in', version: 7, at, kg: 80 });
    native.readRecords.mockResolvedValue({
      records: [createWeightRecord(80, getInsertedRecord().metadata)],
    });
    expect(await readHistory()).toEqual([]);
  });

  test('returns no readings without the read permission', async () => {
    native.getGrantedPermissions.mockResolvedValue([WRITE_NUTRITION, WRITE_WEIGHT]);
    native.readRecords.mockRejectedValue(new Error('SecurityException'));
    expect(await readHistory()).toEqual([]);
  });
});

describe('deleteSample', () => {
  test('deletes by client record id', async () => {
    await healthConnect.deleteSample(mealReference);
    expect(native.deleteRecordsByUuids).toHaveBeenCalledWith('Nutrition', [], ['app.mesura:meal']);
  });

  test('ignores an error when the record no longer exists', async () => {
    native.deleteRecordsByUuids.mockRejectedValue(new Error('RemoteException'));
    native.readRecords.mockResolvedValue({ records: [] });
    await expect(healthConnect.deleteSample(mealReference)).resolves.toBeUndefined();
  });

  test('propagates an error when the record still exists', async () => {
    await healthConnect.writeNutrition(meal);
    native.deleteRecordsByUuids.mockRejectedValue(new Error('RemoteException'));
    native.readRecords.mockResolvedValue({ records: [getInsertedRecord()] });
    await expect(healthConnect.deleteSample(mealReference)).rejects.toThrow('RemoteException');
  });
});
