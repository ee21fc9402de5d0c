import { api, getErrorMessage, type NotificationPrefs } from '@/api';
import { showToast } from '@/utils/toast';
import type { DeviceToken } from '@/services/adapters/notifications';
import { permissionChecked, promptDismissed } from '@/store/slices/notificationsSlice';
import { selectIsSignedIn } from '@/store/slices/sessionSlice';
import type { AppThunk } from '@/store/types';

export const checkPermission =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { notifications }) => {
    dispatch(permissionChecked(await notifications.getPermission()));
  };

export const requestPermission =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { notifications }) => {
    dispatch(promptDismissed());
    dispatch(permissionChecked(await notifications.requestPermission()));
  };

export const sendDeviceToken =
  (deviceRegistration: DeviceToken): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) return;
    await dispatch(api.endpoints.registerDevice.initiate({ deviceRegistration }, { track: false }));
  };

export const registerDevice =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { notifications }) => {
    // Fails offline and in a build without push credentials; "Send a test alert" reports that.
    const deviceToken = await notifications.getDeviceToken().catch(() => null);
    if (deviceToken) await dispatch(sendDeviceToken(deviceToken));
  };

/** Shows `changes` at once, and takes them back with a toast if the server does not store them. */
export const updateNotificationPrefs =
  (changes: Partial<NotificationPrefs>): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { data: storedPrefs } = api.endpoints.getNotificationPrefs.select()(getState());
    if (!storedPrefs) return;
    const patch = dispatch(
      api.util.updateQueryData('getNotificationPrefs', undefined, (prefs) => {
        Object.assign(prefs, changes);
      }),
    );
    const { error } = await dispatch(
      api.endpoints.updateNotificationPrefs.initiate({
        notificationPrefsUpdate: { ...storedPrefs, ...changes },
      }),
    );
    if (error) {
      patch.undo();
      showToast(getErrorMessage(error, "Couldn't save the setting. Try again."), { tone: 'error' });
    }
  };
