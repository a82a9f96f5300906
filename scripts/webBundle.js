const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const zlib = require('node:zlib');

const { filesIn } = require('./files');
const { ROOT, runExpo } = require('./run');

const FOLDER = 'dist/web';
const COMPRESSIBLE = /\.(css|html|ico|js|ttf|wasm)$/;
// The best quality, 11, takes fifteen times as long to save a tenth.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

const inFolder = (name) => path.join(ROOT, FOLDER, name);
const builtFiles = () => filesIn(FOLDER).map((file) => file.slice(FOLDER.length + 1));
const hashOf = (content) => createHash('sha256').update(content).digest('hex').slice(0, 32);

/** A file that is named by its hash needs no revision, and is then taken from the browser's own cache. */
const toPrecache = (name) => ({
  url: name,
  revision: /[0-9a-f]{32}/.test(name) ? null : hashOf(fs.readFileSync(inFolder(name))),
});

function addServiceWorker() {
  const { outputFiles } = require('esbuild').buildSync({
    absWorkingDir: ROOT,
    entryPoints: ['serviceWorker.js'],
    bundle: true,
    minify: true,
    write: false,
    define: { 'self.APP_FILES': JSON.stringify(builtFiles().map(toPrecache)) },
  });
  const { text } = outputFiles[0];
  const name = `offline.${hashOf(text)}.js`;
  fs.writeFileSync(inFolder(name), text);
  // A browser fetches this at each start to look for a new version, so it is one line.
  fs.writeFileSync(inFolder('sw.js'), `importScripts('/${name}');\n`);
}

function addCompressedCopies() {
  for (const name of builtFiles().filter((file) => COMPRESSIBLE.test(file))) {
    const content = fs.readFileSync(inFolder(name));
    fs.writeFileSync(inFolder(`${name}.br`), zlib.brotliCompressSync(content, BROTLI));
    fs.writeFileSync(inFolder(`${name}.gz`), zlib.gzipSync(content));
  }
}

function bundleWebApp() {
  runExpo('export', '--platform', 'web', '--output-dir', FOLDER);
  fs.rmSync(inFolder('metadata.json'));
  fs.copyFileSync(path.join(ROOT, 'assets/icon.png'), inFolder('icon.png'));
  addServiceWorker();
  addCompressedCopies();
}

module.exports = { bundleWebApp };
