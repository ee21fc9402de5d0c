import { isAnyOf } from '@reduxjs/toolkit';

import { api, getErrorMessage } from '@/api';
import { resyncRequested, sessionStarted } from '@/store/actions';
import {
  prefsChanged,
  prefsChangesSettled,
  selectUnsavedPrefs,
} from '@/store/slices/notificationsSlice';
import type { AppStartListening, AppThunk } from '@/store/types';
import { getTimeZone } from '@/utils/time';
import { showToast } from '@/utils/toast';

const { getNotificationPrefs, updateNotificationPrefs } = api.endpoints;

const saveUnsavedPrefs = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const changes = selectUnsavedPrefs(getState());
  const { data: storedPrefs } = getNotificationPrefs.select()(getState());
  if (storedPrefs) {
    const notificationPrefsUpdate = { ...storedPrefs, ...changes };
    const { data, error } = await dispatch(
      updateNotificationPrefs.initiate({ notificationPrefsUpdate }),
    );
    const isUserChange = Object.keys(changes).some((field) => field !== 'timeZone');
    if (data) dispatch(api.util.updateQueryData('getNotificationPrefs', undefined, () => data));
    else if (isUserChange) {
      showToast(getErrorMessage(error, "Couldn't save the setting. Try again."), { tone: 'error' });
    }
  }
  dispatch(prefsChangesSettled(changes));
};

export function addPrefsListeners(startAppListening: AppStartListening): void {
  // Each request replaces all preferences, so they are sent one at a time.
  startAppListening({
    actionCreator: prefsChanged,
    effect: async (_action, { dispatch, getState, subscribe, unsubscribe }) => {
      unsubscribe();
      while (Object.keys(selectUnsavedPrefs(getState())).length > 0) {
        await dispatch(saveUnsavedPrefs());
      }
      subscribe();
    },
  });

  // Quiet hours are local times. Checked once per resync, because saving refetches the preferences.
  startAppListening({
    matcher: isAnyOf(sessionStarted, resyncRequested),
    effect: async (_action, { cancelActiveListeners, dispatch, take }) => {
      cancelActiveListeners();
      const [{ payload: prefs }] = await take(getNotificationPrefs.matchFulfilled);
      const timeZone = getTimeZone();
      if (prefs.timeZone !== timeZone) dispatch(prefsChanged({ timeZone }));
    },
  });
}
