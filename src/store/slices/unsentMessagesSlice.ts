import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api, type Message } from '@/api';
import type { FileInfo, OutgoingAttachment } from '@/services/adapters/files';

import { sessionStarted, socketEventReceived } from '../actions';
import type { DraftContent, SendOptions } from '../draftMerging';
import type { RootState } from '../types';

export type UnsentMessage = DraftContent &
  SendOptions & {
    clientMessageId: string;
    ticketId: string;
    attachments: OutgoingAttachment[];
    lastSeenMessageId: string | null;
    /** The saved versions of the draft that the send blanks, oldest first. */
    knownDraftVersions: string[];
    createdAt: string;
    /** A `held` message was refused until the user has seen what the thread now holds. */
    state: 'sending' | 'failed' | 'held';
    errorMessage: string | null;
  };

type MessageUpdate = { clientMessageId: string; changes: Partial<UnsentMessage> };

const formatSizes = (files: FileInfo[]) => files.map((file) => file.sizeBytes).join();

/** The id alone is not enough: a message keeps it through an edit. */
function isStoredAs(unsent: UnsentMessage, stored: Message): boolean {
  return (
    stored.clientMessageId === unsent.clientMessageId &&
    stored.kind === unsent.kind &&
    stored.body === unsent.body &&
    formatSizes(stored.attachments) === formatSizes(unsent.attachments)
  );
}

function removeStored(state: UnsentMessage[], storedMessages: Message[]): UnsentMessage[] {
  const remaining = state.filter(
    (unsent) => !storedMessages.some((stored) => isStoredAs(unsent, stored)),
  );
  return remaining.length === state.length ? state : remaining;
}

/** Oldest first. */
const initialState: UnsentMessage[] = [];

export const unsentMessagesSlice = createSlice({
  name: 'unsentMessages',
  initialState,
  reducers: (create) => ({
    messageSubmitted(state, action: PayloadAction<UnsentMessage>) {
      state.push(action.payload);
    },
    /** Also empties the ticket's draft. */
    draftSubmitted(state, action: PayloadAction<UnsentMessage>) {
      state.push(action.payload);
    },
    unsentMessageUpdated(state, { payload }: PayloadAction<MessageUpdate>) {
      const message = state.find((unsent) => unsent.clientMessageId === payload.clientMessageId);
      if (message) Object.assign(message, payload.changes);
    },
    messageMovedToDraft: create.preparedReducer(
      (message: UnsentMessage) => ({ payload: message, meta: { nowMs: Date.now() } }),
      (state, { payload }) =>
        state.filter((message) => message.clientMessageId !== payload.clientMessageId),
    ),
  }),
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (state) => {
        // Their requests ended with the previous process.
        for (const message of state) if (message.state === 'sending') message.state = 'failed';
      })
      .addCase(socketEventReceived, (state, { payload: event }) =>
        'message' in event ? removeStored(state, [event.message]) : state,
      )
      .addMatcher(api.endpoints.sendMessage.matchFulfilled, (state, { payload: message }) =>
        removeStored(state, [message]),
      )
      .addMatcher(api.endpoints.listMessages.matchFulfilled, (state, { payload: page }) =>
        removeStored(state, page.items),
      );
  },
});

export const { draftSubmitted, messageMovedToDraft, messageSubmitted, unsentMessageUpdated } =
  unsentMessagesSlice.actions;

export const isSubmission = isAnyOf(draftSubmitted, messageSubmitted);

export const selectUnsentMessages = (state: RootState): UnsentMessage[] =>
  state.composer.unsentMessages;

export const selectUnsentMessage = (state: RootState, clientMessageId: string) =>
  selectUnsentMessages(state).find((message) => message.clientMessageId === clientMessageId);

export const selectHasFailedMessage = (state: RootState, ticketId: string): boolean =>
  selectUnsentMessages(state).some(
    (message) => message.ticketId === ticketId && message.state !== 'sending',
  );
