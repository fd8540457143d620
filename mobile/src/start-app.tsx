import '@expo/metro-runtime';
import '@/theme/global.css';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { initializeApp } from '@/lib/initialize-app';
import { ServicesContext, type AppServices } from '@/lib/services';

/** Starts the app with the `services` that its entry point chose. */
export function startApp(services: AppServices): void {
  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={require.context('./app')} />
      </ServicesContext>
    );
  }

  void SplashScreen.preventAutoHideAsync();
  void initializeApp(services.apiUrl);
  registerRootComponent(App);
}
