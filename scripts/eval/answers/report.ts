import { formatTable } from '../table';
import type { CaseResult } from './evaluateAnswers';

/** Returns one table row per check, followed by every failure. */
export function formatAnswersReport(results: CaseResult[]) {
  const outcomes = results.flatMap(({ checks, ...result }) =>
    Object.entries(checks).map(([check, hasPassed]) => ({ ...result, check, hasPassed })),
  );
  const rows = [...new Set(outcomes.map(({ check }) => check))].map((check) => {
    const matching = outcomes.filter((outcome) => outcome.check === check);
    return [check, `${matching.filter(({ hasPassed }) => hasPassed).length}/${matching.length}`];
  });
  const failureLines = outcomes
    .filter(({ hasPassed }) => !hasPassed)
    .map(
      ({ check, label, response }) => `Failed "${check}": ${label}: ${JSON.stringify(response)}`,
    );
  return [formatTable(['Check', 'Passed'], rows), '', ...failureLines].join('\n').trim();
}
