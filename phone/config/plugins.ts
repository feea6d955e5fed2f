import {
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

const LAUNCH_LINE = '    let delegate = ReactNativeDelegate()';
const EXCLUDE_DATABASE = `    var databaseFolder = URL.documentsDirectory.appending(path: "SQLite")
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
    try? databaseFolder.setResourceValues(backupValues)

`;

/** iCloud would back up expo-sqlite's Documents/SQLite, and no Expo module can mark a folder. */
export const withDatabaseOutOfICloud: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(LAUNCH_LINE)) {
      throw new Error(
        'AppDelegate.swift has changed, so the database cannot be kept out of iCloud.',
      );
    }
    mod.modResults.contents = contents
      .replace(EXCLUDE_DATABASE, '')
      .replace(LAUNCH_LINE, EXCLUDE_DATABASE + LAUNCH_LINE);
    return mod;
  });

/** expo-notifications asks for remote push just by being installed; ours are all local. */
export const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Expo finds the dev launcher in the shared node_modules and adds its permission unasked. */
export const withoutLocalNetwork: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.NSLocalNetworkUsageDescription;
    delete mod.modResults.NSBonjourServices;
    return mod;
  });
