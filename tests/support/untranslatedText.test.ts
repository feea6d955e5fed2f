import { findUntranslatedTexts } from './untranslatedText';

test.each([
  ['an English string', 'Quiet hours'],
  ['an English string with values', '4 of 5 messages left'],
  ['an English segment of a composed label', 'jue 7 ene, over target'],
  ['a raw key', 'empty.title'],
  ['a raw key with its namespace', 'today:settings'],
  ['an unfilled placeholder', 'Quedan {{left}} de 5'],
  ['a value that is not a number', 'NaN kcal'],
])('reports %s in Spanish', (_, text) => {
  expect(findUntranslatedTexts([text], 'es')).toEqual([text]);
});

test.each(['Horas de silencio', 'Quedan 4 de 5', 'Mesura Pro', '16:8', 'alex@example.com'])(
  'accepts "%s" in Spanish',
  (text) => {
    expect(findUntranslatedTexts([text], 'es')).toEqual([]);
  },
);

test('accepts an English string in English', () => {
  expect(findUntranslatedTexts(['Quiet hours'], 'en')).toEqual([]);
});
