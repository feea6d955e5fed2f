import { createHash } from 'node:crypto';
import { rename, writeFile } from 'node:fs/promises';
import { foodSources, type LibraryFood } from '@mesura/core/catalogue/food';
import { encodeFood } from '@mesura/core/catalogue/foodRow';
import { computeSignature } from '@mesura/core/catalogue/signature';
import initSqlJs, { type Database, type SqlValue } from 'sql.js';
import { indexNames, listSpellingTerms } from './indexNames';

// expo-sqlite's browser build has no FTS, so `postings` is the inverted index.
const SCHEMA = `
  CREATE TABLE foods (
    id TEXT NOT NULL UNIQUE, source INTEGER NOT NULL, name_en TEXT NOT NULL, name_es TEXT,
    synonyms TEXT, regional_names TEXT, brand TEXT, description TEXT, kind TEXT NOT NULL,
    kcal REAL NOT NULL, protein REAL, carbs REAL, fat REAL,
    portions TEXT NOT NULL, is_liquid INTEGER NOT NULL);
  CREATE TABLE names (
    id INTEGER PRIMARY KEY, food_id TEXT NOT NULL, language TEXT, position INTEGER NOT NULL,
    is_displayed INTEGER NOT NULL, terms TEXT NOT NULL);
  CREATE TABLE postings (
    source INTEGER, term TEXT, name_id INTEGER, signature INTEGER NOT NULL,
    PRIMARY KEY (source, term, name_id)) WITHOUT ROWID;
  CREATE TABLE vocabulary (term TEXT PRIMARY KEY, name_count INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TABLE spelling (terms TEXT NOT NULL);`;

function insertRows(database: Database, table: string, rows: SqlValue[][]) {
  if (!rows[0]) return;
  const statement = database.prepare(`INSERT INTO ${table} VALUES (${rows[0].map(() => '?')})`);
  rows.forEach((row) => statement.run(row));
  statement.free();
}

function insertSearchIndex(database: Database, foods: LibraryFood[]) {
  const names = indexNames(foods);
  const nameRows = names.map(({ foodId, language, position, isDisplayed, terms }, nameId) => [
    nameId,
    foodId,
    language,
    position,
    Number(isDisplayed),
    ` ${terms.join(' ')} `,
  ]);
  const postingRows = names.flatMap(({ source, terms }, nameId) => {
    const signature = computeSignature(terms);
    return terms.map((term) => [foodSources.indexOf(source), term, nameId, signature]);
  });
  insertRows(database, 'names', nameRows);
  insertRows(database, 'postings', postingRows);
  insertRows(database, 'spelling', [[listSpellingTerms(foods).join(' ')]]);
  database.exec('INSERT INTO vocabulary SELECT term, count(*) FROM postings GROUP BY term');
}

/** Replaces the SQLite file at `libraryPath` atomically, and writes its checksum beside it. */
export async function writeLibrary(libraryPath: string, foods: LibraryFood[]) {
  const database = new (await initSqlJs()).Database();
  database.exec(`BEGIN; ${SCHEMA}`);
  insertRows(database, 'foods', foods.map(encodeFood));
  insertSearchIndex(database, foods);
  database.exec('COMMIT; VACUUM');
  const bytes = database.export();
  database.close();

  // The app stores it as SQLite's user_version, a signed 32-bit integer.
  const checksum = createHash('sha1').update(bytes).digest().readInt32BE();
  await writeFile(`${libraryPath}.part`, bytes);
  await rename(`${libraryPath}.part`, libraryPath);
  await writeFile(`${libraryPath}.json`, `{ "checksum": ${checksum} }\n`);
  return bytes.length;
}
