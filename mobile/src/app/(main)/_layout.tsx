import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SwipeResultsHost } from '@/components/discovery/SwipeResultsHost';
import { RealtimeHost } from '@/components/realtime/RealtimeHost';
import { useOpenPendingLink } from '@/lib/pending-link';

export default function MainLayout(): ReactElement {
  useOpenPendingLink();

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
