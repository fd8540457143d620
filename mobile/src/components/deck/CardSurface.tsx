import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { isBrowser } from '@/lib/browser';
import { radii } from '@/theme/tokens';

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden', borderRadius: radii.deck, cursor: 'pointer' },
});

interface CardSurfaceProps {
  isTop: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function CardSurface({ isTop, onPress, children }: CardSurfaceProps): ReactElement {
  // A browser's Pressable renders again for each hover, focus and press, five times in a swipe.
  const Surface = isBrowser ? View : Pressable;
  const pressProps = isBrowser
    ? { onClick: onPress, 'aria-disabled': !isTop }
    : { onPress, disabled: !isTop };

  return (
    <Surface
      role="button"
      testID={isTop ? 'top-card' : undefined}
      style={styles.surface}
      {...pressProps}
    >
      {children}
    </Surface>
  );
}
