// Metro ships every module that is imported, used or not. This leaves the largest unused ones out of a release.
const path = require('node:path');

const { ROOT, runNode } = require('../run');
const { appSource } = require('./appSource');

const ICON_FOLDER = path.join(ROOT, 'dist/icons');

const NOTHING = { type: 'empty' };

/** Gives a function from the file that an import leads to, and the file that asks, to what ships in its place. */
function prepareLeanModules() {
  // In a process of its own, because Metro must find the files when it starts and its configuration cannot wait.
  runNode([require.resolve('./icons'), ICON_FOLDER]);
  const source = appSource();
  const icons = (extension) => path.join(ICON_FOLDER, `MaterialIcons.${extension}`);

  return (file, importer) => {
    if (/\/zod\/v4\/locales\/index\.c?js$/.test(file)) return NOTHING;
    if (file.endsWith('/Fonts/MaterialIcons.ttf')) return { type: 'assetFiles', filePaths: [icons('ttf')] };
    if (file.endsWith('/glyphmaps/MaterialIcons.json'))
      return { type: 'sourceFile', filePath: icons('json') };
    // The dropdown imports all of lodash for one function.
    if (file.endsWith('/lodash/lodash.js') && importer.includes('react-native-element-dropdown'))
      return { type: 'sourceFile', filePath: require.resolve('./lodash') };
    // Reanimated's ready-made animations come in families, such as SlideInLeft and SlideOutUp. It uses Fade itself.
    const family = /\/react-native-reanimated\/.*\/defaultAnimations\/(?!Fade)([A-Z]\w+)\.\w+$/.exec(
      file,
    )?.[1];
    if (family && !new RegExp(`\\b${family}(In|Out)`, 'i').test(source)) return NOTHING;
  };
}

module.exports = { prepareLeanModules };
