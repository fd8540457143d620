import { notificationSettingsSchema } from '@semestay/contract/chat';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { CategorySwitch } from '@/components/alerts/CategorySwitch';
import { ListGroup, Notice, QueryState, Screen, ScrollBody, SkeletonRows } from '@/components/ui';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { useNotificationSettings } from '@/lib/api/alerts';

const categories = notificationSettingsSchema.keyof().options;

export default function NotificationSettingsScreen(): ReactElement {
  const settingsQuery = useNotificationSettings();
  const { isPermissionDenied } = usePushRegistration();

  return (
    <Screen title="Notifications" backHref="/profile">
      <QueryState query={settingsQuery} skeleton={<SkeletonRows count={categories.length} />}>
        {(settings) => (
          <ScrollBody>
            {isPermissionDenied && (
              <Notice
                tone="caution"
                icon="notifications-off"
                title="Notifications are off on this phone"
                message="Alerts appear only in the app."
                action={{ label: 'Open Settings', onPress: openSettings }}
              />
            )}
            <ListGroup title="Alert me about">
              {categories.map((category) => (
                <CategorySwitch key={category} category={category} isOn={settings[category]} />
              ))}
            </ListGroup>
            <Notice
              icon="mail"
              message="Anything with a deadline or money always reaches you by email too, or by text if your account has no email address."
            />
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
