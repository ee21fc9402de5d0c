import { api, isRetryableError } from '@/api';
import { resyncRequested } from '@/store/actions';
import { selectIsOnline } from '@/store/slices/connectionSlice';
import {
  messageDisplayed,
  type ReadMark,
  readMarkSettled,
  selectUnsyncedReadMarks,
} from '@/store/slices/readMarksSlice';
import { selectIsSignedIn } from '@/store/slices/sessionSlice';
import type { AppStartListening, AppThunk } from '@/store/types';

const sendReadMark =
  (mark: ReadMark): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const { ticketId, messageId } = mark;
    const { error } = await dispatch(
      api.endpoints.markTicketRead.initiate(
        { ticketId, readMarkUpdate: { messageId } },
        { track: false },
      ),
    );
    if (!isRetryableError(error)) dispatch(readMarkSettled(mark));
  };

export function addReadMarkListeners(startAppListening: AppStartListening): void {
  startAppListening({
    actionCreator: messageDisplayed,
    effect: async ({ payload: { ticketId } }, { dispatch, getState }) => {
      const mark = selectUnsyncedReadMarks(getState())[ticketId];
      if (mark && selectIsOnline(getState())) await dispatch(sendReadMark(mark));
    },
  });

  startAppListening({
    actionCreator: resyncRequested,
    effect: async (_action, { dispatch, getState }) => {
      if (!selectIsSignedIn(getState())) return;
      const marks = Object.values(selectUnsyncedReadMarks(getState()));
      await Promise.all(marks.map((mark) => dispatch(sendReadMark(mark))));
    },
  });
}
