import { api } from '@/api';
import type { AppThunk } from '@/store/types';

/** Resolves once the stored thread has been refreshed by a request that started after this call. */
export const refetchThread =
  (ticketId: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(api.util.getRunningQueryThunk('listMessages', { ticketId }));
    await dispatch(
      api.endpoints.listMessages.initiate({ ticketId }, { forceRefetch: true, subscribe: false }),
    );
  };
