import { parseArgs } from 'node:util';
import { loadCatalogue } from '@mesura/backend/foodLibrary';
import { runCommand } from '../../cli';
import { openRecordingFromArguments, RECORDING_OPTIONS } from '../recordingArguments';
import { descriptionCases } from './descriptionCases';
import { evaluateText } from './evaluateText';
import { fixCases } from './fixCases';
import { formatTextReport } from './report';

runCommand(async () => {
  await loadCatalogue();
  const recording = openRecordingFromArguments(parseArgs({ options: RECORDING_OPTIONS }).values);
  const results = await recording.runCases([...descriptionCases, ...fixCases], evaluateText);
  console.log(formatTextReport(results));
});
