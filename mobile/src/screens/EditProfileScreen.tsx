import type { ReactElement } from 'react';
import { ProfileForm } from '@/components/profile/ProfileForm';
import { AccountQueryState } from '@/components/settings/AccountQueryState';
import { Screen, showToast } from '@/components/ui';
import { navigateBack } from '@/lib/navigation';

function closeEditor(): void {
  showToast('Profile saved');
  navigateBack('/profile');
}

export function EditProfileScreen(): ReactElement {
  return (
    <Screen title="Edit profile" backHref="/profile">
      <AccountQueryState isFresh>
        {(user) => <ProfileForm user={user} submitLabel="Save" onSaved={closeEditor} />}
      </AccountQueryState>
    </Screen>
  );
}
