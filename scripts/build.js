// Builds whichever of the server and the browser app is out of date. Name one to build only that.
const { buildSync } = require('esbuild');

const { filesIn, whenStale } = require('./files');
const { ROOT, runExpo } = require('./run');

const sourcesIn = (...entries) =>
  filesIn('package.json', 'package-lock.json', 'scripts/build.js', ...entries).filter(
    (file) => !/\.test\./.test(file),
  );

const BUILDS = {
  server: () =>
    whenStale('dist/server/.built', sourcesIn('server', 'src/domain'), () =>
      buildSync({
        absWorkingDir: ROOT,
        entryPoints: ['server/cli.ts'],
        outfile: 'dist/server/cli.js',
        bundle: true,
        packages: 'external',
        platform: 'node',
        target: 'node20',
      }),
    ),
  web: () => {
    const configs = [
      'app.config.js',
      'babel.config.js',
      'metro.config.js',
      'tailwind.config.ts',
      'global.css',
    ];
    whenStale(
      'dist/web/.built',
      sourcesIn('index.ts', 'App.tsx', 'src', 'assets', 'public', ...configs),
      () => runExpo('export', '--platform', 'web', '--output-dir', 'dist/web'),
    );
  },
};

const asked = process.argv.slice(2);
for (const name of asked.length ? asked : Object.keys(BUILDS)) BUILDS[name]();
