import { type NotificationPrefs, useGetNotificationPrefsQuery } from '@/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { prefsChanged, selectUnsavedPrefs } from '@/store/slices/notificationsSlice';

export function useNotificationPrefs() {
  const dispatch = useAppDispatch();
  const { data: storedPrefs, isError, refetch } = useGetNotificationPrefsQuery();
  const unsavedPrefs = useAppSelector(selectUnsavedPrefs);

  return {
    prefs: storedPrefs && { ...storedPrefs, ...unsavedPrefs },
    isError,
    refetch,
    updatePrefs: (changes: Partial<NotificationPrefs>) => void dispatch(prefsChanged(changes)),
  };
}
