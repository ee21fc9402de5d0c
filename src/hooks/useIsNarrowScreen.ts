import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 370;

/** True on a small phone, and with large text, where a row has no room for decorative icons. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
