import type { Language } from '../language';
import { buildCandidateQuery, NAME_COLUMNS } from './candidateQuery';
import { foodSources, type CatalogueFood, type FoodSource, type LibraryFood } from './food';
import { decodeFood, FOOD_COLUMNS, type FoodRow } from './foodRow';
import type { QueryWord } from './matcher';

type SqlParams = (string | number)[];

/** Runs a statement that selects one value on the library's SQLite file, and returns the value. */
export type ValueReader = (sql: string, params: SqlParams) => Promise<unknown>;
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

/** A row of `NAME_COLUMNS`. */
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
export function createFoodLibrary(readValue: ValueReader) {
  const cachedFoods = new Map<string, LibraryFood>();
  let spellingTerms: string[] | undefined;

  /** Reads all rows as one JSON value, which takes fewer native calls than a cursor over them. */
  async function readRows<Row>(columns: string, select: string, params: SqlParams) {
    const sql = `SELECT json_group_array(json_array(${columns})) FROM (${select})`;
    return JSON.parse(String(await readValue(sql, params))) as Row[];
  }

  async function selectFoods(condition: string, params: SqlParams) {
    const select = `SELECT * FROM foods WHERE ${condition}`;
    return (await readRows<FoodRow>(FOOD_COLUMNS, select, params)).map(decodeFood);
  }

  /** Returns the known foods among `ids`, in the same order. */
  async function findFoods(ids: string[]): Promise<LibraryFood[]> {
    const missingIds = ids.filter((id) => !cachedFoods.has(id));
    if (missingIds.length > 0) {
      // One parameter for any number of ids, so that the prepared statement is reused.
      const idsJson = JSON.stringify(missingIds);
      const foods = await selectFoods('id IN (SELECT value FROM json_each(?))', [idsJson]);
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
      return (await readRows<NameRow>(NAME_COLUMNS, sql, params)).map(decodeName);
    },

    /** Lists the terms that a typo may be corrected to, the likeliest first. */
    async listSpellingTerms(): Promise<string[]> {
      spellingTerms ??= String(await readValue('SELECT terms FROM spelling', [])).split(' ');
      return spellingTerms;
    },
  };
}
