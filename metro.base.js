const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The bundler's settings for the phone entry and the browser entry alike. */
module.exports = (entryDir) => {
  const config = getDefaultConfig(entryDir);
  config.resolver.assetExts.push('wasm');
  config.watchFolders = [__dirname];
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
