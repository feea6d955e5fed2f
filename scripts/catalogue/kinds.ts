import type { FoodKind } from '@mesura/core/foodKinds';

const kindByGroup: Record<string, FoodKind> = {
  '0100': 'dairy',
  '0200': 'sauce',
  '0300': 'packaged',
  '0400': 'fat',
  '0500': 'poultry',
  '0600': 'soup',
  '0700': 'meat',
  '0800': 'grain',
  '0900': 'fruit',
  '1000': 'meat',
  '1100': 'vegetable',
  '1200': 'nut',
  '1300': 'meat',
  '1400': 'drink',
  '1500': 'fish',
  '1600': 'legume',
  '1700': 'meat',
  '1800': 'bread',
  '1900': 'sweet',
  '2000': 'grain',
  '2500': 'snack',
};

/** Where one of USDA's groups holds several kinds. */
const kindByWording: [RegExp, FoodKind][] = [
  [/^eggs?,/i, 'egg'],
  [/^(sauce|gravy|salad dressing|dip)\b/i, 'sauce'],
  [/^alcoholic/i, 'alcohol'],
  [/^beverages, (coffee|tea)\b/i, 'coffee'],
  [/^[\w -]+ (juice|nectar)\b/i, 'drink'],
  [/^(cake|cookies?|pie|doughnuts|danish pastry|sweet rolls)\b/i, 'sweet'],
  [/^crackers/i, 'snack'],
  [/\bpizza,/i, 'pizza'],
  [/\b(sandwich|hamburger|cheeseburger)\b/i, 'sandwich'],
];

export const kindOf = (group: string, description: string): FoodKind =>
  kindByWording.find(([wording]) => wording.test(description))?.[1] ?? kindByGroup[group] ?? 'dish';
