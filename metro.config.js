const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { prepareLeanModules } = require('./scripts/lean');

const config = getDefaultConfig(__dirname);
const leanModule = prepareLeanModules();

// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
config.resolver.resolveRequest = (context, name, platform) => {
  // jsonc-parser's main file hides its imports from Metro, and would throw when a phone starts the app.
  const request = name === 'jsonc-parser' ? 'jsonc-parser/lib/esm/main.js' : name;
  const found = context.resolveRequest(context, request, platform);
  const file = found.filePath ?? found.filePaths?.[0];
  // Development keeps everything, so that a new icon shows without a restart.
  if (context.dev || !file) return found;
  return leanModule(file.replaceAll('\\', '/'), context.originModulePath, platform) ?? found;
};

// NativeWind's rem is 14 on phones unless told otherwise, and 16 in browsers.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
