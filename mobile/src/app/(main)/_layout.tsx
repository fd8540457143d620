import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useResumeCodeEntry } from '@/components/auth/code-entry-navigation';
import { SwipeResultsHost } from '@/components/discovery/SwipeResultsHost';
import { useCurrentFilterDates } from '@/components/filters/useCurrentFilterDates';
import { RealtimeHost } from '@/components/realtime/RealtimeHost';
import { useOpenPendingLink } from '@/lib/pending-link';

export default function MainLayout(): ReactElement {
  useOpenPendingLink();
  useResumeCodeEntry();
  useCurrentFilterDates();

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <SwipeResultsHost />
      <RealtimeHost />
    </>
  );
}
