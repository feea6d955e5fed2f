import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const drizzleKit = path.join(path.dirname(require.resolve('drizzle-kit')), 'bin.cjs');
const name = process.argv[2];
if (!name) throw new Error('Name the migration: npm run db:generate -- <name>');

for (const [folder, dialect] of [
  ['backend/src/db', 'postgresql'],
  ['app/src/db', 'sqlite'],
]) {
  const flags = {
    dialect,
    name,
    casing: 'snake_case',
    schema: `${folder}/schema`,
    out: `${folder}/migrations`,
  };
  const args = Object.entries(flags).map(([flag, value]) => `--${flag}=${value}`);
  execFileSync(process.execPath, [drizzleKit, 'generate', ...args], { stdio: 'inherit' });
}

// A phone cannot read a folder of .sql files, so its steps are bundled as JSON.
const phoneFolder = 'app/src/db/migrations';
const steps = readdirSync(phoneFolder)
  .filter((file) => file.endsWith('.sql'))
  .sort()
  .map((file) => readFileSync(path.join(phoneFolder, file), 'utf8'));
writeFileSync(path.join(phoneFolder, 'steps.json'), `${JSON.stringify(steps, null, 2)}\n`);
