// Lets this file import TypeScript.
import 'tsx/cjs';
import { APP_ID } from '@mesura/core/subscription/plans';
import { requireApiUrl } from './config/apiUrl';
import { createAppConfig } from './config/appConfig';
import { withoutLocalNetwork, withoutUrlSchemes } from './config/capabilityPlugins';
import { withPrivacyPolicyActivity } from './config/withPrivacyPolicyActivity';

const apiUrl = requireApiUrl(process.env.EXPO_PUBLIC_API_URL);

export default () =>
  withPrivacyPolicyActivity(withoutUrlSchemes(withoutLocalNetwork(createAppConfig())), {
    packageName: APP_ID,
    url: `${apiUrl}/legal/privacy`,
  });
