import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { openFoodLibrary } from '@mesura/backend/foodLibrary';
import { resolveArgumentPath, runCommand } from '../../cli';
import { listResults, parseQueries } from './evaluateSearch';

const USAGE = 'Usage: npm run -s eval:search -- <queries.tsv> [--json] [--region <country code>]';
const DEFAULT_REGIONS = { en: 'US', es: 'ES' };
const TOP_RESULT_COUNT = 3;

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { json: { type: 'boolean' }, region: { type: 'string' } },
  });
  const [queriesPath] = positionals;
  if (!queriesPath) throw new Error(USAGE);
  const tsv = await readFile(resolveArgumentPath(queriesPath), 'utf8');
  const library = await openFoodLibrary();

  for (const row of parseQueries(tsv)) {
    const regionCode = values.region?.toUpperCase() ?? DEFAULT_REGIONS[row.language];
    const results = await listResults(library, row, regionCode);
    const topResults = results
      .slice(0, TOP_RESULT_COUNT)
      .map(({ name, kcalPer100g, similar }) => `${similar ? '~' : ''}${name} ${kcalPer100g}`);
    console.log(
      values.json
        ? JSON.stringify({ query: row.query, results })
        : [row.group, row.query, topResults.join(' | ')].join('\t'),
    );
  }
});
