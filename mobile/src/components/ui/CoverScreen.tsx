import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '@/lib/connectivity';
import { useTheme } from '@/theme/useTheme';
import { Header, type HeaderProps } from './Header';
import { Screen } from './Screen';

/** The scroll offsets between which the header's background fades in. */
const FADE_OFFSETS = [90, 150];

interface CoverScreenProps extends Pick<HeaderProps, 'title' | 'headerRight'> {
  /** Renders a ScrollBody that starts with a photo, and passes it `onScroll`. */
  children: (onScroll: ScrollViewProps['onScroll']) => ReactNode;
}

/** A Screen whose header buttons float over a full-width photo. */
export function CoverScreen({ children, ...headerProps }: CoverScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The Offline banner must stay clear of the status bar.
  const isUnderStatusBar = useIsOnline();
  const topInset = isUnderStatusBar ? insets.top : 0;
  const scrollOffset = useSharedValue(0);
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), FADE_OFFSETS, [0, 1], 'clamp'),
  }));

  const header = (
    <View className="absolute inset-x-0 top-0 z-10">
      <Animated.View style={[StyleSheet.absoluteFill, backgroundStyle]}>
        <View className="flex-1 border-b border-hairline bg-page" />
      </Animated.View>
      {/* Keeps the status bar readable on any photo. */}
      <LinearGradient colors={[colors.page, `${colors.page}00`]} style={{ height: topInset }} />
      <Header {...headerProps} headerCenter={<View />} hasBorder={false} />
    </View>
  );

  return (
    <Screen
      title={headerProps.title}
      backHref="/"
      header={header}
      isUnderStatusBar={isUnderStatusBar}
    >
      {children((event) => scrollOffset.set(event.nativeEvent.contentOffset.y))}
    </Screen>
  );
}
