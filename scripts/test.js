// Runs the three test suites, or only those named.
const { filesIn } = require('./files');
const { runNode } = require('./run');

const testsIn = (...folders) => filesIn(...folders).filter((file) => file.endsWith('.test.ts'));
const nodeTests = (files, ...flags) =>
  runNode([require.resolve('tsx/cli'), '--test', '--test-reporter=spec', ...flags, ...files]);

const SUITES = {
  logic: () => nodeTests(testsIn('src', 'server', 'test/system')),
  screens: () => runNode([require.resolve('jest/bin/jest')]),
  browser: () => runNode([require.resolve('@playwright/test/cli'), 'test']),
};

const asked = process.argv.slice(2);
for (const name of asked.length ? asked : Object.keys(SUITES)) SUITES[name]();
