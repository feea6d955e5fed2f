import { LABEL_SCHEMA_NAME } from '@mesura/backend/label/prompt';
import { identifyLabel } from '../labels/images';
import type { Script } from './script';

/** Returns the values of a sample label. Any other photo is reported as showing no label. */
const answerLabelRequest: Script = async ({ schemaName, photos: [photo] = [] }) => {
  if (schemaName !== LABEL_SCHEMA_NAME || !photo) return undefined;
  const label = await identifyLabel(photo);
  return JSON.stringify(label?.values ?? { basis: 'none' });
};

export const labelScripts: Script[] = [answerLabelRequest];
