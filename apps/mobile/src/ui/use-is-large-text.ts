import { useWindowDimensions } from 'react-native';

/** The window's width divided by the font scale. Below it, a line holds only two or three words. */
const MINIMUM_SCALED_WIDTH = 260;

/** True when decorative icons should give their width to the text. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MINIMUM_SCALED_WIDTH;
}
