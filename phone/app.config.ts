// Lets this file import TypeScript.
import 'tsx/cjs';
import { requireApiUrl } from './config/apiUrl';
import { appConfig } from './config/appConfig';

requireApiUrl(process.env.EXPO_PUBLIC_API_URL);

export default () => appConfig();
