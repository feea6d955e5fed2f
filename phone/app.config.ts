// Lets this file import TypeScript.
import 'tsx/cjs';
import { requireApiUrl } from './config/apiUrl';
import { appConfig } from './config/appConfig';
import { withoutLocalNetwork } from './config/plugins';

requireApiUrl(process.env.EXPO_PUBLIC_API_URL);

export default () => withoutLocalNetwork(appConfig());
