import { useState, type ReactElement } from 'react';
import { ProfileHeader } from '@/components/profile/ProfileHeader';
import { ProfileMenu } from '@/components/profile/ProfileMenu';
import { SignOutSheet } from '@/components/profile/SignOutSheet';
import { AccountQueryState } from '@/components/settings/AccountQueryState';
import { LinkRow } from '@/components/settings/LinkRow';
import { ListGroup, ListRow, ScrollBody, TabScreen } from '@/components/ui';
import { useMe } from '@/lib/api/me';

export function ProfileScreen(): ReactElement {
  const { refetch } = useMe();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <TabScreen title="Profile">
      <AccountQueryState>
        {(user) => (
          <ScrollBody onRefresh={refetch} className="gap-5 pt-2">
            <ProfileHeader user={user} />
            <ProfileMenu user={user} />
            <ListGroup>
              <ListRow
                icon="log-out-outline"
                tone="neutral"
                label="Sign out"
                onPress={() => setIsSigningOut(true)}
              />
              <LinkRow
                href="/settings/delete"
                icon="trash-outline"
                tone="bad"
                label="Delete account"
              />
            </ListGroup>
          </ScrollBody>
        )}
      </AccountQueryState>
      <SignOutSheet isOpen={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </TabScreen>
  );
}
