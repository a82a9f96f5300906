const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// jsonc-parser's main file hides its imports from Metro, and would throw when a phone starts the app.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === 'jsonc-parser' ? 'jsonc-parser/lib/esm/main.js' : name, platform);

// NativeWind's rem is 14 on phones unless told otherwise, and 16 in browsers.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
