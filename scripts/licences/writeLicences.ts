import { writeFileSync } from 'node:fs';
import { collectLicences } from './collectLicences';

const OUTPUT_PATH = 'src/content/licences/generated.json';

writeFileSync(OUTPUT_PATH, `${JSON.stringify(collectLicences(), null, 2)}\n`);
console.log(`Wrote ${OUTPUT_PATH}`);
