const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { runNode } = require('./scripts/run');

const config = getDefaultConfig(__dirname);

// In a process of its own, because Metro must find the files when it starts, and this file cannot wait.
const ICONS = path.join(__dirname, 'dist/icons');
runNode([require.resolve('./scripts/icons'), ICONS]);

// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
config.resolver.resolveRequest = (context, name, platform) => {
  // jsonc-parser's main file hides its imports from Metro, and would throw when a phone starts the app.
  const request = name === 'jsonc-parser' ? 'jsonc-parser/lib/esm/main.js' : name;
  const found = context.resolveRequest(context, request, platform);
  // Development keeps every icon, so that a new one shows without a restart.
  if (context.dev) return found;
  if (name.endsWith('/MaterialIcons.ttf'))
    return { type: 'assetFiles', filePaths: [path.join(ICONS, 'MaterialIcons.ttf')] };
  if (name.endsWith('/MaterialIcons.json'))
    return { type: 'sourceFile', filePath: path.join(ICONS, 'MaterialIcons.json') };
  return found;
};

// NativeWind's rem is 14 on phones unless told otherwise, and 16 in browsers.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
