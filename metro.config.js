const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

// jsonc-parser declares `module` for bundlers. Metro cannot follow the imports of its `main`.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'jsonc-parser' ? { ...context, mainFields: ['module'] } : context,
    name,
    platform,
  );

// NativeWind's rem is 14 on phones unless told otherwise, and 16 in browsers.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
