import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildCatalogue } from './buildCatalogue';

const OUTPUT = join(__dirname, '../../core/src/catalogue/foods.generated.json');

const catalogue = buildCatalogue();
writeFileSync(OUTPUT, `${JSON.stringify(catalogue, null, 1).replace(/^ +/gm, '')}\n`);
console.log(`${catalogue.everyday.length} everyday foods and ${catalogue.others.length} others.`);
