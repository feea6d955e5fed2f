import { parseArgs } from 'node:util';
import { loadCatalogue } from '@mesura/backend/foodLibrary';
import { runCommand } from '../../cli';
import { openRecordingFromArguments, RECORDING_OPTIONS } from '../recordingArguments';
import { evaluateIdeas, evaluateQuestion } from './evaluateAnswers';
import { ideaCases } from './ideaCases';
import { questionCases } from './questionCases';
import { formatAnswersReport } from './report';

runCommand(async () => {
  await loadCatalogue();
  const recording = openRecordingFromArguments(parseArgs({ options: RECORDING_OPTIONS }).values);
  const results = await recording.runCases(
    [...questionCases, ...ideaCases],
    (evaluationCase, ask) =>
      'text' in evaluationCase
        ? evaluateQuestion(evaluationCase, ask)
        : evaluateIdeas(evaluationCase, ask),
  );
  console.log(formatAnswersReport(results));
});
