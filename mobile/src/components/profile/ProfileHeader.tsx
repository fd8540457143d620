import type { User } from '@semestay/contract/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Avatar, Button, Card } from '@/components/ui';
import { maxTitleFontScale } from '@/theme/tokens';
import { getSchoolLine } from './school-line';
import { UserBadges } from './UserBadges';

export function ProfileHeader({ user }: { user: User }): ReactElement {
  const schoolLine = getSchoolLine(user);
  return (
    <Card className="gap-4">
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-3">
        <Avatar name={user.name} photoUrl={user.photoUrl} size="large" />
        <View className="max-w-full gap-0.5">
          <AppText role="heading" variant="title" maxFontSizeMultiplier={maxTitleFontScale}>
            {user.name}
          </AppText>
          {schoolLine ? (
            <AppText variant="label" color="muted" className="font-regular">
              {schoolLine}
            </AppText>
          ) : null}
          {user.lookingForRoommates && (
            <AppText variant="label" color="accent" className="font-medium">
              Looking for roommates
            </AppText>
          )}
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
