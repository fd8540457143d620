import type { PublicProfile } from '@semestay/contract/discovery';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getSchoolLine } from '@/components/profile/school-line';
import { UserBadges } from '@/components/profile/UserBadges';
import { ReviewList } from '@/components/reviews/ReviewList';
import { TeamUpButton } from '@/components/teams/TeamUpButton';
import { AppText, Avatar, FactRow, ScrollBody, Section, Skeleton } from '@/components/ui';
import { CompatibilityCard } from './CompatibilityCard';
import { getDisplayName, getPortraitUrl, listPersonFacts } from './person-facts';
import { ProfileAction } from './ProfileAction';

export function PublicProfileSkeleton(): ReactElement {
  return (
    <View className="items-center gap-3 px-4 py-6">
      <Skeleton className="h-28 w-28 rounded-full" />
      <Skeleton className="h-7 w-1/2" />
      <Skeleton className="h-4 w-1/3" />
      <Skeleton className="mt-4 h-48 w-full rounded-card" />
    </View>
  );
}

interface PublicProfileViewProps {
  profile: PublicProfile;
  isOwn: boolean;
  onRefresh: () => Promise<unknown>;
}

export function PublicProfileView({
  profile,
  isOwn,
  onRefresh,
}: PublicProfileViewProps): ReactElement {
  const facts = listPersonFacts(profile);
  const schoolLine = getSchoolLine(profile);
  const hasAction = !isOwn && (profile.lookingForRoommates || profile.matchThreadId !== null);

  return (
    <ScrollBody onRefresh={onRefresh} footer={hasAction && <ProfileAction profile={profile} />}>
      <View className="items-center gap-1 pt-2">
        <Avatar name={profile.name} photoUrl={getPortraitUrl(profile)} size="extraLarge" />
        <AppText role="heading" variant="heading" className="pt-2 text-center">
          {getDisplayName(profile)}
        </AppText>
        {schoolLine ? (
          <AppText color="muted" className="text-center">
            {schoolLine}
          </AppText>
        ) : null}
        <UserBadges badges={profile.badges} className="justify-center pt-2" />
      </View>
      {profile.matchThreadId && <TeamUpButton userId={profile.id} />}
      {!isOwn && <CompatibilityCard comparison={profile} />}
      {profile.bio ? (
        <Section title="About">
          <AppText>{profile.bio}</AppText>
        </Section>
      ) : null}
      {facts.length > 0 && (
        <Section title="Looking for">
          {facts.map(({ icon, text }) => (
            <FactRow key={icon} icon={icon} label={text} />
          ))}
        </Section>
      )}
      <ReviewList userId={profile.id} />
    </ScrollBody>
  );
}
