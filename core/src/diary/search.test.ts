import { guessKind } from './guessKind';
import { getFoodKey } from './recents';
import { createFoodSearch } from './search';
import { buildEntry, buildHistory, buildOwnFood } from './testing/entries';
import { rice } from './testing/foods';

const history = buildHistory(
  [buildEntry(rice, '2027-01-06T13:00')],
  [buildOwnFood({ ...rice, name: 'Ángela’s rice pudding' }, 'pudding')],
);
const searchFoods = createFoodSearch(history, 'en');

test.each([
  ['all', ['recent', 'own', 'catalogue']],
  ['recent', ['recent']],
  ['own', ['own']],
])('scope "%s" returns the groups %j', (scope, expectedSources) => {
  expect(searchFoods('rice', scope).map(({ source }) => source)).toEqual(expectedSources);
});

test.each(['rice', '', 'cheese', 'beef', 'soup'])('query "%s" lists each food once', (query) => {
  const keys = searchFoods(query, 'all').flatMap(({ portions }) => portions.map(getFoodKey));
  expect(keys).toEqual([...new Set(keys)]);
});

test.each(['ANGELA', 'puding', ' pudd '])('query "%s" finds the own food', (query) => {
  expect(searchFoods(query, 'own')).toMatchObject([{ portions: [{ foodId: 'pudding' }] }]);
});

function findFirstName(query, recentName, language = 'en') {
  const entry = buildEntry({ ...rice, name: recentName }, '2027-01-06T13:00');
  return createFoodSearch(buildHistory([entry]), language)(query, 'all')[0].portions[0].name;
}

test.each([
  ['beer', 'Beer', 'Ground beef', 'en'],
  ['pear', 'Pear', 'Peas', 'en'],
  ['grilled cheese', 'Grilled cheese sandwich', 'Cream cheese', 'en'],
  ['2 boiled eggs', 'Boiled egg', 'Fried egg', 'en'],
  ['pita', 'Pan de pita', 'Piña', 'es'],
])('"%s" lists %s first, not the recent %s', (query, expectedName, recentName, language) => {
  expect(findFirstName(query, recentName, language)).toBe(expectedName);
});

test.each(['salmon', 'slamon', '100 g salmon', 'large salmon'])(
  '"%s" lists the recent food first',
  (query) => {
    expect(findFirstName(query, 'Salmon from Xuixo')).toBe('Salmon from Xuixo');
  },
);

test.each([
  ['banana', 'en', 'Banana'],
  ['platano', 'es', 'Plátano'],
  ['platano', 'en', 'Banana'],
])('with no history, "%s" in %s finds %s', (query, language, expectedName) => {
  const [group] = createFoodSearch(buildHistory([]), language)(query, 'all');
  expect(group.portions[0].name).toBe(expectedName);
});

test('with no history, an empty query lists common foods', () => {
  const [group] = createFoodSearch(buildHistory([]), 'en')('', 'all');
  expect(group).toMatchObject({ source: 'common', portions: { length: 6 } });
});

test.each([
  ['Salmon', 'fish'],
  ['Salmon from Xuixo', 'fish'],
  ['Xuixo', undefined],
  ['', undefined],
])('guessKind("%s") returns %s', (name, expectedKind) => {
  expect(guessKind(name, 'en')).toBe(expectedKind);
});
