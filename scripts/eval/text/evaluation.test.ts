import { loadCatalogue } from '@mesura/backend/foodLibrary';
import { RICE } from '@mesura/core/recognition/testing/fixtures';
import { buildReview, PLATE_ITEMS } from '@mesura/core/review/testing/fixtures';
import { evaluateText } from './evaluateText';
import { isWorseThanReply } from './report';

beforeAll(loadCatalogue);

const evaluateReply = (reply, review = undefined) =>
  evaluateText({ language: 'en', text: 'words', expectedKcal: 100, review }, async () =>
    JSON.stringify(reply),
  );

test('totals a description before and after the pipeline', async () => {
  const result = await evaluateReply({ items: [{ ...RICE, share: 0.5 }] });
  expect(result).toMatchObject({ replyKcal: 140, appKcal: 130 });
});

test('totals a fix before and after the pipeline', async () => {
  const result = await evaluateReply({ remove: [1], add: [RICE] }, buildReview(PLATE_ITEMS));
  expect(result).toMatchObject({ replyKcal: 295 + 280, appKcal: 295 + 260 });
});

test('scores a reply that the backend rejects as 0 kcal', async () => {
  const result = await evaluateReply({ items: [{ ...RICE, grams: 9000 }] });
  expect(result).toMatchObject({ replyKcal: 280, appKcal: 0 });
});

test.each([
  [105, 115, false],
  [105, 84, true],
  [150, 100, false],
])(
  'for a label of 100, a reply of %d and an app total of %d, worse is %s',
  (replyKcal, appKcal, expected) => {
    expect(isWorseThanReply({ expectedKcal: 100, replyKcal, appKcal })).toBe(expected);
  },
);
