// Runs the named npm scripts side by side, prints what each said in turn, and fails if any failed.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { availableParallelism } = require('node:os');
const { PassThrough } = require('node:stream');

const { ROOT } = require('./run');

// The test runners each use several cores themselves.
const LANES = Math.max(2, availableParallelism() >> 1);

const stages = process.argv.slice(2).map((name) => ({
  name,
  // Holds all that a stage prints before its turn, so that it need not wait.
  output: new PassThrough({ highWaterMark: 2 ** 30 }),
}));

async function runStage(stage) {
  const start = Date.now();
  const child = spawn(`npm run --silent ${stage.name}`, {
    cwd: ROOT,
    shell: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const stream of [child.stdout, child.stderr]) stream.pipe(stage.output, { end: false });
  const [status] = await once(child, 'close');
  if (status !== 0) process.exitCode = 1;
  const seconds = Math.round((Date.now() - start) / 1000);
  stage.outcome = `${status === 0 ? 'ok    ' : 'FAILED'} ${stage.name} (${seconds} s)`;
  stage.output.end();
}

async function main() {
  const waiting = [...stages];
  const lanes = Array.from({ length: LANES }, async () => {
    while (waiting.length > 0) await runStage(waiting.shift());
  });
  for (const { name, output } of stages) {
    console.log(`\n=== ${name} ===`);
    for await (const chunk of output) process.stdout.write(chunk);
  }
  await Promise.all(lanes);
  console.log(`\n${stages.map(({ outcome }) => outcome).join('\n')}`);
}

void main();
