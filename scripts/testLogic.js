// Runs the tests that need only Node. Node 20 cannot find TypeScript test files by itself.
const { filesIn } = require('./files');
const { runNode } = require('./run');

const tests = filesIn('src', 'server', 'dev', 'test/system').filter((file) => file.endsWith('.test.ts'));

// Each file gets a process, and the `tsx` command would add a loader thread to every one.
runNode(['--require', 'tsx/cjs', '--test', '--test-reporter=spec', ...tests]);
