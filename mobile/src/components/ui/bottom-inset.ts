import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 64;
const MIN_TAB_BAR_OFFSET = 12;

export const HasTabBarContext = createContext(false);

/** The distance from the bottom of the window to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_TAB_BAR_OFFSET);
}

/** The height at the bottom of the screen that the home bar or the tab bar covers. */
export function useBottomInset(): number {
  const safeAreaBottom = useSafeAreaInsets().bottom;
  const tabBarOffset = useTabBarOffset();
  return use(HasTabBarContext) ? tabBarOffset + TAB_BAR_HEIGHT : safeAreaBottom;
}
