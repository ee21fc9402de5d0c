import { generatedApi } from './generated/api';

const AI_TIMEOUT_MS = 20_000;

export const api = generatedApi.enhanceEndpoints({
  addTagTypes: ['NotificationPrefs', 'SavedReplies', 'SavedViews', 'Store', 'TicketCounts'],
  endpoints: {
    getTicketCounts: { providesTags: ['TicketCounts'] },
    listSavedViews: { providesTags: ['SavedViews'] },
    createSavedView: { invalidatesTags: ['SavedViews'] },
    renameSavedView: { invalidatesTags: ['SavedViews'] },
    deleteSavedView: { invalidatesTags: ['SavedViews'] },
    listSavedReplies: { providesTags: ['SavedReplies'] },
    createSavedReply: { invalidatesTags: ['SavedReplies'] },
    updateSavedReply: { invalidatesTags: ['SavedReplies'] },
    deleteSavedReply: { invalidatesTags: ['SavedReplies'] },
    getStore: { providesTags: ['Store'] },
    updateStore: { invalidatesTags: ['Store'] },
    getNotificationPrefs: { providesTags: ['NotificationPrefs'] },
    updateNotificationPrefs: { invalidatesTags: ['NotificationPrefs'] },
    suggestReply: { extraOptions: { timeoutMs: AI_TIMEOUT_MS } },
    improveReply: { extraOptions: { timeoutMs: AI_TIMEOUT_MS } },
  },
});
