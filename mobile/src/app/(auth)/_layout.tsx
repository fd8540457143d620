import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useResumeCodeEntry } from '@/components/auth/code-entry-navigation';
import { usePendingListingId } from '@/lib/pending-link';

export default function AuthLayout(): ReactElement {
  const isFromSharedLink = usePendingListingId() !== undefined;
  useResumeCodeEntry();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      {/* The first screen is where a visitor starts. */}
      <Stack.Screen name={isFromSharedLink ? 'sign-up' : 'sign-in'} />
    </Stack>
  );
}
