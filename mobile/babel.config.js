module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  // A browser runs worklets as plain functions, so it needs no serialized copy of their source.
  // The plugin mutates its options, which would defeat Jest's cache if listed for every platform.
  const webPlugins = [
    [
      'react-native-worklets/plugin',
      { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
    ],
  ];
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    plugins: isWeb ? webPlugins : [],
  };
};
