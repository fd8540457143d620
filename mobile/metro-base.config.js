const { execFileSync } = require('node:child_process');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The Metro configuration of an Expo project in `projectRoot` that starts this app. */
module.exports = function createMetroConfig(projectRoot) {
  execFileSync(process.execPath, [require.resolve('./build-icon-font')]);
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('woff2');
  // With inlineRequires, a module runs on first use, so a screen costs nothing until it opens.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: require.resolve('./src/theme/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
