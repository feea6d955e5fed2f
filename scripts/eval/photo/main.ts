import { statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { loadCatalogue } from '@mesura/backend/foodLibrary';
import { resolveArgumentPath, runCommand } from '../../cli';
import {
  openRecordingFromArguments,
  RECORDING_OPTIONS,
  RECORDING_USAGE,
} from '../recordingArguments';
import { evaluateCatalogue, formatCatalogueReport } from './evaluateCatalogue';
import { evaluatePhotos } from './evaluatePhotos';
import { readLabels } from './labels';
import { formatPredictions, PHOTO_COLUMNS, REVIEW_COLUMNS } from './report';

const USAGE = `Usage: npm run eval:photo -- <directory or label file> [--catalogue] [--limit <count>] ${RECORDING_USAGE}`;

function parseOptions() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      catalogue: { type: 'boolean', default: false },
      limit: { type: 'string' },
      ...RECORDING_OPTIONS,
    },
  });
  const [dataset, ...extraArguments] = positionals;
  if (!dataset || extraArguments.length > 0) throw new Error(USAGE);
  if (values.limit !== undefined && !/^[1-9]\d*$/.test(values.limit)) {
    throw new Error(`Expected --limit to be a positive integer, received "${values.limit}"`);
  }
  const datasetPath = resolveArgumentPath(dataset);
  const isDirectory = statSync(datasetPath).isDirectory();
  return {
    labelsPath: isDirectory ? path.join(datasetPath, 'labels.jsonl') : datasetPath,
    isCatalogueMode: values.catalogue,
    mealLimit: Number(values.limit ?? Infinity),
    recordingArguments: values,
  };
}

runCommand(async () => {
  await loadCatalogue();
  const { labelsPath, isCatalogueMode, mealLimit, recordingArguments } = parseOptions();
  const meals = readLabels(labelsPath).slice(0, mealLimit);
  if (isCatalogueMode) return console.log(formatCatalogueReport(evaluateCatalogue(meals)));

  const recording = openRecordingFromArguments(recordingArguments);
  const predictions = await evaluatePhotos(meals, path.dirname(labelsPath), recording);
  console.log(formatPredictions(predictions, PHOTO_COLUMNS));
  const reviewPredictions = predictions.filter(({ method }) => method.startsWith('Pipeline'));
  console.log(`\n${formatPredictions(reviewPredictions, REVIEW_COLUMNS)}`);
});
