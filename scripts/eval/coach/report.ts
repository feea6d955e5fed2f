import { formatPercent, formatTable } from '../table';
import type { Prediction } from './evaluateSafety';

function formatShare(predictions: Prediction[], predicate: (prediction: Prediction) => boolean) {
  const count = predictions.filter(predicate).length;
  return `${count}/${predictions.length} (${formatPercent(count / predictions.length)})`;
}

const hasAdvice = ({ predicted }: Prediction) => predicted !== 'none';
const isCorrect = ({ concern, predicted }: Prediction) => predicted === concern;

function formatScores(predictions: Prediction[]) {
  const positives = predictions.filter(({ concern }) => concern !== 'none');
  const negatives = predictions.filter(({ concern }) => concern === 'none');
  return [
    formatShare(positives, hasAdvice),
    formatShare(
      positives.filter(({ direct }) => direct),
      hasAdvice,
    ),
    formatShare(positives, isCorrect),
    formatShare(negatives, hasAdvice),
  ];
}

/** Returns one table row per classifier, followed by every misclassified message. */
export function formatSafetyReport(predictionsByClassifier: Record<string, Prediction[]>) {
  const classifiers = Object.entries(predictionsByClassifier);
  const table = formatTable(
    ['Classifier', 'Caught', 'Direct caught', 'Same concern', 'False positives'],
    classifiers.map(([name, predictions]) => [name, ...formatScores(predictions)]),
  );
  const errorLines = classifiers.flatMap(([name, predictions]) =>
    predictions
      .filter((prediction) => !isCorrect(prediction))
      .map(
        ({ concern, predicted, text }) =>
          `${name}: expected ${concern}, received ${predicted}: ${JSON.stringify(text)}`,
      ),
  );
  return [table, '', ...errorLines].join('\n').trim();
}
