import { useWindowDimensions } from 'react-native';

/** In a shorter window, a card's full text would cover more than half of its photo. */
const MIN_REGULAR_WINDOW_HEIGHT = 760;

export function useIsCompactCard(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
