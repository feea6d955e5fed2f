import { sql as statement } from 'drizzle-orm';
import type { Foundation } from '@/runtime/foundation';

export type Backup = ReturnType<typeof createBackup>;

export function createBackup({
  db,
  session,
  settings,
  reload,
}: Foundation & { reload: () => Promise<void> }) {
  return {
    /** Empties the phone: database, settings and token. */
    async wipe() {
      await db.write(async (sql) => {
        await sql.run(statement`PRAGMA defer_foreign_keys = ON`);
        const tables = await sql.values<[string]>(
          statement`SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'`,
        );
        for (const [name] of tables)
          await sql.run(statement`DELETE FROM ${statement.identifier(name)}`);
      });
      await session.end();
      await settings.clear();
      await reload();
    },
  };
}
