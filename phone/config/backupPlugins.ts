import {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { withAndroidFile } from './withAndroidFile';

const LAUNCH_LINE = '    let delegate = ReactNativeDelegate()';
const EXCLUDE_DIRECTORIES = `    for directoryName in ["SQLite", "ScanPhotos"] {
      var directory = URL.documentsDirectory.appending(path: directoryName)
      var backupValues = URLResourceValues()
      backupValues.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
      try? directory.setResourceValues(backupValues)
    }

`;

/** iCloud would back up the database and the scan photos, and no Expo module can exclude them. */
export const withDatabaseOutOfICloud: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(LAUNCH_LINE)) {
      throw new Error(`Expected AppDelegate.swift to contain "${LAUNCH_LINE.trim()}"`);
    }
    mod.modResults.contents = contents
      .replace(EXCLUDE_DIRECTORIES, '')
      .replace(LAUNCH_LINE, EXCLUDE_DIRECTORIES + LAUNCH_LINE);
    return mod;
  });

const EXCLUDE_ALL_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL_DOMAINS}
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="SQLite" />
    <exclude domain="file" path="SQLite/foods.db" />
  </device-transfer>
</data-extraction-rules>
`;

/**
 * From Android 12, device-to-device transfer has its own rules. Only the diaries move: the rules of
 * expo-secure-store would transfer shared preferences, which hold scheduled notification texts.
 */
export const withDiaryDeviceTransfer: ConfigPlugin = (config) => {
  const configWithRules = withAndroidFile(config, {
    relativePath: 'res/xml/data_extraction_rules.xml',
    contents: DATA_EXTRACTION_RULES,
  });
  return withAndroidManifest(configWithRules, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
};
