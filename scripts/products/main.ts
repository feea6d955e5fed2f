import { parseArgs } from 'node:util';
import { LIBRARY_PATH } from '@mesura/backend/foodLibrary';
import { resolveArgumentPath, runCommand } from '../cli';
import { addProducts, DEFAULT_PRODUCT_LIMIT } from './addProducts';

const USAGE =
  'Usage: npm run products -- <Open Food Facts export> [--country MX,ES] [--limit <count>] [--into <library file>]';

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      country: { type: 'string', multiple: true, default: [] },
      limit: { type: 'string', default: String(DEFAULT_PRODUCT_LIMIT) },
      into: { type: 'string', default: LIBRARY_PATH },
    },
  });
  const [exportPath] = positionals;
  if (!exportPath || positionals.length > 1 || !/^\d+$/.test(values.limit)) throw new Error(USAGE);

  const { added, dropped } = await addProducts(
    resolveArgumentPath(exportPath),
    resolveArgumentPath(values.into),
    {
      countryCodes: values.country.flatMap((codes) => codes.split(/, */)),
      limit: Number(values.limit),
    },
  );
  console.log(`Added ${added} products.`);
  for (const [reason, { count, firstLines }] of Object.entries(dropped)) {
    const ellipsis = count > firstLines.length ? ', …' : '';
    console.log(`Dropped ${count}: ${reason} (lines ${firstLines.join(', ')}${ellipsis})`);
  }
});
