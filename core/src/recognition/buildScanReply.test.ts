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

  test('replaces all-zero values of a known food with catalogue values', () => {
    expect(processItems([createItem('Rice', 100, [0, 0, 0, 0])])[0].kcal).toBe(130);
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
      confidence: fc.constant(0.9),
    });
    const reply = fc.record({
      items: fc.array(item, { minLength: 1, maxLength: 3 }),
      cookingOilG: value,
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

  test('preserves the total of duplicates with different values', () => {
    const secondHelping = createItem(UNLISTED_DISH.name, 100, [200, 10, 20, 9]);
    expect(processItems([UNLISTED_DISH, secondHelping])).toMatchObject([
      { grams: 300, kcal: 500, proteinG: 30, carbsG: 50, fatG: 20 },
    ]);
  });
});

describe('cooking oil', () => {
  test('adds cookingOilG as one item in the user’s language', () => {
    const { items } = processReply({ items: [CHICKEN], cookingOilG: 10 }, { language: 'es' });
    expect(items[1]).toMatchObject({ name: 'Aceite de cocina', kcal: 88, cookingOil: true });
  });

  test('does not add cookingOilG to a listed oil', () => {
    const oil = createItem('Olive oil', 10, [90, 0, 0, 10]);
    const { items } = processReply({ items: [CHICKEN, oil], cookingOilG: 10 });
    expect(items.slice(1)).toMatchObject([{ name: 'Olive oil', grams: 10, cookingOil: true }]);
  });

  test('limits the oil to a quarter of the food’s weight', () => {
    expect(processReply({ items: [CHICKEN], cookingOilG: 900 }).items[1].grams).toBe(25);
  });

  test('adds no oil to a reply without food', () => {
    expect(processReply({ items: [], cookingOilG: 10 }).items).toEqual([]);
  });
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
  test('returns the share when there is a note', () => {
    expect(processReply({ items: [RICE], share: 0.5 }, { note: 'I ate half' }).share).toBe(0.5);
  });

  test('ignores a share without user text', () => {
    expect(processReply({ items: [RICE], share: 0.1 }).share).toBeUndefined();
  });

  test('ignores "stated" without user text', () => {
    expect(processItems([{ ...RICE, stated: true }])[0].stated).toBeUndefined();
  });
});

test('keeps the drink kind of milk that takes catalogue values', () => {
  const milk = { ...createItem('Whole milk', 250, [153, 8, 12, 8]), kind: 'drink' };
  expect(processItems([milk])).toMatchObject([{ values: 'catalogue', kind: 'drink' }]);
});
