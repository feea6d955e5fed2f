import type { SQLiteDatabase } from 'expo-sqlite';

/** The read-only food library, `core/assets/foods.db`. */
export interface LibraryDatabase {
  open(): Promise<SQLiteDatabase>;
}
