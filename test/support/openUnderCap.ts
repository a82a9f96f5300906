// Opens the files named on the command line, and prints what became of each and what that took.
import { readFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';

import { openFile } from '../../src/domain/checklist/openFile';

async function main() {
  // Loading TypeScript may have started a Worker of its own.
  await setImmediate();
  let workers = 0;
  process.on('worker', () => workers++);
  const before = process.resourceUsage().maxRSS;
  const outcomes = [];
  for (const path of process.argv.slice(2)) {
    const content = openFile(readFileSync(path));
    outcomes.push(
      'worksheets' in content ? `${content.worksheets[0]!.rows.length} rows` : JSON.stringify(content),
    );
  }
  const grownMb = (process.resourceUsage().maxRSS - before) / 1024;
  console.log(JSON.stringify({ outcomes, workers, grownMb }));
}

void main();
