const { spawnSync } = require('node:child_process');
const path = require('node:path');

const ROOT = path.join(__dirname, '..');

/** Runs a program in the project's root, and stops this script if it fails. */
function run(program, args, env = {}) {
  const { status, error } = spawnSync(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    // npm is a batch file on Windows.
    shell: program === 'npm' && process.platform === 'win32',
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

const runNode = (args, env) => run(process.execPath, args, env);

const runExpo = (...args) =>
  run('npm', ['exec', '--no', '--', 'expo', ...args], { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' });

module.exports = { ROOT, run, runExpo, runNode };
