import { useIsFocused } from '@react-navigation/native';

import { useAppSelector } from '@/store/hooks';
import { selectIsForeground } from '@/store/slices/connectionSlice';

/** Returns whether the calling screen is on top and the app is in the foreground. */
export function useIsOnScreen(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  return isFocused && isForeground;
}
