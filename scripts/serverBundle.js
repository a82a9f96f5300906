const fs = require('node:fs');
const path = require('node:path');

const { ROOT } = require('./run');

/** These hold machine code, so they are installed. Every other library is built into the server's one file. */
const NATIVE_LIBRARIES = ['@node-rs/argon2', 'better-sqlite3'];

/** The licence of each library that these files belong to. */
function licencesOf(files) {
  const libraries = new Set(
    files.flatMap((file) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(file)?.[0] ?? []),
  );
  return [...libraries].sort().flatMap((library) =>
    fs
      .readdirSync(path.join(ROOT, library))
      .filter((name) => /^licen[cs]e/i.test(name))
      .map((name) => `${library}\n\n${fs.readFileSync(path.join(ROOT, library, name), 'utf8')}`),
  );
}

function bundleServer() {
  const { metafile } = require('esbuild').buildSync({
    absWorkingDir: ROOT,
    entryPoints: ['server/cli.ts'],
    outfile: 'dist/server/cli.js',
    bundle: true,
    external: NATIVE_LIBRARIES,
    platform: 'node',
    target: 'node20',
    metafile: true,
  });
  const licences = licencesOf(Object.keys(metafile.inputs));
  fs.writeFileSync(path.join(ROOT, 'dist/server/LICENCES.txt'), licences.join('\n\n'));
}

module.exports = { NATIVE_LIBRARIES, bundleServer };
