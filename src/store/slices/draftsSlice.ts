import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api } from '@/api';
import type { OutgoingAttachment } from '@/services/adapters/files';
import { joinTexts } from '@/utils/text';

import { sessionStarted } from '../actions';
import {
  type DraftContent,
  EMPTY_DRAFT,
  hasDraftContent,
  isDraftSynced,
  type LocalDraft,
  mergeServerDraft,
  type SendOptions,
} from '../draftMerging';
import type { RootState } from '../types';
import { selectHasGroupReplyDraft } from './groupReplyDraftsSlice';
import { draftSubmitted, messageMovedToDraft, selectUnsentMessages } from './unsentMessagesSlice';

const MAX_UNCONFIRMED_VERSION_COUNT = 50;

const { listDrafts, saveDraft } = api.endpoints;

/** Keyed by ticket id. */
type DraftsState = Record<string, LocalDraft>;
type DraftAction<Payload> = PayloadAction<Payload & { ticketId: string }>;

function updateDraft(state: DraftsState, ticketId: string, changes: Partial<LocalDraft>): void {
  state[ticketId] = { ...(state[ticketId] ?? EMPTY_DRAFT), ...changes };
}

/** Applies `changes` as a new version, which is newer than the last even if the clock is behind. */
function editDraft(
  state: DraftsState,
  ticketId: string,
  changes: Partial<LocalDraft>,
  nowMs: number,
): void {
  const { body, aiAssisted, updatedAtMs } = { ...(state[ticketId] ?? EMPTY_DRAFT), ...changes };
  updateDraft(state, ticketId, {
    ...changes,
    aiAssisted: aiAssisted && body.trim() !== '',
    hasMergedText: false,
    unlistedBody: '',
    updatedAtMs: Math.max(nowMs, updatedAtMs + 1),
  });
}

const initialState: DraftsState = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: (create) => ({
    draftEdited: create.preparedReducer(
      (payload: Partial<DraftContent> & { ticketId: string }) => ({
        payload,
        meta: { nowMs: Date.now() },
      }),
      (state, { payload: { ticketId, ...changes }, meta }) =>
        editDraft(state, ticketId, changes, meta.nowMs),
    ),
    sendOptionsChanged(state, action: DraftAction<Partial<SendOptions>>) {
      const { ticketId, ...options } = action.payload;
      updateDraft(state, ticketId, options);
    },
    attachmentAdded(state, action: DraftAction<{ attachment: OutgoingAttachment }>) {
      const { ticketId, attachment } = action.payload;
      const attachments = [...(state[ticketId]?.attachments ?? []), attachment];
      updateDraft(state, ticketId, { attachments });
    },
    attachmentRemoved(state, { payload }: DraftAction<{ attachmentId: string }>) {
      const draft = state[payload.ticketId];
      if (!draft) return;
      draft.attachments = draft.attachments.filter(({ id }) => id !== payload.attachmentId);
    },
  }),
  extraReducers: (builder) => {
    builder
      .addCase(draftSubmitted, (state, { payload: message }) => {
        const changes = {
          body: '',
          attachments: [],
          clientMessageId: null,
          status: null,
          assignToMe: false,
        };
        editDraft(state, message.ticketId, changes, Date.parse(message.createdAt));
      })
      .addCase(messageMovedToDraft, (state, { payload: message, meta }) => {
        const { ticketId, clientMessageId, kind, status, assignToMe } = message;
        const draft = state[ticketId] ?? EMPTY_DRAFT;
        const changes = {
          clientMessageId,
          kind,
          status,
          assignToMe,
          body: joinTexts(message.body, draft.body),
          aiAssisted: message.aiAssisted || draft.aiAssisted,
          attachments: [...message.attachments, ...draft.attachments],
        };
        editDraft(state, ticketId, changes, meta.nowMs);
      })
      .addCase(sessionStarted, (state) => {
        for (const [ticketId, draft] of Object.entries(state)) {
          if (isDraftSynced(draft) && !hasDraftContent(draft)) delete state[ticketId];
        }
      })
      .addMatcher(saveDraft.matchPending, (state, { meta }) => {
        const { ticketId, draftUpdate } = meta.arg.originalArgs;
        const draft = state[ticketId];
        if (!draft) return;
        const versions = [...draft.unconfirmedVersionsMs, Date.parse(draftUpdate.updatedAt)];
        draft.unconfirmedVersionsMs = [...new Set(versions)].slice(-MAX_UNCONFIRMED_VERSION_COUNT);
      })
      .addMatcher(saveDraft.matchFulfilled, (state, { payload: serverDraft }) => {
        const draft = state[serverDraft.ticketId];
        if (draft) state[serverDraft.ticketId] = mergeServerDraft(draft, serverDraft);
      })
      .addMatcher(listDrafts.matchFulfilled, (state, { payload: { items } }) => {
        for (const item of items) {
          state[item.ticketId] = mergeServerDraft(state[item.ticketId] ?? EMPTY_DRAFT, item);
        }
        // The list leaves out the drafts that were sent or cleared on another device.
        const listedIds = new Set(items.map((item) => item.ticketId));
        for (const [ticketId, draft] of Object.entries(state)) {
          if (listedIds.has(ticketId) || !isDraftSynced(draft) || draft.body === '') continue;
          const changes = { body: '', aiAssisted: false, hasMergedText: false };
          updateDraft(state, ticketId, { ...changes, unlistedBody: draft.body });
        }
      });
  },
});

export const { attachmentAdded, attachmentRemoved, draftEdited, sendOptionsChanged } =
  draftsSlice.actions;

export const selectDrafts = (state: RootState): DraftsState => state.composer.drafts;

export const selectDraft = (state: RootState, ticketId: string): LocalDraft =>
  selectDrafts(state)[ticketId] ?? EMPTY_DRAFT;

export const selectHasDraft = (state: RootState, ticketId: string): boolean =>
  hasDraftContent(selectDraft(state, ticketId));

/** True if something that the user wrote or attached exists only on this phone. */
export const selectHasUnsyncedText = (state: RootState): boolean =>
  selectUnsentMessages(state).length > 0 ||
  selectHasGroupReplyDraft(state) ||
  Object.values(selectDrafts(state)).some(
    (draft) => draft.attachments.length > 0 || (hasDraftContent(draft) && !isDraftSynced(draft)),
  );
