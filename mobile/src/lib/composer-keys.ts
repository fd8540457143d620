import type { KeyboardEvent } from 'react';
import { isBrowser } from './browser';

/** In a browser Enter sends and Shift+Enter adds a line. On a phone Return always adds a line. */
export function getComposerKeyProps(onSend: () => void): object {
  if (!isBrowser) return {};
  return {
    rows: 1,
    onKeyPress: (event: KeyboardEvent) => {
      if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
      event.preventDefault();
      onSend();
    },
  };
}
