// Builds whichever of the server and the browser app is out of date. Name one to build only that.
const { filesIn, whenStale } = require('./files');
const { bundleServer } = require('./serverBundle');
const { bundleWebApp } = require('./webBundle');

const sourcesIn = (...entries) =>
  filesIn('package.json', 'package-lock.json', 'scripts', ...entries).filter(
    (file) => !/\.test\./.test(file),
  );

const WEB_SOURCES = ['index.ts', 'App.tsx', 'serviceWorker.js', 'global.css', 'src', 'assets', 'public'];
const WEB_CONFIGS = ['app.config.js', 'babel.config.js', 'metro.config.js', 'tailwind.config.ts'];

const BUILDS = {
  server: () => whenStale('dist/server/.built', sourcesIn('server', 'src/domain'), bundleServer),
  web: () => whenStale('dist/web/.built', sourcesIn(...WEB_SOURCES, ...WEB_CONFIGS), bundleWebApp),
};

const asked = process.argv.slice(2);
for (const name of asked.length ? asked : Object.keys(BUILDS)) BUILDS[name]();
