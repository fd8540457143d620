import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ProfileForm } from '@/components/profile/ProfileForm';
import { QuizForm } from '@/components/profile/QuizForm';
import { SignOutSheet } from '@/components/profile/SignOutSheet';
import { AccountQueryState } from '@/components/settings/AccountQueryState';
import { Screen } from '@/components/ui';
import { finishProfileSetup } from '@/store/session';

export default function ProfileSetupScreen(): ReactElement {
  const { step } = useLocalSearchParams<{ step?: 'quiz' }>();
  const [isSigningOut, setIsSigningOut] = useState(false);

  if (step === 'quiz') {
    return (
      <Screen title="How do you live?" backHref="/profile-setup">
        <AccountQueryState>
          {(user) =>
            user.name ? (
              <QuizForm savedQuiz={user.quiz} submitLabel="Finish" onSaved={finishProfileSetup} />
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
