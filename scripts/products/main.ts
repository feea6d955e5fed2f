import path from 'node:path';
import { parseArgs } from 'node:util';
import { addProducts } from './addProducts';

const BUNDLED_FILE = path.join(__dirname, '../../core/src/barcode/products.generated.json');
const fromCaller = (file: string) => path.resolve(process.env.INIT_CWD ?? '.', file);

async function main() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { into: { type: 'string', default: BUNDLED_FILE } },
  });
  const [exportPath] = positionals;
  if (!exportPath || positionals.length > 1) {
    throw new Error('Usage: npm run products -- <Open Food Facts export> [--into <product file>]');
  }

  const { added, dropped } = await addProducts(fromCaller(exportPath), fromCaller(values.into));
  console.log(`Added ${added} products.`);
  for (const [reason, { count, firstLines }] of Object.entries(dropped)) {
    const more = count > firstLines.length ? ', …' : '';
    console.log(`Dropped ${count}: ${reason} (lines ${firstLines.join(', ')}${more})`);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
