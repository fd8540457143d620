import { randomUUID } from 'expo-crypto';
import type { NotificationResponse } from 'expo-notifications';
import { AppState } from 'react-native';
import type { PushAlert, PushService } from '@/lib/services';
import { useAlertBannerStore } from '@/store/alert-banner';

const ANDROID_CHANNEL_ID = 'alerts';

type PushListener = Parameters<PushService['onReceive']>[0];

/**
 * Stands in for a push vendor. An alert that reaches the running app in the background is raised
 * as a local notification, so nothing arrives once the system has suspended the app.
 */
export function createLocalPushService(): PushService {
  // Imported on demand, because the module logs a warning when a browser loads it.
  const notificationsModule = import('expo-notifications');
  const pushId = `local-${randomUUID()}`;
  const listeners = new Set<PushListener>();
  let hasAskedPermission = false;
  let isGranted = false;

  function handleTap({ notification }: NotificationResponse): void {
    const alert = notification.request.content.data?.alert as PushAlert;
    listeners.forEach((listener) => listener(alert, true));
  }

  async function raiseNotification(alert: PushAlert): Promise<void> {
    const notifications = await notificationsModule;
    await notifications.scheduleNotificationAsync({
      identifier: alert.id,
      content: { title: alert.title, body: alert.body, data: { alert } },
      trigger: { channelId: ANDROID_CHANNEL_ID },
    });
  }

  void notificationsModule.then((notifications) =>
    notifications.addNotificationResponseReceivedListener(handleTap),
  );

  return {
    async register() {
      const notifications = await notificationsModule;
      // Android shows the permission prompt only once a channel exists.
      await notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: 'Alerts',
        importance: notifications.AndroidImportance.HIGH,
      });
      let permission = await notifications.getPermissionsAsync();
      // Android reports 'denied', not 'undetermined', before it has ever asked.
      if (!permission.granted && permission.canAskAgain && !hasAskedPermission) {
        hasAskedPermission = true;
        permission = await notifications.requestPermissionsAsync();
      }
      isGranted = permission.granted;
      return isGranted ? pushId : null;
    },

    onReceive(listener) {
      listeners.add(listener);
      const unsubscribe = useAlertBannerStore.subscribe(({ alert }) => {
        if (alert && isGranted && AppState.currentState !== 'active') void raiseNotification(alert);
      });
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
  };
}
