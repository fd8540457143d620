import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { CodeEntryScreen } from '@/components/auth/CodeEntryScreen';
import { usePendingChallenge } from '@/components/auth/pending-challenge';
import { Button } from '@/components/ui';
import { confirmSignUp } from '@/lib/api/auth';

export function VerifyScreen(): ReactElement {
  const challenge = usePendingChallenge();
  if (!challenge) return <Redirect href="/sign-up" />;
  return (
    <CodeEntryScreen challenge={challenge} backHref="/sign-up" onConfirm={confirmSignUp}>
      <Button
        label="Already have an account? Sign in"
        variant="ghost"
        size="small"
        className="mt-auto"
        onPress={() => router.dismissTo('/sign-in')}
      />
    </CodeEntryScreen>
  );
}
