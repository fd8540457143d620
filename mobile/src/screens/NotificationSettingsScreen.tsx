import { categorySwitchesSchema } from '@semestay/contract/chat';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { categoryStyles } from '@/components/alerts/alert-categories';
import { NotificationSwitch } from '@/components/alerts/NotificationSwitch';
import { ListGroup, Notice, QueryState, Screen, ScrollBody, SkeletonRows } from '@/components/ui';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { useNotificationSettings } from '@/lib/api/alerts';

const categories = categorySwitchesSchema.keyof().options;

export function NotificationSettingsScreen(): ReactElement {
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
                <NotificationSwitch
                  key={category}
                  name={category}
                  isOn={settings[category]}
                  {...categoryStyles[category]}
                />
              ))}
            </ListGroup>
            {settings.message && (
              <ListGroup title="While I’m away">
                <NotificationSwitch
                  name="unreadReminder"
                  isOn={settings.unreadReminder}
                  icon="mail-unread"
                  tone="note"
                  label="Unread chats"
                  description="One email after 15 minutes, or a text if you have no email address"
                />
              </ListGroup>
            )}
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
