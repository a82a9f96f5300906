// Metro ships every module that is imported, used or not. This leaves the largest unused ones out of a release.
const path = require('node:path');

const firebaseFiles = require('../firebaseFiles');
const { ROOT, runNode } = require('../run');
const { appSource } = require('./appSource');

const ICON_FOLDER = path.join(ROOT, 'dist/icons');

// Fade stays, since Reanimated uses it itself.
const ANIMATIONS = ['Bounce', 'Flip', 'Lightspeed', 'Pinwheel', 'Roll', 'Rotate', 'Slide', 'Stretch', 'Zoom'];

/** Parts that a library only passes on, each with the words by which the app's code would use it. */
const OPTIONAL_PARTS = [
  [/\/zod\/v4\/locales\/index\./, /\bz\.locales\b/],
  [/\/zod\/v4\/core\/compile\./, /\bz\.(compile|withParser)\b/],
  [/\/zod\/v4\/\w+\/(de)?serialize\./, /\bz\.(de)?serialize\b/],
  [/\/zod\/v4\/\w+\/(from-json-schema|json-schema-generator)\./, /JSONSchema/],
  [/\/react-native-reanimated\/.*\/screenTransition\//, /ScreenTransition/],
  ...ANIMATIONS.map((family) => [
    new RegExp(`/react-native-reanimated/.*/defaultAnimations/${family}\\.`),
    new RegExp(`\\b${family}(In|Out)`, 'i'),
  ]),
];

const FOR_DEVELOPMENT = [
  /\/expo\/devtools\.js$/,
  /\/react-native-reanimated\/scripts\/validate-worklets-version\./,
];
const FOR_BROWSERS = /\/react-native-reanimated\/.*\/layoutReanimation\/web\//;
const FIREBASE = /\/@react-native-firebase\//;

/** Gives a function from the file that an import leads to, and the file that asks, to what ships in its place. */
function prepareLeanModules() {
  // In a process of its own, because Metro must find the files when it starts and its configuration cannot wait.
  runNode([require.resolve('./icons'), ICON_FOLDER]);
  const icons = (extension) => path.join(ICON_FOLDER, `MaterialIcons.${extension}`);
  const source = appSource();
  const unused = [
    ...FOR_DEVELOPMENT,
    ...OPTIONAL_PARTS.flatMap(([part, use]) => (use.test(source) ? [] : part)),
  ];

  return (file, importer, platform) => {
    if (file.endsWith('/Fonts/MaterialIcons.ttf')) return { type: 'assetFiles', filePaths: [icons('ttf')] };
    if (file.endsWith('/glyphmaps/MaterialIcons.json'))
      return { type: 'sourceFile', filePath: icons('json') };
    // The dropdown imports all of lodash for one function.
    if (file.endsWith('/lodash/lodash.js') && importer.includes('react-native-element-dropdown'))
      return { type: 'sourceFile', filePath: require.resolve('./lodash') };
    const neverRuns =
      unused.some((part) => part.test(file)) ||
      (platform !== 'web' && FOR_BROWSERS.test(file)) ||
      // Its native half is not linked without its file.
      (!firebaseFiles[platform] && FIREBASE.test(file));
    if (neverRuns) return { type: 'empty' };
  };
}

module.exports = { prepareLeanModules };
