import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createChatModel } from '@mesura/backend/adapters/chatCompletions';
import { readModelSettings } from '@mesura/backend/settings';
import { evaluateCatalogue, formatCatalogueReport } from './evaluateCatalogue';
import { evaluatePhotos } from './evaluatePhotos';
import { readLabels, type LabelledMeal } from './labels';
import { createCachedModel } from './replyCache';
import { formatPredictions, PHOTO_COLUMNS } from './report';

const USAGE =
  'Usage: npm run eval:photo -- <directory or label file> [--catalogue] [--limit <count>] [--cache <directory>]';
const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const ENV_PATH = path.join(PROJECT_DIRECTORY, '.env');

/** npm runs scripts in the project directory, and passes the caller's in `INIT_CWD`. */
const resolveArgumentPath = (argument: string) =>
  path.resolve(process.env.INIT_CWD ?? '.', argument);

function parseOptions() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      catalogue: { type: 'boolean', default: false },
      limit: { type: 'string' },
      cache: { type: 'string', default: path.join(PROJECT_DIRECTORY, 'build/eval-photo') },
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
    cacheDirectory: resolveArgumentPath(values.cache),
  };
}

async function runPhotoMode(meals: LabelledMeal[], labelsPath: string, cacheDirectory: string) {
  if (existsSync(ENV_PATH)) process.loadEnvFile(ENV_PATH);
  const settings = readModelSettings(process.env);
  console.error(`Replies are cached in ${cacheDirectory}. Repeat the command to resume.`);
  const predictions = await evaluatePhotos(meals, {
    photoDirectory: path.dirname(labelsPath),
    fetchReply: createCachedModel(createChatModel(settings), settings, cacheDirectory),
    onProgress: (completedCount) => console.error(`${completedCount}/${meals.length} photos`),
  });
  return `Model: ${settings.name}\n\n${formatPredictions(predictions, PHOTO_COLUMNS)}`;
}

async function main() {
  const { labelsPath, isCatalogueMode, mealLimit, cacheDirectory } = parseOptions();
  const meals = readLabels(labelsPath).slice(0, mealLimit);
  const report = isCatalogueMode
    ? formatCatalogueReport(evaluateCatalogue(meals))
    : await runPhotoMode(meals, labelsPath, cacheDirectory);
  console.log(report);
}

main().catch((error: Error) => {
  console.error(error.message);
  if (error.cause instanceof Error) console.error(error.cause.message);
  process.exitCode = 1;
});
