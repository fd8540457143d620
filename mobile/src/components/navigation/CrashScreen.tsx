import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui';
import { AppThemeProvider } from '@/theme/AppThemeProvider';

/** Replaces the root layout after a render error, so it provides its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppThemeProvider>
      <View role="main" className="flex-1 bg-page">
        <EmptyState
          illustration="error"
          title="Something went wrong"
          message="Your bookings and messages are safe."
          action={{ label: 'Try again', onPress: retry }}
        />
      </View>
    </AppThemeProvider>
  );
}
