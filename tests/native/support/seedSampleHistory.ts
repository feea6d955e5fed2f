const STORAGE_MODULES = ['expo-sqlite', '@react-native-async-storage/async-storage'];

/**
 * Stores an onboarded guest with `dayCount` days of data. It runs in a separate module registry
 * that shares only the storage, so the next launch still loads every module that it needs.
 */
export async function seedSampleHistory(dayCount: number) {
  for (const name of STORAGE_MODULES) {
    const storage = jest.requireMock(name);
    jest.doMock(name, () => storage);
  }
  await jest.isolateModulesAsync(async () => {
    const { loadSampleHistory } = jest.requireActual(
      '@mesura/dev-app/src/samples/loadSampleHistory',
    );
    const { runtime } = await jest.requireActual('../../support/runtime').openTestRuntime();
    await loadSampleHistory(runtime, dayCount);
  });
}
