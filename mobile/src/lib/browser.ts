import { useFocusEffect } from 'expo-router';
import { useCallback, type KeyboardEvent } from 'react';
import { Platform, type Role } from 'react-native';

export const isBrowser = Platform.OS === 'web';

/** Lets a keyboard scroll a region that holds no control. */
export const scrollRegionProps = isBrowser ? ({ tabIndex: 0 } as const) : {};

const SPACE_KEY_ROLES: Role[] = ['checkbox', 'radio', 'switch', 'tab'];

/** react-native-web activates only buttons with Space; ARIA expects it of these roles too. */
export function getSpaceKeyProps(role: Role, onPress?: () => void): object {
  if (!isBrowser || !SPACE_KEY_ROLES.includes(role)) return {};
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.();
    },
  };
}

export function useDocumentTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      if (isBrowser) document.title = `${title} · Semestay`;
    }, [title]),
  );
}
