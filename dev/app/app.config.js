const createAppConfig = require('@semestay/mobile/app.config');
const palette = require('@semestay/mobile/src/theme/palette.json');

// Only the local PushService raises notifications, so only this project declares the permission.
const notificationsPlugin = [
  'expo-notifications',
  { icon: '../../mobile/assets/notification-icon.png', color: palette.light.accent },
];

/** @param {import('expo/config').ConfigContext} context */
module.exports = (context) => {
  const appConfig = createAppConfig(context);
  return { ...appConfig, plugins: [...appConfig.plugins, notificationsPlugin] };
};
