import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useResumeCodeEntry } from '@/components/auth/pending-challenge';

export default function AuthLayout(): ReactElement {
  useResumeCodeEntry();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="sign-in" />
    </Stack>
  );
}
