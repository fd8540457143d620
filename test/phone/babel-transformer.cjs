const babelJest = require('babel-jest');

/** Outside production, babel-preset-expo inlines the platform only for `process.env.EXPO_OS`. */
const PLATFORM_VARIABLE = 'EXPO_OS';

const resultsByKey = new Map();

/** babel-jest, except that the iOS and Android projects share each platform-independent result. */
exports.createTransformer = (babelOptions) => {
  const transformer = babelJest.createTransformer(babelOptions);
  return {
    ...transformer,
    process(sourceText, sourcePath, options) {
      const platform = sourceText.includes(PLATFORM_VARIABLE) ? babelOptions.caller.platform : '';
      const key = [platform, options.instrument, sourcePath, sourceText].join();
      if (!resultsByKey.has(key)) {
        resultsByKey.set(key, transformer.process(sourceText, sourcePath, options));
      }
      return resultsByKey.get(key);
    },
  };
};
