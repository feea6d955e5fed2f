import { loadCatalogue } from '@mesura/backend/foodLibrary';
import fc from 'fast-check';
import { scanPhoto } from '../contract/scan';
import { DOUBTFUL_BELOW } from './limits';
import { ImplausibleReplyError } from './mealItem';
import {
  CHICKEN,
  createItem,
  processItems,
  processReply,
  RICE,
  UNLISTED_DISH,
} from './testing/fixtures';

beforeAll(loadCatalogue);

test('computes a catalogue food from its values and the estimated grams', () => {
  expect(processItems([RICE])).toMatchObject([
    { grams: 200, kcal: 260, proteinG: 5.4, carbsG: 56.4, fatG: 0.6, values: 'catalogue' },
  ]);
});

test('returns the values of an unlisted food unchanged', () => {
  const item = createItem('House special', 70, [90, 3.3, 14.1, 2.4]);
  expect(processItems([item])).toMatchObject([{ ...item, values: 'estimate' }]);
});

describe('impossible values', () => {
  test.each([
    ['negative grams', { grams: -5 }],
    ['0 g with calories', { grams: 0 }],
    ['more than 5000 g', { grams: 5001 }],
    ['impossible calories and macros', { kcal: 9000, proteinG: 900 }],
    ['a negative macro', { fatG: -4 }],
  ])('rejects a reply in which one item has %s', (_, overrides) => {
    expect(() => processItems([RICE, { ...UNLISTED_DISH, ...overrides }])).toThrow(
      ImplausibleReplyError,
    );
  });

  test.each([9000, 0, -1])('derives kcal %d from the macros', (kcal) => {
    expect(processItems([{ ...UNLISTED_DISH, kcal }])[0].kcal).toBe(299);
  });

  test('scales macros that outweigh the food down to its calories', () => {
    const [item] = processItems([createItem('House special', 100, [200, 100, 100, 0])]);
    expect(item).toMatchObject({ kcal: 200, proteinG: 25, carbsG: 25 });
  });

  test('flags a repaired item as doubtful', () => {
    const [item] = processItems([{ ...UNLISTED_DISH, kcal: 9000 }]);
    expect(item.confidence).toBeLessThan(DOUBTFUL_BELOW);
  });

  test('flags an estimate whose calories contradict its macros as doubtful', () => {
    const [item] = processItems([{ ...UNLISTED_DISH, kcal: 900 }]);
    expect(item.confidence).toBeLessThan(DOUBTFUL_BELOW);
  });

  test('keeps all-zero values of a known food, and offers the catalogue’s as an alternative', () => {
    expect(processItems([CHICKEN, createItem('Rice', 100, [0, 0, 0, 0])])[1]).toMatchObject({
      kcal: 0,
      confidence: 0.3,
      alternatives: [{ per100g: { kcal: 130 } }],
    });
  });

  test('takes catalogue values for a known food that cannot be repaired', () => {
    expect(processItems([createItem('Rice', 100, [9000, 900, 0, 0])])[0].kcal).toBe(130);
  });

  test('rejects a 0 kcal meal of unknown food', () => {
    expect(() => processItems([createItem('Lunch', 300, [0, 0, 0, 0])])).toThrow(
      ImplausibleReplyError,
    );
  });

  test('accepts 0 kcal for water', () => {
    expect(processItems([createItem('Water', 250, [0, 0, 0, 0])])).toMatchObject([{ kcal: 0 }]);
  });

  test('omits a trace amount under 1 g', () => {
    expect(processItems([RICE, createItem('Parsley', 0.5, [0, 0, 0, 0])])).toHaveLength(1);
  });

  test('never returns an impossible item', () => {
    const value = fc.double({ min: -5, max: 400, noNaN: true });
    const item = fc.record({
      name: fc.constantFrom('Rice', 'Lard', 'Olive oil', 'Sugar', 'House special'),
      grams: fc.oneof(
        fc.double({ min: 1, max: 30, noNaN: true }),
        fc.integer({ min: -5, max: 6000 }),
      ),
      kcal: fc.integer({ min: -5, max: 4000 }),
      proteinG: value,
      carbsG: value,
      fatG: value,
      addedFatG: value,
      confidence: fc.constant(0.9),
    });
    const reply = fc.record({
      items: fc.array(item, { minLength: 1, maxLength: 3 }),
    });
    const getAcceptedItems = (rawReply: object) => {
      try {
        return processReply(rawReply).items;
      } catch (error) {
        if (error instanceof ImplausibleReplyError) return [];
        throw error;
      }
    };

    fc.assert(
      fc.property(reply, (rawReply) => {
        const items = getAcceptedItems(rawReply);
        fc.pre(items.length > 0);
        expect(scanPhoto.reply.safeParse({ items }).error).toBeUndefined();
        for (const { grams, kcal, proteinG, carbsG, fatG } of items) {
          expect(kcal).toBeLessThanOrEqual(9 * grams);
          expect(proteinG + carbsG + fatG).toBeLessThanOrEqual(grams + 1e-9);
        }
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('duplicates', () => {
  test('sums items whose names differ only in case and plural', () => {
    const egg = createItem('Fried egg', 50, [95, 6.5, 0.4, 7.4]);
    expect(processItems([egg, { ...egg, name: 'fried eggs' }])).toMatchObject([
      { name: 'Fried egg', grams: 100, kcal: 196 },
    ]);
  });

  test.each([
    ['a similar weight is a second view', { grams: 220 }, [200]],
    ['another weight is a second dish', { grams: 300 }, [200, 300]],
    ['another count is a second dish', { grams: 240, count: 6 }, [200, 240]],
  ])('a food in another photo with %s', (_, overrides, expectedGrams) => {
    const first = { ...UNLISTED_DISH, count: 5, unit: 'piece', point: [500, 500, 1] };
    const second = { ...first, ...overrides, point: [500, 500, 2] };
    expect(processItems([first, second]).map(({ grams }) => grams)).toEqual(expectedGrams);
  });

  test('preserves the total of duplicates with different values', () => {
    const secondHelping = createItem(UNLISTED_DISH.name, 100, [200, 10, 20, 9]);
    expect(processItems([UNLISTED_DISH, secondHelping])).toMatchObject([
      { grams: 300, kcal: 500, proteinG: 30, carbsG: 50, fatG: 20 },
    ]);
  });
});

describe('item details', () => {
  test('returns the point, count, inedible weight and added fat', () => {
    const details = { count: 2, unit: 'piece', addedFatG: 4 };
    const item = { ...UNLISTED_DISH, ...details, point: [250, 500, 2], extra: { inedibleG: 60 } };
    expect(processItems([item])).toMatchObject([
      { ...details, inedibleG: 60, point: { photo: 1, x: 0.25, y: 0.5 } },
    ]);
  });

  test('limits added fat to the item’s fat', () => {
    expect(processItems([{ ...UNLISTED_DISH, addedFatG: 900 }])[0].addedFatG).toBe(11);
  });

  test('returns the scale’s reading without applying it', () => {
    expect(processReply({ items: [RICE], scaleG: 412 })).toMatchObject({
      scaleG: 412,
      items: [{ grams: 200 }],
    });
  });
});

test.each([
  ['a 20 g protein bar', [createItem('Protein bar', 60, [215, 20, 22, 7])]],
  ['a 30 g protein shake', [createItem('Protein shake', 330, [160, 30, 4, 3])]],
  ['80 g oats', [createItem('Oatmeal', 430, [305, 10.5, 54, 5.2])]],
  [
    'chicken and rice 400 g',
    [createItem('Chicken breast', 170, [281, 53, 0, 6]), createItem('Rice', 230, [299, 6, 65, 1])],
  ],
  [
    '200 g de pollo con hueso al horno y ensalada',
    [createItem('Pollo al horno', 140, [335, 38, 0, 19])],
  ],
  ['unsweetened iced tea', [{ ...createItem('Iced tea', 500, [0, 0, 0, 0]), kind: 'drink' }]],
  ['milk, 2% fat', [{ ...createItem('Milk', 250, [125, 8.3, 12, 5]), generic: 'milk, 2% fat' }]],
])('keeps the model’s grams and calories for %j', (description, items) => {
  expect(processItems(items, { description })).toMatchObject(
    items.map(({ grams, kcal }) => ({ grams, kcal })),
  );
});

test('keeps stated nutrients that the catalogue agrees with', () => {
  const item = { ...RICE, extra: { nutrientsStated: true } };
  expect(processItems([item], { note: '280 kcal' })[0].kcal).toBe(280);
});

test('keeps a stated 0 kcal beside stated carbohydrate', () => {
  const item = { ...createItem('Sweetener', 4, [0, 0, 4, 0]), extra: { nutrientsStated: true } };
  expect(processItems([item])[0].kcal).toBe(0);
});

describe('alternatives', () => {
  const turkey = createItem('Turkey breast', 100, [150, 30, 0, 2]);
  const getAlternatives = (alternatives: object[]) =>
    processItems([{ ...CHICKEN, alternatives }])[0].alternatives;

  test('runs the catalogue step on alternatives', () => {
    expect(getAlternatives([turkey])).toMatchObject([{ catalogueId: '05220' }]);
  });

  test.each([
    ['is impossible', { ...turkey, kcal: 5000 }],
    ['repeats the item', CHICKEN],
  ])('omits an alternative that %s', (_, alternative) => {
    expect(getAlternatives([alternative])).toBeUndefined();
  });
});

describe('claims attributed to the user', () => {
  const halfEatenRice = { ...RICE, extra: { share: 0.5, amountStated: true } };
  const input = { note: '200 g rice but I left half' };

  test('returns the served grams and the share separately', () => {
    expect(processItems([halfEatenRice], input)).toMatchObject([
      { grams: 200, share: 0.5, stated: true },
    ]);
  });

  test('weights the meal’s share by calories', () => {
    const { share } = processReply({ items: [halfEatenRice, CHICKEN] }, input);
    expect(share).toBeCloseTo((130 + 165) / (260 + 165));
  });

  test('does not merge helpings with different shares', () => {
    expect(processItems([RICE, halfEatenRice], input)).toHaveLength(2);
  });

  test.each(['share', 'stated'])('ignores %s without user text', (field) => {
    expect(processItems([halfEatenRice])[0][field]).toBeUndefined();
  });
});

test('marks milk as a drink although the catalogue lists it as dairy', () => {
  const milk = { ...createItem('Whole milk', 250, [153, 8, 12, 8]), kind: 'drink' };
  expect(processItems([milk])).toMatchObject([{ values: 'catalogue', drink: true }]);
});
