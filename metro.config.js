const { getDefaultConfig } = require('expo/metro-config');
const { resolveValibot } = require('./plugins/trimValibot');

const config = getDefaultConfig(__dirname);
// In a browser, expo-sqlite runs SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
// This package's "browser" field names files that its "exports" lack, which Metro would warn of.
config.resolver.resolveRequest = (context, name, platform) =>
  resolveValibot(context, name) ??
  context.resolveRequest(
    platform === 'web' && name.startsWith('@exodus/bytes/')
      ? { ...context, unstable_enablePackageExports: false }
      : context,
    name,
    platform,
  );

module.exports = config;
