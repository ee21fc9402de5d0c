import { submitDraft } from '@/services/sending/submitMessage';
import { sessionStarted } from '@/store/actions';
import type { AppStore } from '@/store/createAppStore';
import { draftEdited, selectDraft } from '@/store/slices/draftsSlice';
import { selectUnsentMessages } from '@/store/slices/unsentMessagesSlice';

import { buildTicket } from './factories';
import { launchTestStore, type TestStoreOptions } from './testStore';

export const SEND_ROUTE = 'POST /tickets/:ticketId/messages';
export const SAVE_DRAFT_ROUTE = 'PUT /tickets/:ticketId/draft';

/** What a user does in the composer of `ticketId`, without rendering it. */
export function createComposerDriver(store: AppStore, ticketId = 'ticket-1') {
  return {
    store,
    type: (body: string) => store.dispatch(draftEdited({ ticketId, body })),
    setKind: (kind: 'reply' | 'note') => store.dispatch(draftEdited({ ticketId, kind })),
    send: (lastSeenMessageId?: string) => store.dispatch(submitDraft(ticketId, lastSeenMessageId)),
    getDraft: () => selectDraft(store.getState(), ticketId),
    getUnsent: () => selectUnsentMessages(store.getState()),
  };
}

/** Starts a signed-in app from AsyncStorage. To restart it, await `quit()` and launch another. */
export async function launchComposer(options: TestStoreOptions = {}) {
  const { store, quit } = await launchTestStore({ tickets: [buildTicket()], ...options });
  store.dispatch(sessionStarted());
  return {
    ...createComposerDriver(store),
    async quit() {
      // A process that has ended starts no request, though earlier ones still reach the server.
      const httpClient = store.dispatch((_dispatch, _getState, extra) => extra.httpClient);
      httpClient.interceptors.request.use(() => new Promise(() => {}));
      await quit();
    },
  };
}
