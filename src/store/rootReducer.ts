import { combineReducers } from '@reduxjs/toolkit';

import { api } from '@/api';

import { unsyncedTextDiscarded } from './actions';
import { readMarkLimits, threadLimits, ticketLimits } from './persistence/cacheLimits';
import { isCacheWipe, persistCache, persistSlice, resetSliceOn } from './persistence/persistSlice';
import { connectionSlice } from './slices/connectionSlice';
import { draftsSlice } from './slices/draftsSlice';
import { filterSlice } from './slices/filterSlice';
import { groupReplyDraftsSlice } from './slices/groupReplyDraftsSlice';
import { inboxSlice } from './slices/inboxSlice';
import { notificationsSlice } from './slices/notificationsSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { presenceSlice } from './slices/presenceSlice';
import { readMarksSlice } from './slices/readMarksSlice';
import { referenceDataSlice } from './slices/referenceDataSlice';
import { sessionSlice } from './slices/sessionSlice';
import { threadsSlice } from './slices/threadsSlice';
import { ticketsSlice } from './slices/ticketsSlice';
import { unsentMessagesSlice } from './slices/unsentMessagesSlice';
import { uploadsSlice } from './slices/uploadsSlice';

// One storage key, so that text moves between a draft and an unsent message in a single write.
const composerSlice = {
  name: 'composer',
  reducer: combineReducers({
    drafts: draftsSlice.reducer,
    groupReplyDrafts: groupReplyDraftsSlice.reducer,
    unsentMessages: unsentMessagesSlice.reducer,
  }),
};

/** A persisted reducer holds its own write queue, so each store needs a new root reducer. */
export function createRootReducer() {
  return combineReducers({
    [api.reducerPath]: api.reducer,
    connection: connectionSlice.reducer,
    presence: presenceSlice.reducer,
    uploads: uploadsSlice.reducer,

    session: persistSlice(sessionSlice, { whitelist: ['user'] }),
    preferences: persistSlice(preferencesSlice),
    notifications: persistSlice(notificationsSlice, {
      whitelist: ['tappedTicketId', 'isPromptDismissed'],
    }),
    filter: persistSlice(resetSliceOn(isCacheWipe, filterSlice)),

    composer: persistSlice(resetSliceOn(unsyncedTextDiscarded.match, composerSlice)),

    inbox: persistCache(inboxSlice, { whitelist: ['lists', 'counts'] }),
    tickets: persistCache(ticketsSlice, {
      whitelist: ['entities', 'recentIds'],
      transforms: ticketLimits,
    }),
    threads: persistCache(threadsSlice, { transforms: threadLimits }),
    readMarks: persistCache(readMarksSlice, { transforms: readMarkLimits }),
    referenceData: persistCache(referenceDataSlice),
  });
}
