import { dayOf, type Instant } from '@mesura/core/days';
import {
  deleteRecordsByUuids,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  MealType,
  openHealthConnectSettings,
  readRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
  type Permission,
  type ReadHealthDataHistoryPermission,
  type ReadRecordsOptions,
  type RecordResult,
} from 'react-native-health-connect';
import { logError } from '@/errors/logError';
import type {
  HealthAccess,
  HealthStore,
  SampleRef,
  WeightChanges,
  WeightReading,
} from '@/ports/healthStore';
import { isOwnId, ownId } from './ownId';

const RECORD_TYPES = { nutrition: 'Nutrition', weight: 'Weight' } as const;
const MEALS = { breakfast: 'BREAKFAST', lunch: 'LUNCH', dinner: 'DINNER', snack: 'SNACK' } as const;
const WRITING: Permission[] = [
  { accessType: 'write', recordType: 'Nutrition' },
  { accessType: 'write', recordType: 'Weight' },
];
const READING: Permission[] = [{ accessType: 'read', recordType: 'Weight' }];
/** Optional. Without it, reads reach back 30 days from when access was granted. */
const HISTORY: ReadHealthDataHistoryPermission = {
  accessType: 'read',
  recordType: 'ReadHealthDataHistory',
};
/** A record or a range must start strictly before it ends. */
const MOMENT_MS = 1000;

const iso = (at: Instant) => new Date(at).toISOString();
const momentAt = (at: Instant) => ({ startTime: iso(at), endTime: iso(at + MOMENT_MS) });
const grams = (value: number | null) =>
  value === null ? undefined : ({ value, unit: 'grams' } as const);
const identity = (id: string, version: number) => ({
  clientRecordId: ownId(id),
  clientRecordVersion: version,
  recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
});

const connect = async () =>
  (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && (await initialize());

async function isAllowed(needed: Permission[]) {
  const granted = await getGrantedPermissions();
  return needed.every(({ accessType, recordType }) =>
    granted.some((each) => each.accessType === accessType && each.recordType === recordType),
  );
}

async function access(): Promise<HealthAccess> {
  if (!(await connect())) return 'unavailable';
  return (await isAllowed(WRITING)) ? 'granted' : 'denied';
}

async function readAll<Type extends 'Nutrition' | 'Weight'>(
  type: Type,
  timeRangeFilter: ReadRecordsOptions['timeRangeFilter'],
) {
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(type, { timeRangeFilter, pageToken });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

async function isStored({ id, kind, at }: SampleRef) {
  const records = await readAll(RECORD_TYPES[kind], { operator: 'between', ...momentAt(at) });
  return records.some(({ metadata }) => metadata?.clientRecordId === ownId(id));
}

/** Returns no reading for one of the app's own records. */
function parseWeightRecord({
  time,
  weight,
  zoneOffset,
  metadata,
}: RecordResult<'Weight'>): WeightReading[] {
  if (!metadata?.id || isOwnId(metadata.clientRecordId)) return [];
  const at = Date.parse(time);
  const date = zoneOffset ? dayOf(at + zoneOffset.totalSeconds * 1000, 'UTC') : undefined;
  return [{ id: metadata.id, at, kg: weight.inKilograms, date }];
}

async function readWeightHistory(since: Instant): Promise<WeightChanges> {
  // The token is requested first, so that a change made during the read is not missed.
  const { nextChangesToken } = await getChanges({ recordTypes: ['Weight'] });
  const readFrom = (start: Instant) =>
    readAll('Weight', { operator: 'after', startTime: iso(start) });
  // The library never lists HISTORY as granted, so only a refused read shows that it is missing.
  const records = await readFrom(0).catch((error) => {
    logError('healthConnect.readWeightHistory', error);
    return readFrom(since);
  });
  return {
    readings: records.flatMap(parseWeightRecord),
    deletedIds: [],
    nextCursor: nextChangesToken,
  };
}

/** Returns undefined if `changesToken` has expired. */
async function readChangeLog(changesToken: string) {
  const changes: WeightChanges = { readings: [], deletedIds: [], nextCursor: changesToken };
  let hasMore = true;
  while (hasMore) {
    const page = await getChanges({ changesToken: changes.nextCursor });
    if (page.changesTokenExpired) return undefined;
    for (const { record } of page.upsertionChanges) {
      if (record.recordType === 'Weight') changes.readings.push(...parseWeightRecord(record));
    }
    changes.deletedIds.push(...page.deletionChanges.map(({ recordId }) => recordId));
    changes.nextCursor = page.nextChangesToken;
    hasMore = page.hasMore;
  }
  return changes;
}

export const healthConnect: HealthStore = {
  provider: 'healthConnect',
  access,
  async requestAccess() {
    if (await connect()) await requestPermission([...WRITING, ...READING, HISTORY]);
    return access();
  },
  openSettings: async () => openHealthConnectSettings(),

  async writeNutrition({ id, version, at, name, slot, kcal, proteinG, carbsG, fatG }) {
    await insertRecords([
      {
        recordType: 'Nutrition',
        ...momentAt(at),
        name,
        mealType: MealType[MEALS[slot]],
        energy: { value: kcal, unit: 'kilocalories' },
        protein: grams(proteinG),
        totalCarbohydrate: grams(carbsG),
        totalFat: grams(fatG),
        metadata: identity(id, version),
      },
    ]);
  },

  async writeWeight({ id, version, at, kg }) {
    await insertRecords([
      {
        recordType: 'Weight',
        time: iso(at),
        weight: { value: kg, unit: 'kilograms' },
        metadata: identity(id, version),
      },
    ]);
  },

  async readWeightChanges({ cursor, since }) {
    if (!(await isAllowed(READING))) return { readings: [], deletedIds: [], nextCursor: cursor };
    const changes = cursor ? await readChangeLog(cursor) : undefined;
    return changes ?? readWeightHistory(since);
  },

  async deleteSample(sample) {
    try {
      await deleteRecordsByUuids(RECORD_TYPES[sample.kind], [], [ownId(sample.id)]);
    } catch (error) {
      // A record that is already gone can fail with the same error as a broken connection.
      if (await isStored(sample)) throw error;
    }
  },
};
