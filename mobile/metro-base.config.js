const { execFileSync } = require('node:child_process');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The Metro configuration of an Expo project in `projectRoot` that starts this app. */
module.exports = function createMetroConfig(projectRoot) {
  execFileSync(process.execPath, [require.resolve('./build-icon-font')]);
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('woff2');
  return withNativeWind(config, {
    input: require.resolve('./src/theme/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
