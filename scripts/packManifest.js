// The tarball is built already, so it needs none of the app's libraries. Expo wants those under `dependencies`,
// and npm packs package.json as it finds it. So the file is narrowed before `npm pack`, and restored after.
const fs = require('node:fs');
const path = require('node:path');

const { ROOT } = require('./run');
const { NATIVE_LIBRARIES } = require('./serverBundle');

const MANIFEST = path.join(ROOT, 'package.json');
const WHOLE_MANIFEST = path.join(ROOT, 'package.whole.json');

const STEPS = {
  narrow() {
    const whole = JSON.parse(fs.readFileSync(MANIFEST, 'utf8'));
    const { name, version, description, bin, files, allowScripts, engines } = whole;
    const dependencies = Object.fromEntries(NATIVE_LIBRARIES.map((name) => [name, whole.dependencies[name]]));
    const scripts = { postpack: whole.scripts.postpack };
    const narrowed = { name, version, description, bin, files, scripts, dependencies, allowScripts, engines };
    fs.copyFileSync(MANIFEST, WHOLE_MANIFEST, fs.constants.COPYFILE_EXCL);
    fs.writeFileSync(MANIFEST, `${JSON.stringify(narrowed, null, 2)}\n`);
  },
  restore: () => fs.renameSync(WHOLE_MANIFEST, MANIFEST),
};

STEPS[process.argv[2]]();
