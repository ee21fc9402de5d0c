import { useAppSelector } from '@/store/hooks';
import { selectUnreadCount } from '@/store/slices/referenceDataSlice';

export function useUnreadCount(): number {
  return useAppSelector(selectUnreadCount);
}
