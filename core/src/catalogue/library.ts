import type { Language } from '../language';
import { buildCandidateQuery } from './candidateQuery';
import { foodSources, type CatalogueFood, type FoodSource, type LibraryFood } from './food';
import { decodeFood, FOOD_COLUMNS, type FoodRow } from './foodRow';
import type { QueryWord } from './matcher';

/** Runs one statement on the library's SQLite file and returns its rows as arrays. */
export type RowReader = (sql: string, params: (string | number)[]) => Promise<unknown[][]>;
export type FoodLibrary = ReturnType<typeof createFoodLibrary>;

export interface IndexedName {
  foodId: string;
  source: FoodSource;
  /** Null for a brand's or a product's name, which is the same in every language. */
  language: Language | null;
  /** The index in `listNames`. */
  position: number;
  /** True for the default name and for a regional one. */
  isDisplayed: boolean;
  terms: string[];
}

type NameRow = [string, number, Language | null, number, number, string];

function decodeName([foodId, source, language, position, isDisplayed, terms]: NameRow) {
  return {
    foodId,
    source: foodSources[source] as FoodSource,
    language,
    position,
    isDisplayed: isDisplayed === 1,
    terms: terms.trim().split(' '),
  };
}

/** The reads of the food library. Its schema is in `scripts/catalogue/writeLibrary.ts`. */
export function createFoodLibrary(readRows: RowReader) {
  const cachedFoods = new Map<string, LibraryFood>();
  let spellingTerms: string[] | undefined;

  async function selectFoods(condition: string, params: (string | number)[]) {
    const rows = await readRows(`SELECT ${FOOD_COLUMNS} FROM foods WHERE ${condition}`, params);
    return (rows as FoodRow[]).map(decodeFood);
  }

  /** Returns the known foods among `ids`, in the same order. */
  async function findFoods(ids: string[]): Promise<LibraryFood[]> {
    const missingIds = ids.filter((id) => !cachedFoods.has(id));
    if (missingIds.length > 0) {
      const foods = await selectFoods(`id IN (${missingIds.map(() => '?').join()})`, missingIds);
      for (const food of foods) cachedFoods.set(food.id, food);
    }
    return ids.flatMap((id) => cachedFoods.get(id) ?? []);
  }

  return {
    findFoods,
    findFood: async (id: string): Promise<LibraryFood | undefined> => (await findFoods([id]))[0],
    /** Returns a food that an earlier lookup or search has read. */
    getCachedFood: (id: string) => cachedFoods.get(id),

    async listFoods(source: Exclude<FoodSource, 'product'>) {
      const foods = await selectFoods('source = ? ORDER BY rowid', [foodSources.indexOf(source)]);
      return foods as CatalogueFood[];
    },
    listAllFoods: () => selectFoods('TRUE ORDER BY rowid', []),

    async findNames(words: QueryWord[]): Promise<IndexedName[]> {
      if (words.length === 0) return [];
      const { sql, params } = buildCandidateQuery(words);
      return ((await readRows(sql, params)) as NameRow[]).map(decodeName);
    },

    /** Lists the terms that a typo may be corrected to, the likeliest first. */
    async listSpellingTerms(): Promise<string[]> {
      if (spellingTerms) return spellingTerms;
      const [row] = await readRows('SELECT terms FROM spelling', []);
      spellingTerms = String(row?.[0]).split(' ');
      return spellingTerms;
    },
  };
}
