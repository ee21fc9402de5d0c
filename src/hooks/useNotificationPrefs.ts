import { type NotificationPrefs, useGetNotificationPrefsQuery } from '@/api';
import { updateNotificationPrefs } from '@/services/notifications/notificationThunks';
import { useAppDispatch } from '@/store/hooks';

export function useNotificationPrefs() {
  const dispatch = useAppDispatch();
  const { data: prefs, isError, refetch } = useGetNotificationPrefsQuery();

  return {
    prefs,
    isError,
    refetch,
    updatePrefs: (changes: Partial<NotificationPrefs>) =>
      void dispatch(updateNotificationPrefs(changes)),
  };
}
