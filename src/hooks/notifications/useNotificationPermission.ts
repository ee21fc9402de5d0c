import { useAdapters } from '@/services/adapters';
import { requestPermission } from '@/services/notifications/notificationThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  promptDismissed,
  selectNotificationPermission,
  selectShouldShowPrompt,
} from '@/store/slices/notificationsSlice';

export function useNotificationPermission() {
  const dispatch = useAppDispatch();
  const { notifications } = useAdapters();

  return {
    permission: useAppSelector(selectNotificationPermission),
    shouldShowPrompt: useAppSelector(selectShouldShowPrompt),
    requestPermission: () => void dispatch(requestPermission()),
    dismissPrompt: () => void dispatch(promptDismissed()),
    openSystemSettings: () => void notifications.openSystemSettings(),
  };
}
