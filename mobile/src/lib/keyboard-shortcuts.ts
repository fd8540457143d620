import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { isBrowser } from './browser';

/** In a browser, runs the handler named by a key while the screen is focused and under no sheet. */
export function useKeyboardShortcuts(handlersByKey: Record<string, () => void>): void {
  const isFocused = useIsFocused();

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const handler = handlersByKey[event.key];
    const hasModifier = event.altKey || event.ctrlKey || event.metaKey || event.shiftKey;
    if (!handler || hasModifier || event.repeat || document.querySelector('[aria-modal]')) return;
    event.preventDefault();
    handler();
  });

  useEffect(() => {
    if (!isBrowser || !isFocused) return;
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, [isFocused]);
}
