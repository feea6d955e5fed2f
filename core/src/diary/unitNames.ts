import { measureName } from '../catalogue/measures';
import type { Language } from '../language';
import type { AmountUnit } from './amountUnits';

type Noun = readonly [singular: string, plural: string];

const SYMBOLS = { g: 'g', oz: 'oz', ml: 'ml', flOz: 'fl oz' };
const PORTION_NOUNS: Record<Language, Noun> = {
  en: ['portion', 'portions'],
  es: ['porción', 'porciones'],
};

const buildNouns = (singulars: string, suffix: string) =>
  singulars.split(/\s+/).map((singular): Noun => [singular, singular + suffix]);

/** Foods that are counted by their own name: "3 tacos" instead of "3 pieces". */
const PIECE_NOUNS: Record<Language, Noun[]> = {
  en: [
    ...buildNouns(
      `arepa bagel biscuit brownie burger burrito cheeseburger churro cookie cracker croissant donut
      doughnut drumstick dumpling egg empanada enchilada flauta gordita hamburger meatball muffin
      nugget pancake pupusa quesadilla sausage sope taco tamale taquito thigh torta tortilla tostada
      waffle wing wrap`,
      's',
    ),
    ...buildNouns('sandwich', 'es'),
  ],
  es: [
    ...buildNouns(
      `albóndiga alita arepa bocadillo bolillo burrito churro concha croqueta dona empanada enchilada
      flauta galleta gordita hamburguesa huevo magdalena pupusa quesadilla salchicha sope taco torta
      tortilla tostada`,
      's',
    ),
    ...buildNouns('sándwich tamal', 'es'),
  ],
};

/** The head noun is last in English and first in Spanish, before any qualifier. */
function findPieceNoun(foodName: string, language: Language): Noun | undefined {
  const [mainFood = ''] = foodName.toLowerCase().split(/,| \(| (?:with|in|on|al|de) /);
  const headWord = mainFood.split(' ').at(language === 'en' ? -1 : 0) ?? '';
  return PIECE_NOUNS[language].find((noun) => noun.includes(headWord));
}

/** Returns the word that follows `count`, such as "fl oz", "cups" or "tacos". */
export function getUnitName(
  { measure }: AmountUnit,
  foodName: string,
  language: Language,
  count = 1,
): string {
  const nounIndex = count > 1 ? 1 : 0;
  switch (measure) {
    case 'g':
    case 'oz':
    case 'ml':
    case 'flOz':
      return SYMBOLS[measure];
    case 'portion':
      return PORTION_NOUNS[language][nounIndex];
    case 'piece':
      return (
        findPieceNoun(foodName, language)?.[nounIndex] ?? measureName(measure, language, count)
      );
    default:
      return measureName(measure, language, count);
  }
}
