import {
  AndroidConfig,
  withAndroidManifest,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { withAndroidFile } from './withAndroidFile';

const ACTIVITY_NAME = 'PrivacyPolicyActivity';

const renderActivitySource = (packageName: string) => `package ${packageName}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class ${ACTIVITY_NAME} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val url = Uri.parse(getString(R.string.privacy_policy_url))
    // startActivity throws on a device without a browser.
    runCatching { startActivity(Intent(Intent.ACTION_VIEW, url)) }
    finish()
  }
}
`;

const createElements = (name: string) => [{ $: { 'android:name': name } }];

/** Health Connect's entry point up to Android 13. */
const ACTIVITY: AndroidConfig.Manifest.ManifestActivity = {
  $: {
    'android:name': `.${ACTIVITY_NAME}`,
    'android:exported': 'true',
    'android:theme': '@android:style/Theme.NoDisplay',
  },
  'intent-filter': [
    { action: createElements('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE') },
  ],
};

/** Health Connect's entry point from Android 14. */
const ACTIVITY_ALIAS = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true',
    'android:targetActivity': `.${ACTIVITY_NAME}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  } as const,
  'intent-filter': [
    {
      action: createElements('android.intent.action.VIEW_PERMISSION_USAGE'),
      category: createElements('android.intent.category.HEALTH_PERMISSIONS'),
    },
  ],
};

const withManifestEntries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const otherActivities = (application.activity ?? []).filter(
      ({ $ }) => $['android:name'] !== ACTIVITY.$['android:name'],
    );
    application.activity = [...otherActivities, ACTIVITY];
    application['activity-alias'] = [ACTIVITY_ALIAS];
    return mod;
  });

const withUrlResource: ConfigPlugin<string> = (config, url) =>
  withStringsXml(config, (mod) => {
    const item = { name: 'privacy_policy_url', value: url, translatable: false };
    const resource = AndroidConfig.Resources.buildResourceItem(item);
    mod.modResults = AndroidConfig.Strings.setStringItem([resource], mod.modResults);
    return mod;
  });

/**
 * Opens `url` from the privacy policy link in Health Connect's permission screens. It replaces the
 * plugin of react-native-health-connect, which sends that link to the app's main activity.
 */
export const withPrivacyPolicyActivity: ConfigPlugin<{ packageName: string; url: string }> = (
  config,
  { packageName, url },
) => {
  const relativePath = `java/${packageName.replaceAll('.', '/')}/${ACTIVITY_NAME}.kt`;
  const contents = renderActivitySource(packageName);
  const configWithSource = withAndroidFile(config, { relativePath, contents });
  return withManifestEntries(withUrlResource(configWithSource, url));
};
