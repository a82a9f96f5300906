// Makes the Android and iOS bytecode and weighs each, then starts the JavaScript that it is compiled from.
const fs = require('node:fs');
const path = require('node:path');

const { filesIn } = require('./files');
const { ROOT, runExpo, runNode } = require('./run');

const ANDROID_BUDGET_MB = 8.5;

for (const platform of ['android', 'ios']) {
  const folder = `dist/${platform}`;
  runExpo('export', '--platform', platform, '--output-dir', folder);
  const megabytes =
    filesIn(folder).reduce((sum, file) => sum + fs.statSync(path.join(ROOT, file)).size, 0) / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode and assets`);
  if (platform === 'android' && megabytes > ANDROID_BUDGET_MB) {
    console.error(`That is over the budget of ${ANDROID_BUDGET_MB} MB.`);
    process.exitCode = 1;
  }
}

const asJavaScript = ['--no-bytecode', '--no-minify', '--output-dir', 'dist/scripts'];
runExpo('export', '--platform', 'android', '--platform', 'ios', ...asJavaScript);
runNode([require.resolve('tsx/cli'), '--test', '--test-reporter=spec', 'test/bundle/start.test.ts']);
