import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ScreenPreloader } from '@/components/navigation/ScreenPreloader';
import { ToastHost } from '@/components/ui/Toast';
import { queryClient } from '@/lib/api/query-client';
import { isBrowser } from '@/lib/browser';
import { selectSessionStatus, useSessionStore } from '@/store/session';
import { AppThemeProvider } from '@/theme/AppThemeProvider';
import { fontAssets } from '@/theme/fonts';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function RootLayout(): ReactElement | null {
  const status = useSessionStore(selectSessionStatus);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <AppThemeProvider>
            <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
              <Stack.Protected guard={status === 'signedIn'}>
                <Stack.Screen name="(main)" />
              </Stack.Protected>
              <Stack.Protected guard={status === 'onboarding'}>
                <Stack.Screen name="onboarding" />
              </Stack.Protected>
              <Stack.Protected guard={status === 'signedOut'}>
                <Stack.Screen name="(auth)" />
              </Stack.Protected>
              <Stack.Protected guard={status === 'needsProfile'}>
                <Stack.Screen name="profile-setup" />
              </Stack.Protected>
            </Stack>
            <ToastHost />
          </AppThemeProvider>
          {isBrowser && <ScreenPreloader />}
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
