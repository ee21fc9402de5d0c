import { api } from '@/api';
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
