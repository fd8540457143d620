import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { isBrowser } from '@/lib/browser';

interface CardSurfaceProps {
  /** Undefined while the last card leaves. */
  onPress: (() => void) | undefined;
  children: ReactNode;
}

/** The button that holds the cards. Its accessible name is the text of the top one. */
export function CardSurface({ onPress, children }: CardSurfaceProps): ReactElement {
  // A browser's Pressable renders again for each hover, focus and press.
  const Surface = isBrowser ? View : Pressable;
  const pressProps = isBrowser
    ? { onClick: onPress, 'aria-disabled': !onPress }
    : { onPress, disabled: !onPress };

  return (
    <Surface role="button" className="flex-1 rounded-deck" {...pressProps}>
      {children}
    </Surface>
  );
}
