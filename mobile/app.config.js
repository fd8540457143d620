const path = require('node:path');
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { version } = require('./package.json');
const palette = require('./src/theme/palette.json');

const APPLICATION_ID = 'com.semestay.app';

/** The app is in English. Android would mirror it when the phone is set to Arabic or Hebrew. */
function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return modConfig;
  });
}

/** Makes the server's https links open the app. server/src/http/app-links.ts has the other half. */
function buildLinkConfig(apiUrl) {
  if (!apiUrl?.startsWith('https://')) return {};
  const host = new URL(apiUrl).hostname;
  // Each dot matches one character of a listing's id, which leaves its flyer to the browser.
  const paths = [
    { path: '/app' },
    { pathPrefix: '/app/' },
    { pathPattern: `/l/${'.'.repeat(36)}` },
  ];
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: paths.map((pathRule) => ({ scheme: 'https', host, ...pathRule })),
  };
  return {
    ios: { associatedDomains: [`applinks:${host}`] },
    android: { intentFilters: [intentFilter] },
  };
}

/** @param {import('expo/config').ConfigContext} context */
module.exports = ({ projectRoot }) => {
  // Expo resolves asset paths from projectRoot, which differs for a project that extends this one.
  const getAssetPath = (fileName) =>
    path.relative(projectRoot, path.join(__dirname, 'assets', fileName));
  const linkConfig = buildLinkConfig(process.env.EXPO_PUBLIC_API_URL);

  return {
    name: 'Semestay',
    slug: 'semestay',
    scheme: 'semestay',
    description: 'A place for the semester, and people to share it with.',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: {
      ...linkConfig.ios,
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      ...linkConfig.android,
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('adaptive-icon.png'),
        backgroundColor: palette.light.accent,
      },
      // Libraries declare these for features that the app does not use.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.CAMERA',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    web: { output: 'single', favicon: getAssetPath('splash-icon.png') },
    experiments: { baseUrl: '/app' },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-icon.png'),
          imageWidth: 120,
          backgroundColor: palette.light.page,
          dark: { backgroundColor: palette.dark.page },
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-image-picker',
        {
          photosPermission:
            'Semestay uses the photos you choose for your profile, listings, chats and stays.',
          // The App Store requires this text, because expo-image-picker links the camera API.
          cameraPermission:
            'Semestay’s photo picker can use the camera. Semestay never asks for it, and takes only photos that you choose.',
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Semestay uses your location to show how far away places are, and to place your listing.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // The App Store requires this text, because expo-location links the motion API.
          motionUsagePermission:
            'Semestay’s location feature can read motion data. Semestay never asks for it or stores it.',
        },
      ],
      withLeftToRightLayout,
    ],
  };
};
