const fs = require('node:fs');
const path = require('node:path');

const { filesIn } = require('../files');
const { ROOT } = require('../run');

/** The app's own code as one text, in which to look for what it uses. */
const appSource = () =>
  filesIn('App.tsx', 'src')
    .filter((file) => !/\.test\./.test(file))
    .map((file) => fs.readFileSync(path.join(ROOT, file), 'utf8'))
    .join('\n');

module.exports = { appSource };
