import { api } from '@/api';
import { sessionStarted } from '@/store/actions';
import { selectReferenceData } from '@/store/slices/referenceDataSlice';
import type { AppStartListening } from '@/store/types';

const { getMe, getNotificationPrefs, listSavedReplies, listSavedViews, listStaff } = api.endpoints;

export function addReferenceDataListeners(startAppListening: AppStartListening): void {
  startAppListening({
    actionCreator: sessionStarted,
    effect: (_action, { dispatch, getState }) => {
      const { savedViews, savedReplies, staff, notificationPrefs } =
        selectReferenceData(getState());
      const storedEntries = [
        savedViews && ({ endpointName: 'listSavedViews', value: savedViews } as const),
        savedReplies && ({ endpointName: 'listSavedReplies', value: savedReplies } as const),
        staff && ({ endpointName: 'listStaff', value: staff } as const),
        notificationPrefs &&
          ({ endpointName: 'getNotificationPrefs', value: notificationPrefs } as const),
      ].flatMap((entry) => (entry ? [{ ...entry, arg: undefined }] : []));
      dispatch(api.util.upsertQueryEntries(storedEntries));

      // These subscriptions last for the session, so each resync refreshes them.
      void dispatch(getMe.initiate());
      void dispatch(listSavedViews.initiate());
      void dispatch(listSavedReplies.initiate());
      void dispatch(listStaff.initiate());
      void dispatch(getNotificationPrefs.initiate());
    },
  });
}
