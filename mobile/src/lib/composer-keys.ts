import type { KeyboardEvent } from 'react';
import { isBrowser } from './browser';

/** Safari ends a composition before the Enter that confirms it, and marks that key with this code. */
const INPUT_METHOD_KEY_CODE = 229;

function isComposing({ nativeEvent }: KeyboardEvent): boolean {
  return nativeEvent.isComposing || nativeEvent.keyCode === INPUT_METHOD_KEY_CODE;
}

/** In a browser Enter sends and Shift+Enter adds a line. On a phone Return always adds a line. */
export function getComposerKeyProps(onSend: () => void): object {
  if (!isBrowser) return {};
  return {
    rows: 1,
    onKeyPress: (event: KeyboardEvent) => {
      if (event.key !== 'Enter' || event.shiftKey || isComposing(event)) return;
      event.preventDefault();
      onSend();
    },
  };
}
