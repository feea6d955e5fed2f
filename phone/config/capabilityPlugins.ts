import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** Installing expo-notifications adds this entitlement, but all notifications are local. */
export const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Installing expo-task-manager adds the `fetch` mode, but the task uses only `processing`. */
export const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes as string[];
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });

/** Expo applies the plugin of the hoisted expo-dev-client, which adds this permission. */
export const withoutLocalNetwork: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.NSLocalNetworkUsageDescription;
    delete mod.modResults.NSBonjourServices;
    return mod;
  });

/** The expo-dev-client plugin also registers a URL scheme, but the app handles no links. */
export const withoutUrlSchemes: ConfigPlugin = (config) => {
  const configWithoutIosSchemes = withInfoPlist(config, (mod) => {
    delete mod.modResults.CFBundleURLTypes;
    return mod;
  });
  return withAndroidManifest(configWithoutIosSchemes, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    activity['intent-filter'] = activity['intent-filter']?.filter(({ data }) => !data);
    return mod;
  });
};
