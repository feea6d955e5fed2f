import { AuthorizationStatus } from '@kingstinct/react-native-healthkit';
import { NitroModules } from 'react-native-nitro-modules';
import { appleHealth } from './appleHealth';

// The library's own JavaScript runs; one object of mock methods replaces its native modules.
jest.mock('react-native-nitro-modules', () => {
  const nativeModule = new Proxy({}, { get: (methods, name) => (methods[name] ??= jest.fn()) });
  return { NitroModules: { createHybridObject: () => nativeModule } };
});
const native = NitroModules.createHybridObject('CoreModule');

const FOOD = 'HKCorrelationTypeIdentifierFood';
const WEIGHT = 'HKQuantityTypeIdentifierBodyMass';
const at = Date.parse('2027-01-07T13:00:00Z');
const meal = {
  id: 'meal',
  version: 7,
  at,
  name: 'Rice',
  slot: 'lunch',
  kcal: 130,
  proteinG: 3,
  carbsG: 28,
  fatG: 0,
};
const weighIn = { id: 'weigh-in', version: 7, at, kg: 80 };

beforeEach(() => {
  Object.values(native).forEach((method) => method.mockReset());
  native.isHealthDataAvailable.mockReturnValue(true);
  native.authorizationStatusFor.mockReturnValue(AuthorizationStatus.sharingAuthorized);
  native.saveCorrelationSample.mockResolvedValue({ uuid: 'saved' });
  native.saveQuantitySample.mockResolvedValue({ uuid: 'saved' });
});

describe('access', () => {
  test('is granted when every type may be written', async () => {
    expect(await appleHealth.access()).toBe('granted');
  });

  test('is denied when one type may not be written', async () => {
    native.authorizationStatusFor.mockReturnValueOnce(AuthorizationStatus.sharingDenied);
    expect(await appleHealth.access()).toBe('denied');
  });

  test('is unavailable without HealthKit', async () => {
    native.isHealthDataAvailable.mockReturnValue(false);
    expect(await appleHealth.requestAccess()).toBe('unavailable');
  });

  test('is requested for reading weight only', async () => {
    await appleHealth.requestAccess();
    expect(native.requestAuthorization.mock.lastCall[0].toRead).toEqual([WEIGHT]);
  });
});

describe('writeNutrition', () => {
  test('saves a food correlation in kcal and grams', async () => {
    await appleHealth.writeNutrition(meal);
    expect(native.saveCorrelationSample.mock.lastCall.slice(0, 3)).toMatchObject([
      FOOD,
      [
        {
          quantityType: 'HKQuantityTypeIdentifierDietaryEnergyConsumed',
          quantity: 130,
          unit: 'kcal',
        },
        { quantityType: 'HKQuantityTypeIdentifierDietaryProtein', quantity: 3, unit: 'g' },
        { quantityType: 'HKQuantityTypeIdentifierDietaryCarbohydrates', quantity: 28, unit: 'g' },
        { quantityType: 'HKQuantityTypeIdentifierDietaryFatTotal', quantity: 0, unit: 'g' },
      ],
      new Date(at),
    ]);
  });

  test('omits unknown macros', async () => {
    await appleHealth.writeNutrition({ ...meal, proteinG: null, carbsG: null, fatG: null });
    expect(native.saveCorrelationSample.mock.lastCall[1]).toMatchObject([{ unit: 'kcal' }]);
  });

  test('saves the meal after an unexpected error from the deletion', async () => {
    native.deleteObjects.mockRejectedValue(new Error('Error Domain=com.apple.healthkit Code=3'));
    await appleHealth.writeNutrition(meal);
    expect(native.saveCorrelationSample).toHaveBeenCalledTimes(1);
  });

  test('saves a meal with an unknown macro, then rejects, if the deletion failed', async () => {
    native.deleteObjects.mockRejectedValue(new Error('Error Domain=com.apple.healthkit Code=3'));
    await expect(appleHealth.writeNutrition({ ...meal, fatG: null })).rejects.toThrow('Code=3');
    expect(native.saveCorrelationSample).toHaveBeenCalledTimes(1);
  });

  test('deletes the four nutrient samples when deleting the correlation fails', async () => {
    native.deleteObjects.mockRejectedValueOnce(
      new Error('Error Domain=com.apple.healthkit Code=5'),
    );
    await appleHealth.writeNutrition(meal);
    expect(native.deleteObjects.mock.calls.filter(([type]) => type !== FOOD)).toHaveLength(4);
  });

  test('rejects when HealthKit returns no sample', async () => {
    native.saveCorrelationSample.mockResolvedValue(undefined);
    await expect(appleHealth.writeNutrition(meal)).rejects.toThrow('did not save');
  });
});

