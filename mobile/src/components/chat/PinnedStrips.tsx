import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FontScaleLimit, useIsTopLayer } from '@/components/ui';

/** Hidden while a message is typed, because a small phone has no room left for the messages. */
export function PinnedStrips({ children }: PropsWithChildren): ReactElement {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isTyping = useIsTopLayer() && isKeyboardVisible;
  return (
    <View style={{ display: isTyping ? 'none' : 'flex' }}>
      <FontScaleLimit>{children}</FontScaleLimit>
    </View>
  );
}
