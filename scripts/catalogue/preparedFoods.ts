import { capitalise } from '@mesura/core/text';
import { buildFood, type FoodDataRow } from './foodDataCentral';

const INFANT_CATEGORY = /^(baby|formula)/i;
const RECIPE_COMPONENT = /as ingredient|for use (on|with)/;
/** The survey's "not further specified" and "not specified as to". */
const UNSPECIFIED_PHRASE = /,? (NFS|NS as to [^,]*)/g;
const INVERTED_NAME =
  /^(Soup|Stew|Pie|Cake|Cookie|Bread|Muffin|Bagel|Crackers|Cheese|Pudding), (?!with|made|from|sopa|cream of)([^,]+)$/;

/** "Soup, lentil, NFS" gives "Lentil soup". */
export function cleanSurveyName(description: string) {
  const name = description
    .replace(UNSPECIFIED_PHRASE, '')
    .replace('Cake or cupcake', 'Cake')
    .replace(/^Fish, (?=[^,]+, |\w+$)(?!raw|cooked|canned|smoked|pickled|fried|stick)/, '')
    .replace(INVERTED_NAME, (_, head: string, variety) => `${variety} ${head.toLowerCase()}`);
  return capitalise(name);
}

export const buildPreparedFoods = (surveyRows: FoodDataRow[]) =>
  surveyRows
    .filter((row) => !INFANT_CATEGORY.test(row.category) && !RECIPE_COMPONENT.test(row.description))
    .map((row) => buildFood(row, 'prepared', cleanSurveyName(row.description)));