describe('deleteSample', () => {
  test('deletes the correlation and each of its samples by their saved ids', async () => {
    await appleHealth.writeNutrition(meal);
    const [, samples, , , metadata] = native.saveCorrelationSample.mock.lastCall;
    const saved = [{ quantityType: FOOD, metadata }, ...samples];
    native.deleteObjects.mockClear();
    await appleHealth.deleteSample({ id: meal.id, kind: 'nutrition', at });
    expect(native.deleteObjects.mock.calls).toEqual(
      saved.map((sample) => [
        sample.quantityType,
        { metadata: { withMetadataKey: 'HKExternalUUID', value: sample.metadata.HKExternalUUID } },
      ]),
    );
  });

  test('ignores HKErrorNoData', async () => {
    native.deleteObjects.mockRejectedValue(new Error('Error Domain=com.apple.healthkit Code=11'));
    await expect(appleHealth.deleteSample({ ...weighIn, kind: 'weight' })).resolves.toBeUndefined();
  });

  test('propagates other errors', async () => {
    native.deleteObjects.mockRejectedValue(new Error('Error Domain=com.apple.healthkit Code=6'));
    await expect(appleHealth.deleteSample({ ...weighIn, kind: 'weight' })).rejects.toThrow(
      'Code=6',
    );
  });
});

test('writeWeight saves kilograms with a sync version', async () => {
  await appleHealth.writeWeight(weighIn);
  const date = new Date(at);
  expect(native.saveQuantitySample.mock.lastCall).toMatchObject([
    WEIGHT,
    'kg',
    80,
    date,
    date,
    { HKMetadataKeySyncVersion: 7 },
  ]);
});

describe('readWeightChanges', () => {
  const createSample = (metadata = {}) => ({
    uuid: 'scale-1',
    startDate: new Date(at),
    quantity: 80,
    metadata,
  });

  function readChanges(response) {
    native.queryQuantitySamplesWithAnchor.mockResolvedValue({
      samples: [],
      deletedSamples: [],
      newAnchor: 'anchor-2',
      ...response,
    });
    return appleHealth.readWeightChanges({ cursor: 'anchor-1', since: at });
  }

  test('queries from the anchor, without a date filter or a limit', async () => {
    await readChanges({});
    expect(native.queryQuantitySamplesWithAnchor).toHaveBeenCalledWith(WEIGHT, {
      anchor: 'anchor-1',
      unit: 'kg',
      limit: 0,
    });
  });

  test.each([
    ['Pacific/Auckland', '2027-01-08'],
    ['Not a zone', undefined],
  ])('maps the time zone %s to the date %s', async (timeZone, expectedDate) => {
    const { readings } = await readChanges({ samples: [createSample({ HKTimeZone: timeZone })] });
    expect(readings).toEqual([{ id: 'scale-1', at, kg: 80, date: expectedDate }]);
  });

  test("excludes the app's own samples", async () => {
    await appleHealth.writeWeight(weighIn);
    const ownSample = createSample(native.saveQuantitySample.mock.lastCall.at(-1));
    const { readings } = await readChanges({
      samples: [{ ...ownSample, uuid: 'own' }, createSample()],
    });
    expect(readings).toMatchObject([{ id: 'scale-1' }]);
  });

  test('reports deleted samples', async () => {
    const { deletedIds } = await readChanges({ deletedSamples: [{ uuid: 'scale-1' }] });
    expect(deletedIds).toEqual(['scale-1']);
  });

  test('advances the anchor past a reading', async () => {
    expect((await readChanges({ samples: [createSample()] })).nextCursor).toBe('anchor-2');
  });

  test('keeps the anchor after an empty result, which may be a denied read', async () => {
    expect((await readChanges({})).nextCursor).toBe('anchor-1');
  });
});
