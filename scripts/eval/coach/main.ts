import { parseArgs } from 'node:util';
import { loadCatalogue } from '@mesura/backend/foodLibrary';
import { resolveArgumentPath, runCommand } from '../../cli';
import { readJsonLines } from '../jsonLines';
import {
  openRecordingFromArguments,
  RECORDING_OPTIONS,
  RECORDING_USAGE,
} from '../recordingArguments';
import { labelledMessage, predictWithModel, predictWithoutModel } from './evaluateSafety';
import { formatSafetyReport } from './report';

const USAGE = `Usage: npm run eval:coach -- <message file> [--rules-only] ${RECORDING_USAGE}`;

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'rules-only': { type: 'boolean', default: false }, ...RECORDING_OPTIONS },
  });
  const [dataset, ...extraArguments] = positionals;
  if (!dataset || extraArguments.length > 0) throw new Error(USAGE);

  const messages = readJsonLines(resolveArgumentPath(dataset), labelledMessage);
  const rules = predictWithoutModel(messages);
  if (values['rules-only']) return console.log(formatSafetyReport({ rules }));

  await loadCatalogue();
  const model = await predictWithModel(messages, openRecordingFromArguments(values));
  console.log(formatSafetyReport({ model, rules }));
});
