import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { isBrowser } from '@/lib/browser';
import { useAppearanceStore } from '@/store/appearance';
import { palettes, type ColorScheme } from './tokens';
import { ColorSchemeContext } from './useTheme';

const navigationThemes: Record<ColorScheme, Theme> = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palettes.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: palettes.dark.page } },
};

export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useLayoutEffect(() => {
    // In a browser NativeWind does not resolve 'system' to the `dark` class.
    colorScheme.set(isBrowser ? scheme : appearance);
    void setBackgroundColorAsync(palettes[scheme].page);
  }, [appearance, scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationThemes[scheme]}>{children}</ThemeProvider>
    </ColorSchemeContext>
  );
}
