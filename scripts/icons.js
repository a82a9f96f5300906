// Cuts the icon font and its table of names down to the icons whose names stand in quotes in the app's code.
const fs = require('node:fs');
const path = require('node:path');

const subsetFont = require('subset-font');

const { filesIn } = require('./files');
const { ROOT } = require('./run');

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';

async function writeUsedIcons(folder) {
  const source = filesIn('App.tsx', 'src')
    .filter((file) => !/\.test\./.test(file))
    .map((file) => fs.readFileSync(path.join(ROOT, file), 'utf8'))
    .join('\n');
  const quoted = new Set(source.match(/(?<=['"`])[\w-]+(?=['"`])/g));
  const used = Object.entries(require(`${VENDOR}/glyphmaps/MaterialIcons.json`)).filter(([name]) =>
    quoted.has(name),
  );
  const font = await subsetFont(
    fs.readFileSync(require.resolve(`${VENDOR}/Fonts/MaterialIcons.ttf`)),
    String.fromCodePoint(...used.map(([, codePoint]) => codePoint)),
  );
  fs.mkdirSync(folder, { recursive: true });
  fs.writeFileSync(path.join(folder, 'MaterialIcons.ttf'), font);
  fs.writeFileSync(path.join(folder, 'MaterialIcons.json'), JSON.stringify(Object.fromEntries(used)));
}

void writeUsedIcons(process.argv[2]);
