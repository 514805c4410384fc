import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 385;

/** True on a small phone, or with text so large that a regular one has as little room. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
