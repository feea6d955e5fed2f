/** @jest-environment node */
import { withDatabaseOutOfICloud } from './backupPlugins';

const TEMPLATE = '    let delegate = ReactNativeDelegate()\n';

async function patchAppDelegate(contents) {
  const { mods } = withDatabaseOutOfICloud({ name: 'Mesura', slug: 'mesura' });
  const { modResults } = await mods.ios.appDelegate({
    mods,
    modRequest: {},
    modResults: { contents },
  });
  return modResults.contents;
}

test('excludes the database and the scan photos from backups at launch', async () => {
  expect(await patchAppDelegate(TEMPLATE)).toMatch(
    /"SQLite", "ScanPhotos"[^}]+isExcludedFromBackup = true/,
  );
});

test('is idempotent', async () => {
  const patched = await patchAppDelegate(TEMPLATE);
  expect(await patchAppDelegate(patched)).toBe(patched);
});

test('rejects an AppDelegate without the expected line', async () => {
  await expect(patchAppDelegate('')).rejects.toThrow('Expected AppDelegate.swift to contain');
});
