import { sql, type Column } from 'drizzle-orm';

/** Like `inArray`, but with one parameter, so that the number of values is unlimited. */
export const inJsonArray = (column: Column, values: unknown[]) =>
  sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
