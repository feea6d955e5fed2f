import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ModelError } from '@mesura/backend/ai/model';
import { loadCatalogue } from '@mesura/backend/foodLibrary';
import { createImage } from '@mesura/backend/scan/testing/images';
import { RICE } from '@mesura/core/recognition/testing/fixtures';
import { openRecording } from '../recording';
import { evaluateCatalogue } from './evaluateCatalogue';
import { evaluatePhotos } from './evaluatePhotos';
import { readLabels } from './labels';
import { computeBias, computeError, computeRangeCoverage, sumTotals } from './metrics';
import { computeHeldOutCoverage, fitRatioRange } from './rangeFit';
import { ERROR_COLUMNS, formatPredictions } from './report';

beforeAll(loadCatalogue);

const createTotals = (grams, kcal) => ({ grams, kcal, proteinG: 1, carbsG: 1, fatG: 1 });
const createMeal = (file, ingredients) => ({ file, ingredients, ...sumTotals(ingredients) });

const RICE_INGREDIENT = { name: 'white rice', ...createTotals(100, 125) };
const SINGLE_MEAL = createMeal('single.jpg', [RICE_INGREDIENT]);
const MIXED_MEAL = createMeal('mixed.jpg', [
  RICE_INGREDIENT,
  { name: 'house special', ...createTotals(200, 150) },
]);
const MEALS = [SINGLE_MEAL, MIXED_MEAL];

let directory: string;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'mesura-eval-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

describe('readLabels', () => {
  const line = JSON.stringify(SINGLE_MEAL);
  function readContent(content: string) {
    const labelsPath = path.join(directory, 'labels.jsonl');
    writeFileSync(labelsPath, content);
    return readLabels(labelsPath);
  }

  test.each([
    ['a byte order mark', `\ufeff${line}`],
    ['CRLF and blank lines', `\r\n${line}\r\n \r\n`],
    ['numbers as strings', line.replace(/:(\d+)/g, ':"$1"')],
  ])('accepts %s', (_, content) => {
    expect(readContent(content)).toEqual([SINGLE_MEAL]);
  });

  test.each([
    ['invalid JSON', `${line}\n{`, /labels.jsonl:2: expected one JSON object/],
    ['a missing field', line.replaceAll('"kcal"', '"energy"'), /labels.jsonl:1:.*kcal/s],
    ['an empty file', '', /expected at least one meal/],
  ])('reports %s', (_, content, expectedMessage) => {
    expect(() => readContent(content)).toThrow(expectedMessage);
  });
});

describe('metrics', () => {
  const predictions = [
    { meal: { kcal: 100 }, estimate: { kcal: 150 }, kcalRange: { min: 120, max: 180 } },
    { meal: { kcal: 300 }, estimate: { kcal: 270 }, kcalRange: { min: 200, max: 350 } },
  ];

  test('computes mean absolute error relative to the mean true value', () => {
    expect(computeError(predictions, 'kcal')).toBe(0.2);
  });

  test('computes bias with its sign', () => {
    expect(computeBias(predictions)).toBe(0.05);
  });

  test('computes range coverage', () => {
    expect(computeRangeCoverage(predictions)).toBe(0.5);
  });
});

describe('range fit', () => {
  // True ÷ estimated calories is 1, 2, …, 20.
  const predictions = Array.from({ length: 20 }, (_, index) => ({
    meal: { kcal: index + 1 },
    estimate: { kcal: 1 },
  }));

  test('spans the 10th to the 90th percentile', () => {
    expect(fitRatioRange(predictions)).toEqual({ min: 2, max: 18 });
  });

  test('scores each fold with a range that was fitted without it', () => {
    expect(computeHeldOutCoverage(predictions)).toBe(0.6);
  });
});

describe('catalogue mode', () => {
  test('computes the matched share of true calories', () => {
    expect(evaluateCatalogue(MEALS).matchedKcalRatio).toBe(250 / 400);
  });

  test('counts an unmatched ingredient as 0 kcal', () => {
    expect(evaluateCatalogue([MIXED_MEAL]).predictions[0].estimate.kcal).toBe(130);
  });

  test('reports single foods apart from mixed plates', () => {
    const report = formatPredictions(evaluateCatalogue(MEALS).predictions, ERROR_COLUMNS);
    expect(report).toMatch(/Single foods \(1\).*\nUnmatched counted as 0 kcal +4\.0%/);
  });
});

describe('photo mode', () => {
  const complete = jest.fn();

  beforeEach(async () => {
    complete
      .mockReset()
      .mockImplementation(async ({ system }) =>
        JSON.stringify(system ? { items: [RICE] } : createTotals(250, 400)),
      );
    await createImage(8, 8, 'white').toFile(path.join(directory, SINGLE_MEAL.file));
    await createImage(8, 8, 'green').toFile(path.join(directory, MIXED_MEAL.file));
  });

  function runEvaluation() {
    const recording = openRecording(path.join(directory, 'cache'), { askLiveModel: complete });
    return evaluatePhotos(MEALS, directory, recording);
  }

  test.each([
    ['Pipeline', [260, 260]],
    ['Pipeline, weighed', [130, 390]],
    ['Scan prompt, unprocessed', [280, 280]],
    ['Baseline: one-line prompt', [400, 400]],
    ['Baseline: always the mean', [200, 200]],
  ])('%s estimates %j kcal', async (method, expected) => {
    const predictions = (await runEvaluation()).filter((each) => each.method === method);
    expect(predictions.map(({ estimate }) => estimate.kcal)).toEqual(expected);
  });

  test('scores a failed reply as the mean', async () => {
    complete.mockRejectedValueOnce(new ModelError('timeout'));
    expect((await runEvaluation())[0]).toMatchObject({ hasFailed: true, estimate: { kcal: 200 } });
  });

  test('stops when the model server is unavailable', async () => {
    complete.mockRejectedValue(new ModelError('unavailable'));
    await expect(runEvaluation()).rejects.toThrow('The model is unavailable');
  });
});
