import { sum } from '@mesura/core/numbers';
import { formatPercent, formatTable } from '../table';
import type { TextResult } from './evaluateText';

const MAX_ADDED_ERROR_RATIO = 0.1;
/** The review rounds each item to whole calories. */
const ROUNDING_KCAL = 1;

/** True if the app is further from the label than the reply, by over 10% of the label. */
export function isWorseThanReply({ expectedKcal, replyKcal, appKcal }: TextResult) {
  const addedError = Math.abs(appKcal - expectedKcal) - Math.abs(replyKcal - expectedKcal);
  return addedError > Math.max(ROUNDING_KCAL, MAX_ADDED_ERROR_RATIO * expectedKcal);
}

function formatGroupRow(title: string, results: TextResult[]) {
  const formatError = (field: 'replyKcal' | 'appKcal') =>
    formatPercent(
      sum(results.map((result) => Math.abs(result[field] - result.expectedKcal))) /
        sum(results.map(({ expectedKcal }) => expectedKcal)),
    );
  return [
    `${title} (${results.length})`,
    formatError('replyKcal'),
    formatError('appKcal'),
    String(results.filter(isWorseThanReply).length),
  ];
}

export function formatTextReport(results: TextResult[]) {
  const caseRows = results.map((result) => [
    result.text,
    ...[result.expectedKcal, result.replyKcal, result.appKcal].map((kcal) => kcal.toFixed(0)),
    isWorseThanReply(result) ? 'worse' : '',
  ]);
  const descriptions = results.filter(({ review }) => !review);
  const fixes = results.filter(({ review }) => review);
  return [
    formatTable(['Case', 'Label', 'Reply', 'App', ''], caseRows),
    formatTable(
      ['', 'Reply error', 'App error', 'Made worse by over 10%'],
      [formatGroupRow('Descriptions', descriptions), formatGroupRow('Fixes', fixes)],
    ),
  ].join('\n\n');
}
