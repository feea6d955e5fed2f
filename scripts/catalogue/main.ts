import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildCatalogue } from './buildCatalogue';

const OUTPUT_PATH = join(__dirname, '../../core/src/catalogue/foods.generated.json');

/** One string per line for readable diffs, and each array of numbers on one line. */
const formatJson = (value: unknown) =>
  JSON.stringify(value, null, 1)
    .replace(/^ +/gm, '')
    .replace(/^(\d+,)\n/gm, '$1');

const catalogue = buildCatalogue();
writeFileSync(OUTPUT_PATH, `${formatJson(catalogue)}\n`);
console.log(`${catalogue.everyday.length} everyday foods and ${catalogue.others.length} others.`);
