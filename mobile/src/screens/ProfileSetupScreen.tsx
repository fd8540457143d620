import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { PendingListingBanner } from '@/components/listing-share/PendingListingBanner';
import { PlansForm } from '@/components/profile/PlansForm';
import { ProfileForm } from '@/components/profile/ProfileForm';
import { QuizForm } from '@/components/profile/QuizForm';
import { SignOutSheet } from '@/components/profile/SignOutSheet';
import { AccountQueryState } from '@/components/settings/AccountQueryState';
import { Screen } from '@/components/ui';

export function ProfileSetupScreen(): ReactElement {
  const { step } = useLocalSearchParams<{ step?: 'quiz' | 'plans' }>();
  const [isSigningOut, setIsSigningOut] = useState(false);

  if (step === 'plans') {
    return (
      <Screen title="What are your plans?" backHref="/profile-setup?step=quiz">
        <PendingListingBanner />
        <AccountQueryState>
          {(user) => (user.name ? <PlansForm user={user} /> : <Redirect href="/profile-setup" />)}
        </AccountQueryState>
      </Screen>
    );
  }

  if (step === 'quiz') {
    return (
      <Screen title="How do you live?" backHref="/profile-setup">
        <PendingListingBanner />
        <AccountQueryState>
          {(user) =>
            user.name ? (
              <QuizForm
                user={user}
                submitLabel="Next"
                onSaved={() => router.push('/profile-setup?step=plans')}
              />
            ) : (
              <Redirect href="/profile-setup" />
            )
          }
        </AccountQueryState>
      </Screen>
    );
  }

  return (
    <Screen title="Set up your profile" onBack={() => setIsSigningOut(true)}>
      <PendingListingBanner />
      <AccountQueryState>
        {(user) => (
          <ProfileForm
            user={user}
            submitLabel="Continue"
            onSaved={() => router.push('/profile-setup?step=quiz')}
          />
        )}
      </AccountQueryState>
      <SignOutSheet isOpen={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </Screen>
  );
}
