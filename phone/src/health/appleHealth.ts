import {
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  isHealthDataAvailable,
  queryQuantitySamplesWithAnchor,
  requestAuthorization,
  saveCorrelationSample,
  saveQuantitySample,
  type QuantitySampleForSaving,
  type SampleTypeIdentifierWriteable,
} from '@kingstinct/react-native-healthkit';
import { dayOf, isTimeZone } from '@mesura/core/days';
import { Linking } from 'react-native';
import { logError } from '@/errors/logError';
import type { HealthAccess, HealthStore } from '@/ports/healthStore';
import { isOwnId, ownId } from './ownId';

const FOOD = 'HKCorrelationTypeIdentifierFood';
const WEIGHT = 'HKQuantityTypeIdentifierBodyMass';
const NUTRIENTS = [
  { key: 'kcal', type: 'HKQuantityTypeIdentifierDietaryEnergyConsumed', unit: 'kcal' },
  { key: 'proteinG', type: 'HKQuantityTypeIdentifierDietaryProtein', unit: 'g' },
  { key: 'carbsG', type: 'HKQuantityTypeIdentifierDietaryCarbohydrates', unit: 'g' },
  { key: 'fatG', type: 'HKQuantityTypeIdentifierDietaryFatTotal', unit: 'g' },
] as const;
// A correlation has no permission of its own, only those of its samples.
const WRITTEN = [WEIGHT, ...NUTRIENTS.map(({ type }) => type)] as const;
/** HKErrorNoData, which reaches JavaScript only as text. */
const NOTHING_MATCHED = /Code=11\b/;
const NO_LIMIT = 0;

const identity = (id: string, version: number) => ({
  HKExternalUUID: ownId(id),
  // The library's types shorten these two keys, but it passes keys on as they are, and HealthKit
  // replaces a sample only under the long names (kingstinct/react-native-healthkit#38).
  HKMetadataKeySyncIdentifier: ownId(id),
  HKMetadataKeySyncVersion: version,
});

// HealthKit never says whether reading was allowed, so access follows writing.
async function access(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return 'unavailable';
  const allowed = WRITTEN.every(
    (type) => authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized,
  );
  return allowed ? 'granted' : 'denied';
}

async function remove(type: SampleTypeIdentifierWriteable, id: string) {
  try {
    await deleteObjects(type, {
      metadata: { withMetadataKey: 'HKExternalUUID', value: ownId(id) },
    });
  } catch (error) {
    if (!NOTHING_MATCHED.test(String(error))) throw error;
  }
}

/** Deleting a correlation leaves its samples behind. Attempts every deletion before it rejects. */
async function removeFood(id: string) {
  const deletions = [
    remove(FOOD, id),
    ...NUTRIENTS.map(({ key, type }) => remove(type, `${id}:${key}`)),
  ];
  await Promise.allSettled(deletions);
  await Promise.all(deletions);
}

function requireSaved(sample: object | undefined) {
  if (!sample) throw new Error('HealthKit did not save the sample.');
}

export const appleHealth: HealthStore = {
  provider: 'appleHealth',
  access,
  async requestAccess() {
    if (isHealthDataAvailable()) await requestAuthorization({ toShare: WRITTEN, toRead: [WEIGHT] });
    return access();
  },
  openSettings: () => Linking.openURL('x-apple-health://'),

  async writeNutrition({ id, version, at, name, ...nutrients }) {
    const date = new Date(at);
    const samples = NUTRIENTS.flatMap(({ key, type, unit }): QuantitySampleForSaving[] => {
      const quantity = nutrients[key];
      if (quantity === null) return [];
      const metadata = { ...identity(`${id}:${key}`, version), HKFoodType: name };
      return [{ quantityType: type, quantity, unit, startDate: date, endDate: date, metadata }];
    });
    // The deletion is needed only for a macro that an edit made unknown. The sync identifiers
    // replace all other samples, so a failed deletion must not block the write.
    const deletion = removeFood(id);
    await deletion.catch((error) => logError('appleHealth.deleteBeforeWrite', error));
    const metadata = { ...identity(id, version), HKFoodType: name };
    requireSaved(await saveCorrelationSample(FOOD, samples, date, date, metadata));
    // Rejecting keeps the meal queued, so the next sync deletes that macro's outdated sample.
    const hasUnknownMacro = samples.length < NUTRIENTS.length;
    if (hasUnknownMacro) await deletion;
  },

  async writeWeight({ id, version, at, kg }) {
    const date = new Date(at);
    const metadata = { ...identity(id, version), HKWasUserEntered: true };
    requireSaved(await saveQuantitySample(WEIGHT, 'kg', kg, date, date, metadata));
  },

  async readWeightChanges({ cursor }) {
    const { samples, deletedSamples, newAnchor } = await queryQuantitySamplesWithAnchor(WEIGHT, {
      anchor: cursor,
      unit: 'kg',
      limit: NO_LIMIT,
    });
    const readings = samples
      .filter(({ metadata }) => !isOwnId(metadata.HKExternalUUID))
      .map(({ uuid, startDate, quantity, metadata: { HKTimeZone: timeZone } }) => {
        const at = startDate.getTime();
        const date = timeZone && isTimeZone(timeZone) ? dayOf(at, timeZone) : undefined;
        return { id: uuid, at, kg: quantity, date };
      });
    return {
      readings,
      deletedIds: deletedSamples.map(({ uuid }) => uuid),
      // Only another app's sample proves read access. Without it, `newAnchor` may skip hidden ones.
      nextCursor: readings.length > 0 ? newAnchor : cursor,
    };
  },

  deleteSample: ({ id, kind }) => (kind === 'weight' ? remove(WEIGHT, id) : removeFood(id)),
};
