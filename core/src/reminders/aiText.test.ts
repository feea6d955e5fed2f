import { hasOnlyStableFigures, isRepeat, maskFigures, reformatFigures } from './aiText';

const summary = {
  target: { kcal: 2226, proteinG: 153, carbsG: 264, fatG: 62 },
  eaten: { kcal: 1077, proteinG: 66, carbsG: 114, fatG: 71 },
  remaining: { kcal: 1149, proteinG: 87, carbsG: 150, fatG: -9 },
  fasting: { targetHours: 16, elapsedHours: 12.4, streakDays: 3 },
  weight: { unit: 'kg', trend: 83.2, changePerWeek: -0.4 },
};

describe('hasOnlyStableFigures', () => {
  test.each([
    ['today', 'You have 1,149 kcal and 87 g of protein left.'],
    ['today', 'Te quedan 1.149 kcal.'],
    ['today', 'Te quedan 1 149 kcal.'],
    ['today', 'Vas por 83,2 kg y bajas 0,4 kg por semana.'],
    ['today', 'You are 9 g over on fat.'],
    ['tomorrow', 'Aim for 2226 kcal on your 16:8 day.'],
    ['tomorrow', 'Start with a glass of water.'],
  ])('accepts for %s: %s', (day, text) => {
    expect(hasOnlyStableFigures(text, summary, day)).toBe(true);
  });

  test.each([
    ['today', 'You have 1,200 kcal left.'],
    ['today', 'You have fasted for 12.4 hours.'],
    ['tomorrow', 'You have 1,149 kcal left.'],
    ['tomorrow', 'Your streak is 3 days.'],
  ])('rejects for %s: %s', (day, text) => {
    expect(hasOnlyStableFigures(text, summary, day)).toBe(false);
  });
});

describe('isRepeat', () => {
  const earlierTexts = ['You have # kcal left today. Plan a light dinner.'];

  test.each([
    'You have 640 kcal left today. Plan a light dinner.',
    'Plan a light dinner: you still have 640 KCAL left today!',
  ])('detects: %s', (text) => {
    expect(isRepeat(text, earlierTexts)).toBe(true);
  });

  test('accepts different advice about the same figure', () => {
    expect(
      isRepeat('You have 640 kcal left today. Lentils would close your protein gap.', earlierTexts),
    ).toBe(false);
  });
});

test('maskFigures replaces every number', () => {
  expect(maskFigures('1,149 kcal left at 83.2 kg.')).toBe('# kcal left at # kg.');
});

test('reformatFigures reads both separators and keeps the punctuation', () => {
  const text = 'Con 16:8, tu tendencia es 84,6 kg y tu meta 2.226.';
  expect(reformatFigures(text, (value) => value.toLocaleString('es-MX'))).toBe(
    'Con 16:8, tu tendencia es 84.6 kg y tu meta 2,226.',
  );
});
