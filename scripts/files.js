const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const { ROOT } = require('./run');

/** Every file at or below these paths, relative to the project's root. */
function filesIn(...entries) {
  return entries.flatMap((entry) => {
    const stat = fs.statSync(path.join(ROOT, entry), { throwIfNoEntry: false });
    if (!stat) return [];
    if (!stat.isDirectory()) return [entry];
    return filesIn(...fs.readdirSync(path.join(ROOT, entry)).map((name) => `${entry}/${name}`));
  });
}

/** Does the work unless the stamp shows that it was last done with these very inputs. */
function whenStale(stamp, inputs, work) {
  const hash = createHash('sha256').update(process.versions.modules);
  for (const file of inputs) hash.update(file).update(fs.readFileSync(path.join(ROOT, file)));
  const fingerprint = hash.digest('hex');
  const stampPath = path.join(ROOT, stamp);
  if (fs.existsSync(stampPath) && fs.readFileSync(stampPath, 'utf8') === fingerprint) return;
  work();
  fs.writeFileSync(stampPath, fingerprint);
}

module.exports = { filesIn, whenStale };
