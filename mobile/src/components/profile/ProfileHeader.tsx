import type { User } from '@semestay/contract/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Avatar, Button, Card } from '@/components/ui';
import { UserBadges } from './UserBadges';

export function ProfileHeader({ user }: { user: User }): ReactElement {
  const subtitle = [user.school, user.lookingForRoommates && 'Looking for roommates']
    .filter(Boolean)
    .join(' · ');

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-4">
        <Avatar name={user.name} photoUrl={user.photoUrl} size="large" />
        <View className="flex-1 gap-1">
          <AppText role="heading" variant="title">
            {user.name}
          </AppText>
          {subtitle ? (
            <AppText variant="label" color="muted" className="font-regular">
              {subtitle}
            </AppText>
          ) : null}
        </View>
      </View>
      <UserBadges badges={user.badges} />
      <Button
        label="Edit profile"
        icon="create-outline"
        variant="soft"
        size="small"
        onPress={() => router.push('/settings/profile')}
      />
    </Card>
  );
}
