// Opens the files named on the command line as a phone would, with no Worker, and prints what became of each.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import threads from 'node:worker_threads';

import type * as Opening from '../../src/domain/checklist/openFile';

async function main() {
  Object.assign(threads, { Worker: undefined });
  // Loaded only now, since the unzipping library takes its Worker as it loads.
  const { openFile }: typeof Opening = createRequire(__filename)('../../src/domain/checklist/openFile');
  const before = process.resourceUsage().maxRSS;
  const outcomes = [];
  for (const path of process.argv.slice(2)) {
    const content = await openFile(readFileSync(path));
    outcomes.push('sheets' in content ? `${content.sheets[0]!.rows.length} rows` : JSON.stringify(content));
  }
  console.log(JSON.stringify({ outcomes, grownMb: (process.resourceUsage().maxRSS - before) / 1024 }));
}

void main();
