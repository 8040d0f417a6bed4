import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** Whether the window, divided by the font scale, is too narrow for the regular layouts. */
export function useIsNarrowScreen() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
