import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 370;

/** True on a small phone, and with large text, where less than `minWidth` of text fits a row. */
export function useIsNarrowScreen(minWidth = MIN_REGULAR_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
