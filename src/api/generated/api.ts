import { baseApi as api } from "../baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    listTickets: build.query<ListTicketsApiResponse, ListTicketsApiArg>({
      query: (queryArg) => ({
        url: `/tickets`,
        params: {
          storeId: queryArg.storeId,
          status: queryArg.status,
          priority: queryArg.priority,
          createdFrom: queryArg.createdFrom,
          createdTo: queryArg.createdTo,
          timeZone: queryArg.timeZone,
          query: queryArg.query,
          assignee: queryArg.assignee,
          sort: queryArg.sort,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getTicketCounts: build.query<
      GetTicketCountsApiResponse,
      GetTicketCountsApiArg
    >({
      query: (queryArg) => ({
        url: `/tickets/counts`,
        params: {
          storeId: queryArg.storeId,
          status: queryArg.status,
          priority: queryArg.priority,
          createdFrom: queryArg.createdFrom,
          createdTo: queryArg.createdTo,
          timeZone: queryArg.timeZone,
        },
      }),
    }),
    getTicket: build.query<GetTicketApiResponse, GetTicketApiArg>({
      query: (queryArg) => ({ url: `/tickets/${queryArg.ticketId}` }),
    }),
    updateTicket: build.mutation<UpdateTicketApiResponse, UpdateTicketApiArg>({
      query: (queryArg) => ({
        url: `/tickets/${queryArg.ticketId}`,
        method: "PATCH",
        body: queryArg.ticketUpdate,
      }),
    }),
    assignTicket: build.mutation<AssignTicketApiResponse, AssignTicketApiArg>({
      query: (queryArg) => ({
        url: `/tickets/${queryArg.ticketId}/assignee`,
        method: "PUT",
        body: queryArg.assigneeUpdate,
      }),
    }),
    listAssigneeOptions: build.query<
      ListAssigneeOptionsApiResponse,
      ListAssigneeOptionsApiArg
    >({
      query: (queryArg) => ({
        url: `/tickets/${queryArg.ticketId}/assignee-options`,
      }),
    }),
    markTicketRead: build.mutation<
      MarkTicketReadApiResponse,
      MarkTicketReadApiArg
    >({
      query: (queryArg) => ({
        url: `/tickets/${queryArg.ticketId}/read`,
        method: "PUT",
        body: queryArg.readMarkUpdate,
      }),
    }),
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: (queryArg) => ({
        url: `/tickets/${queryArg.ticketId}/messages`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
      query: (queryArg) => ({
        url: `/tickets/${queryArg.ticketId}/messages`,
        method: "POST",
        body: queryArg.messageCreate,
      }),
    }),
    retryMessage: build.mutation<RetryMessageApiResponse, RetryMessageApiArg>({
      query: (queryArg) => ({
        url: `/messages/${queryArg.messageId}/retry`,
        method: "POST",
      }),
    }),
    getMessageFullText: build.query<
      GetMessageFullTextApiResponse,
      GetMessageFullTextApiArg
    >({
      query: (queryArg) => ({
        url: `/messages/${queryArg.messageId}/full-text`,
      }),
    }),
    listDrafts: build.query<ListDraftsApiResponse, ListDraftsApiArg>({
      query: () => ({ url: `/drafts` }),
    }),
    saveDraft: build.mutation<SaveDraftApiResponse, SaveDraftApiArg>({
      query: (queryArg) => ({
        url: `/tickets/${queryArg.ticketId}/draft`,
        method: "PUT",
        body: queryArg.draftUpdate,
      }),
    }),
    listRelatedTickets: build.query<
      ListRelatedTicketsApiResponse,
      ListRelatedTicketsApiArg
    >({
      query: (queryArg) => ({
        url: `/tickets/${queryArg.ticketId}/related-tickets`,
      }),
    }),
    uploadAttachment: build.mutation<
      UploadAttachmentApiResponse,
      UploadAttachmentApiArg
    >({
      query: (queryArg) => ({
        url: `/attachments`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    downloadAttachment: build.query<
      DownloadAttachmentApiResponse,
      DownloadAttachmentApiArg
    >({
      query: (queryArg) => ({ url: `/attachments/${queryArg.attachmentId}` }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    listStaff: build.query<ListStaffApiResponse, ListStaffApiArg>({
      query: () => ({ url: `/staff` }),
    }),
    getStore: build.query<GetStoreApiResponse, GetStoreApiArg>({
      query: (queryArg) => ({ url: `/stores/${queryArg.storeId}` }),
    }),
    updateStore: build.mutation<UpdateStoreApiResponse, UpdateStoreApiArg>({
      query: (queryArg) => ({
        url: `/stores/${queryArg.storeId}`,
        method: "PATCH",
        body: queryArg.storeUpdate,
      }),
    }),
    listRequesters: build.query<
      ListRequestersApiResponse,
      ListRequestersApiArg
    >({
      query: (queryArg) => ({
        url: `/stores/${queryArg.storeId}/requesters`,
        params: {
          query: queryArg.query,
        },
      }),
    }),
    listSavedViews: build.query<
      ListSavedViewsApiResponse,
      ListSavedViewsApiArg
    >({
      query: () => ({ url: `/saved-views` }),
    }),
    createSavedView: build.mutation<
      CreateSavedViewApiResponse,
      CreateSavedViewApiArg
    >({
      query: (queryArg) => ({
        url: `/saved-views`,
        method: "POST",
        body: queryArg.savedViewCreate,
      }),
    }),
    renameSavedView: build.mutation<
      RenameSavedViewApiResponse,
      RenameSavedViewApiArg
    >({
      query: (queryArg) => ({
        url: `/saved-views/${queryArg.viewId}`,
        method: "PATCH",
        body: queryArg.savedViewRename,
      }),
    }),
    deleteSavedView: build.mutation<
      DeleteSavedViewApiResponse,
      DeleteSavedViewApiArg
    >({
      query: (queryArg) => ({
        url: `/saved-views/${queryArg.viewId}`,
        method: "DELETE",
      }),
    }),
    listSavedReplies: build.query<
      ListSavedRepliesApiResponse,
      ListSavedRepliesApiArg
    >({
      query: () => ({ url: `/saved-replies` }),
    }),
    createSavedReply: build.mutation<
      CreateSavedReplyApiResponse,
      CreateSavedReplyApiArg
    >({
      query: (queryArg) => ({
        url: `/saved-replies`,
        method: "POST",
        body: queryArg.savedReplyInput,
      }),
    }),
    updateSavedReply: build.mutation<
      UpdateSavedReplyApiResponse,
      UpdateSavedReplyApiArg
    >({
      query: (queryArg) => ({
        url: `/saved-replies/${queryArg.replyId}`,
        method: "PUT",
        body: queryArg.savedReplyInput,
      }),
    }),
    deleteSavedReply: build.mutation<
      DeleteSavedReplyApiResponse,
      DeleteSavedReplyApiArg
    >({
      query: (queryArg) => ({
        url: `/saved-replies/${queryArg.replyId}`,
        method: "DELETE",
      }),
    }),
    getNotificationPrefs: build.query<
      GetNotificationPrefsApiResponse,
      GetNotificationPrefsApiArg
    >({
      query: () => ({ url: `/me/notification-prefs` }),
    }),
    updateNotificationPrefs: build.mutation<
      UpdateNotificationPrefsApiResponse,
      UpdateNotificationPrefsApiArg
    >({
      query: (queryArg) => ({
        url: `/me/notification-prefs`,
        method: "PUT",
        body: queryArg.notificationPrefsUpdate,
      }),
    }),
    registerDevice: build.mutation<
      RegisterDeviceApiResponse,
      RegisterDeviceApiArg
    >({
      query: (queryArg) => ({
        url: `/me/device`,
        method: "PUT",
        body: queryArg.deviceRegistration,
      }),
    }),
    sendTestAlert: build.mutation<
      SendTestAlertApiResponse,
      SendTestAlertApiArg
    >({
      query: () => ({ url: `/me/test-alert`, method: "POST" }),
    }),
    suggestReply: build.mutation<SuggestReplyApiResponse, SuggestReplyApiArg>({
      query: (queryArg) => ({
        url: `/ai/suggest`,
        method: "POST",
        body: queryArg.suggestRequest,
      }),
    }),
    improveReply: build.mutation<ImproveReplyApiResponse, ImproveReplyApiArg>({
      query: (queryArg) => ({
        url: `/ai/improve`,
        method: "POST",
        body: queryArg.improveRequest,
      }),
    }),
    getSocketEvent: build.query<
      GetSocketEventApiResponse,
      GetSocketEventApiArg
    >({
      query: () => ({ url: `/ws` }),
    }),
    submitRequest: build.mutation<
      SubmitRequestApiResponse,
      SubmitRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/intake`,
        method: "POST",
        body: queryArg.intakeRequest,
      }),
    }),
    submitMail: build.mutation<SubmitMailApiResponse, SubmitMailApiArg>({
      query: (queryArg) => ({
        url: `/intake/email`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    issueTokens: build.mutation<IssueTokensApiResponse, IssueTokensApiArg>({
      query: (queryArg) => ({
        url: `/auth/token`,
        method: "POST",
        body: queryArg.tokenRequest,
      }),
    }),
    revokeToken: build.mutation<RevokeTokenApiResponse, RevokeTokenApiArg>({
      query: (queryArg) => ({
        url: `/auth/revoke`,
        method: "POST",
        body: queryArg.revocationRequest,
      }),
    }),
    getLiveness: build.query<GetLivenessApiResponse, GetLivenessApiArg>({
      query: () => ({ url: `/health/live` }),
    }),
    getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
      query: () => ({ url: `/health/ready` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListTicketsApiResponse =
  /** status 200 Successful Response */ PageTicketListItem;
export type ListTicketsApiArg = {
  storeId?: string[];
  status?: TicketStatus[];
  priority?: TicketPriority[];
  createdFrom?: string | null;
  createdTo?: string | null;
  timeZone?: string;
  query?: string | null;
  assignee?: ("anyone" | "me" | "unassigned") | string;
  sort?: TicketSort;
  cursor?: string | null;
};
export type GetTicketCountsApiResponse =
  /** status 200 Successful Response */ TicketCounts;
export type GetTicketCountsApiArg = {
  storeId?: string[];
  status?: TicketStatus[];
  priority?: TicketPriority[];
  createdFrom?: string | null;
  createdTo?: string | null;
  timeZone?: string;
};
export type GetTicketApiResponse =
  /** status 200 Successful Response */ UserTicket;
export type GetTicketApiArg = {
  ticketId: string;
};
export type UpdateTicketApiResponse =
  /** status 200 Successful Response */ UserTicket;
export type UpdateTicketApiArg = {
  ticketId: string;
  ticketUpdate: TicketUpdate;
};
export type AssignTicketApiResponse =
  /** status 200 Successful Response */ UserTicket;
export type AssignTicketApiArg = {
  ticketId: string;
  assigneeUpdate: AssigneeUpdate;
};
export type ListAssigneeOptionsApiResponse =
  /** status 200 Successful Response */ ItemListAssigneeOption;
export type ListAssigneeOptionsApiArg = {
  ticketId: string;
};
export type MarkTicketReadApiResponse =
  /** status 200 Successful Response */ ReadMark;
export type MarkTicketReadApiArg = {
  ticketId: string;
  readMarkUpdate: ReadMarkUpdate;
};
export type ListMessagesApiResponse =
  /** status 200 Successful Response */ PageMessageResponse;
export type ListMessagesApiArg = {
  ticketId: string;
  cursor?: string | null;
};
export type SendMessageApiResponse =
  /** status 200 Successful Response */ MessageResponse;
export type SendMessageApiArg = {
  ticketId: string;
  messageCreate: MessageCreate;
};
export type RetryMessageApiResponse =
  /** status 200 Successful Response */ MessageResponse;
export type RetryMessageApiArg = {
  messageId: string;
};
export type GetMessageFullTextApiResponse =
  /** status 200 Successful Response */ MessageFullText;
export type GetMessageFullTextApiArg = {
  messageId: string;
};
export type ListDraftsApiResponse =
  /** status 200 Successful Response */ ItemListDraftResponse;
export type ListDraftsApiArg = void;
export type SaveDraftApiResponse =
  /** status 200 Successful Response */ DraftResponse;
export type SaveDraftApiArg = {
  ticketId: string;
  draftUpdate: DraftUpdate;
};
export type ListRelatedTicketsApiResponse =
  /** status 200 Successful Response */ RelatedTicketsResponse;
export type ListRelatedTicketsApiArg = {
  ticketId: string;
};
export type UploadAttachmentApiResponse =
  /** status 201 Successful Response */ AttachmentResponse;
export type UploadAttachmentApiArg = {
  body: {
    file: Blob;
  };
};
export type DownloadAttachmentApiResponse =
  /** status 200 Successful Response */ Blob;
export type DownloadAttachmentApiArg = {
  attachmentId: string;
};
export type GetMeApiResponse = /** status 200 Successful Response */ Me;
export type GetMeApiArg = void;
export type ListStaffApiResponse =
  /** status 200 Successful Response */ ItemListStaffMember;
export type ListStaffApiArg = void;
export type GetStoreApiResponse =
  /** status 200 Successful Response */ StoreResponse;
export type GetStoreApiArg = {
  storeId: string;
};
export type UpdateStoreApiResponse =
  /** status 200 Successful Response */ StoreResponse;
export type UpdateStoreApiArg = {
  storeId: string;
  storeUpdate: StoreUpdate;
};
export type ListRequestersApiResponse =
  /** status 200 Successful Response */ ItemListRequesterResponse;
export type ListRequestersApiArg = {
  storeId: string;
  query?: string;
};
export type ListSavedViewsApiResponse =
  /** status 200 Successful Response */ ItemListSavedViewResponse;
export type ListSavedViewsApiArg = void;
export type CreateSavedViewApiResponse =
  /** status 201 Successful Response */ SavedViewResponse;
export type CreateSavedViewApiArg = {
  savedViewCreate: SavedViewCreate;
};
export type RenameSavedViewApiResponse =
  /** status 200 Successful Response */ SavedViewResponse;
export type RenameSavedViewApiArg = {
  viewId: string;
  savedViewRename: SavedViewRename;
};
export type DeleteSavedViewApiResponse = unknown;
export type DeleteSavedViewApiArg = {
  viewId: string;
};
export type ListSavedRepliesApiResponse =
  /** status 200 Successful Response */ ItemListSavedReplyResponse;
export type ListSavedRepliesApiArg = void;
export type CreateSavedReplyApiResponse =
  /** status 201 Successful Response */ SavedReplyResponse;
export type CreateSavedReplyApiArg = {
  savedReplyInput: SavedReplyInput;
};
export type UpdateSavedReplyApiResponse =
  /** status 200 Successful Response */ SavedReplyResponse;
export type UpdateSavedReplyApiArg = {
  replyId: string;
  savedReplyInput: SavedReplyInput;
};
export type DeleteSavedReplyApiResponse = unknown;
export type DeleteSavedReplyApiArg = {
  replyId: string;
};
export type GetNotificationPrefsApiResponse =
  /** status 200 Successful Response */ NotificationPrefsResponse;
export type GetNotificationPrefsApiArg = void;
export type UpdateNotificationPrefsApiResponse =
  /** status 200 Successful Response */ NotificationPrefsResponse;
export type UpdateNotificationPrefsApiArg = {
  notificationPrefsUpdate: NotificationPrefsUpdate;
};
export type RegisterDeviceApiResponse = unknown;
export type RegisterDeviceApiArg = {
  deviceRegistration: DeviceRegistration;
};
export type SendTestAlertApiResponse =
  /** status 200 Successful Response */ AlertResultResponse;
export type SendTestAlertApiArg = void;
export type SuggestReplyApiResponse =
  /** status 200 Successful Response */ AiDraftResponse;
export type SuggestReplyApiArg = {
  suggestRequest: SuggestRequest;
};
export type ImproveReplyApiResponse =
  /** status 200 Successful Response */ AiDraftResponse;
export type ImproveReplyApiArg = {
  improveRequest: ImproveRequest;
};
export type GetSocketEventApiResponse =
  /** status 200 Successful Response */ SocketEvent;
export type GetSocketEventApiArg = void;
export type SubmitRequestApiResponse =
  | /** status 200 Already stored */ IntakeReceipt
  | /** status 201 Successful Response */ IntakeReceipt;
export type SubmitRequestApiArg = {
  intakeRequest: {
    requester: {
      name: string;
      contact: string;
      kind?: "owner" | "customer";
    };
    /** Required unless ticketNumber is given. */
    subject?: string | null;
    body: string;
    /** Of a new ticket; normal if absent. */
    priority?: ("low" | "normal" | "high" | "urgent") | null;
    /** Of a new ticket; email if absent. */
    channel?: ("email" | "webhook") | null;
    /** The ticket that this answers. */
    ticketNumber?: number | null;
    /** Makes a repeated request harmless. */
    externalId?: string | null;
  };
};
export type SubmitMailApiResponse =
  | /** status 200 Already stored */ IntakeReceipt
  | /** status 201 Successful Response */ IntakeReceipt;
export type SubmitMailApiArg = {
  body: Blob;
};
export type IssueTokensApiResponse =
  /** status 200 Successful Response */ TokenResponse;
export type IssueTokensApiArg = {
  tokenRequest: TokenRequest;
};
export type RevokeTokenApiResponse = unknown;
export type RevokeTokenApiArg = {
  revocationRequest: RevocationRequest;
};
export type GetLivenessApiResponse =
  /** status 200 Successful Response */ HealthResponse;
export type GetLivenessApiArg = void;
export type GetReadinessApiResponse =
  /** status 200 Successful Response */ HealthResponse;
export type GetReadinessApiArg = void;
export type RequesterKind = "owner" | "customer";
export type TicketStatus =
  "new" | "open" | "pending" | "on_hold" | "resolved" | "closed";
export type TicketPriority = "low" | "normal" | "high" | "urgent";
export type TicketChannel = "email" | "webhook";
export type MessageKind = "reply" | "note";
export type Passage = {
  before: string;
  match: string;
  after: string;
};
export type TicketListItem = {
  id: string;
  number: number;
  version: number;
  storeId: string;
  storeName: string;
  requesterId: string;
  requesterName: string;
  requesterKind: RequesterKind;
  requesterContact: string;
  subject: string;
  status: TicketStatus;
  priority: TicketPriority;
  channel: TicketChannel;
  assigneeId: string | null;
  assigneeName: string | null;
  createdAt: string;
  updatedAt: string;
  lastMessageAt: string;
  lastMessageSnippet: string;
  lastMessageKind: MessageKind;
  lastAuthorId: string;
  waitingSince: string | null;
  hasFailedDelivery: boolean;
  previousTicketId: string | null;
  unread: boolean;
  lastReadAt: string | null;
  passage: Passage | null;
  overdueAt: string | null;
  allowedStatuses: TicketStatus[];
};
export type PageTicketListItem = {
  items: TicketListItem[];
  nextCursor: string | null;
};
export type FieldError = {
  field: string;
  message: string;
};
export type Problem = {
  type: string;
  title: string;
  status: number;
  code: string;
  detail: string;
  errors: FieldError[];
  retryAfterSeconds: number | null;
};
export type TicketSort = "activity" | "waiting";
export type TicketCounts = {
  allOpen: number;
  mine: number;
  unassigned: number;
  unread: number;
};
export type UserTicket = {
  id: string;
  number: number;
  version: number;
  storeId: string;
  storeName: string;
  requesterId: string;
  requesterName: string;
  requesterKind: RequesterKind;
  requesterContact: string;
  subject: string;
  status: TicketStatus;
  priority: TicketPriority;
  channel: TicketChannel;
  assigneeId: string | null;
  assigneeName: string | null;
  createdAt: string;
  updatedAt: string;
  lastMessageAt: string;
  lastMessageSnippet: string;
  lastMessageKind: MessageKind;
  lastAuthorId: string;
  waitingSince: string | null;
  hasFailedDelivery: boolean;
  previousTicketId: string | null;
  unread: boolean;
  lastReadAt: string | null;
  overdueAt: string | null;
  allowedStatuses: TicketStatus[];
};
export type TicketUpdate = {
  status?: TicketStatus | null;
  priority?: TicketPriority | null;
  subject?: string | null;
  storeId?: string | null;
  requesterId?: string | null;
};
export type AssigneeUpdate = {
  assigneeId: string | null;
  /** When present, the change is refused if the assignee differs. */
  expectedAssigneeId?: string | null;
};
export type StaffRole = "agent" | "lead";
export type AssigneeOption = {
  assigneeId: string | null;
  name: string;
  role: StaffRole | null;
  unresolvedCount: number;
};
export type ItemListAssigneeOption = {
  items: AssigneeOption[];
};
export type ReadMark = {
  lastReadAt: string;
};
export type ReadMarkUpdate = {
  messageId: string;
};
export type AuthorType = "requester" | "staff" | "system";
export type DeliveryState = "queued" | "sent" | "failed";
export type HiddenTextKind = "quoted" | "truncated";
export type AttachmentResponse = {
  id: string;
  fileName: string;
  contentType: string;
  sizeBytes: number;
  isDamaged: boolean;
};
export type MessageResponse = {
  id: string;
  ticketId: string;
  sequenceNumber: number;
  version: number;
  authorType: AuthorType;
  authorId: string | null;
  authorName: string | null;
  kind: MessageKind;
  body: string;
  aiAssisted: boolean;
  clientMessageId: string | null;
  createdAt: string;
  deliveryState: DeliveryState | null;
  deliveryError: string | null;
  isAutoReply: boolean;
  hiddenTextKind: HiddenTextKind | null;
  linkedTicketId: string | null;
  attachments: AttachmentResponse[];
  originalMail: AttachmentResponse | null;
};
export type PageMessageResponse = {
  items: MessageResponse[];
  nextCursor: string | null;
};
export type MessageCreate = {
  clientMessageId: string;
  kind: MessageKind;
  body: string;
  aiAssisted?: boolean;
  status?: TicketStatus | null;
  /** Takes the ticket if it is unassigned. */
  assignToMe?: boolean;
  attachmentIds?: string[];
  lastSeenMessageId?: string | null;
  draftUpdatedAt?: string | null;
  /** The updatedAt of each draft that the client has seen or saved. When present, a draft with another updatedAt is not blanked. */
  knownDraftVersions?: string[] | null;
};
export type MessageFullText = {
  text: string;
};
export type DraftResponse = {
  ticketId: string;
  body: string;
  kind: MessageKind;
  aiAssisted: boolean;
  updatedAt: string;
};
export type ItemListDraftResponse = {
  items: DraftResponse[];
};
export type DraftUpdate = {
  body: string;
  kind: MessageKind;
  aiAssisted?: boolean;
  updatedAt: string;
  /** The updatedAt that the client last synced, or null if it never did. When present, the save is refused if it would overwrite text that the client has not seen. */
  baseUpdatedAt?: string | null;
};
export type TicketResponse = {
  id: string;
  number: number;
  version: number;
  storeId: string;
  storeName: string;
  requesterId: string;
  requesterName: string;
  requesterKind: RequesterKind;
  requesterContact: string;
  subject: string;
  status: TicketStatus;
  priority: TicketPriority;
  channel: TicketChannel;
  assigneeId: string | null;
  assigneeName: string | null;
  createdAt: string;
  updatedAt: string;
  lastMessageAt: string;
  lastMessageSnippet: string;
  lastMessageKind: MessageKind;
  lastAuthorId: string;
  waitingSince: string | null;
  hasFailedDelivery: boolean;
  previousTicketId: string | null;
  overdueAt: string | null;
  allowedStatuses: TicketStatus[];
};
export type UnresolvedRelatedTicket = {
  ticket: TicketResponse;
  /** The newest reply or request: the lastSeenMessageId of a send to this ticket. */
  newestMessage: MessageResponse;
};
export type ResolvedRelatedTicket = {
  ticket: TicketResponse;
  resolvingReply: MessageResponse;
};
export type RelatedTicketsResponse = {
  /** The stores in `unresolved`, apart from the viewed ticket's own. */
  otherStoreCount: number;
  unresolved: UnresolvedRelatedTicket[];
  resolved: ResolvedRelatedTicket[];
};
export type StoreSummary = {
  id: string;
  name: string;
  active: boolean;
};
export type Features = {
  push: boolean;
  ai: boolean;
};
export type Me = {
  id: string;
  name: string;
  role: StaffRole;
  email: string;
  stores: StoreSummary[];
  features: Features;
};
export type StaffMember = {
  id: string;
  name: string;
  role: StaffRole;
};
export type ItemListStaffMember = {
  items: StaffMember[];
};
export type StoreResponse = {
  id: string;
  name: string;
  active: boolean;
  storeNote: string;
};
export type StoreUpdate = {
  storeNote: string;
  /** When set, the change is refused if the stored note differs. */
  expectedStoreNote?: string | null;
};
export type RequesterResponse = {
  id: string;
  storeId: string;
  name: string;
  kind: RequesterKind;
  contact: string;
};
export type ItemListRequesterResponse = {
  items: RequesterResponse[];
};
export type SavedViewResponse = {
  id: string;
  userId: string;
  name: string;
  storeIds: string[];
  statuses: TicketStatus[];
  priorities: TicketPriority[];
  assignee: string;
  fromDate: string | null;
  toDate: string | null;
};
export type ItemListSavedViewResponse = {
  items: SavedViewResponse[];
};
export type SavedViewCreate = {
  name: string;
  storeIds?: string[];
  statuses?: TicketStatus[];
  priorities?: TicketPriority[];
  assignee?: ("anyone" | "me" | "unassigned") | string;
  fromDate?: string | null;
  toDate?: string | null;
};
export type SavedViewRename = {
  name: string;
};
export type SavedReplyScope = "personal" | "team";
export type SavedReplyResponse = {
  id: string;
  title: string;
  body: string;
  scope: SavedReplyScope;
  canEdit: boolean;
};
export type ItemListSavedReplyResponse = {
  items: SavedReplyResponse[];
};
export type SavedReplyInput = {
  title: string;
  body: string;
  scope?: SavedReplyScope;
};
export type NotificationPrefsResponse = {
  newTickets: boolean;
  repliesMine: boolean;
  assignments: boolean;
  quietStart: string | null;
  quietEnd: string | null;
  timeZone: string;
};
export type NotificationPrefsUpdate = {
  newTickets: boolean;
  repliesMine: boolean;
  assignments: boolean;
  quietStart?: string | null;
  quietEnd?: string | null;
  /** Of the quiet hours. If absent, the stored one, at first UTC. */
  timeZone?: string | null;
};
export type DevicePlatform = "ios" | "android";
export type DeviceRegistration = {
  token: string;
  platform: DevicePlatform;
};
export type AlertOutcome =
  "sent" | "no_device" | "not_configured" | "relay_unreachable" | "rejected";
export type AlertResultResponse = {
  outcome: AlertOutcome;
  detail: string;
};
export type AiDraftResponse = {
  text: string;
  /** Numbers, links and codes that are in neither the thread nor the agent's text. */
  unverifiedTerms: string[];
};
export type SuggestRequest = {
  ticketId: string;
  /** Points that the reply should make. */
  text?: string | null;
};
export type ImproveRequest = {
  ticketId: string;
  text: string;
  kind?: MessageKind;
};
export type ConnectionReadyFrame = {
  type: "connection.ready";
};
export type PongFrame = {
  type: "pong";
};
export type TicketCreatedFrame = {
  type: "ticket.created";
  ticket: TicketResponse;
};
export type TicketChangedFrame = {
  type: "ticket.updated" | "assignment.changed";
  ticket: TicketResponse;
  actorId: string | null;
  changeSummary: string | null;
};
export type MessageFrame = {
  type: "message.created" | "message.updated";
  ticket: TicketResponse;
  message: MessageResponse;
};
export type TicketRemovedFrame = {
  type: "ticket.removed";
  ticketId: string;
};
export type PresenceActivity = "viewing" | "replying" | "left";
export type PresenceChangedFrame = {
  type: "presence.changed";
  ticketId: string;
  userId: string;
  userName: string;
  activity: PresenceActivity;
};
export type SocketEvent =
  | ConnectionReadyFrame
  | PongFrame
  | TicketCreatedFrame
  | TicketChangedFrame
  | MessageFrame
  | TicketRemovedFrame
  | PresenceChangedFrame;
export type IntakeReceipt = {
  ticketId: string;
  ticketNumber: number;
  messageId: string;
};
export type TokenResponse = {
  access_token: string;
  token_type: "Bearer";
  expires_in: number;
  refresh_token: string;
};
export type OAuthErrorResponse = {
  error:
    | "invalid_request"
    | "invalid_client"
    | "invalid_grant"
    | "unsupported_grant_type";
  error_description: string;
};
export type TokenRequest = {
  grant_type: "authorization_code" | "refresh_token";
  client_id?: "counterdesk-app";
  code?: string;
  code_verifier?: string;
  redirect_uri?: string;
  refresh_token?: string;
};
export type RevocationRequest = {
  token: string;
  client_id?: "counterdesk-app";
};
export type HealthResponse = {
  status: "ok";
};
export const {
  useListTicketsQuery,
  useLazyListTicketsQuery,
  useGetTicketCountsQuery,
  useLazyGetTicketCountsQuery,
  useGetTicketQuery,
  useLazyGetTicketQuery,
  useUpdateTicketMutation,
  useAssignTicketMutation,
  useListAssigneeOptionsQuery,
  useLazyListAssigneeOptionsQuery,
  useMarkTicketReadMutation,
  useListMessagesQuery,
  useLazyListMessagesQuery,
  useSendMessageMutation,
  useRetryMessageMutation,
  useGetMessageFullTextQuery,
  useLazyGetMessageFullTextQuery,
  useListDraftsQuery,
  useLazyListDraftsQuery,
  useSaveDraftMutation,
  useListRelatedTicketsQuery,
  useLazyListRelatedTicketsQuery,
  useUploadAttachmentMutation,
  useDownloadAttachmentQuery,
  useLazyDownloadAttachmentQuery,
  useGetMeQuery,
  useLazyGetMeQuery,
  useListStaffQuery,
  useLazyListStaffQuery,
  useGetStoreQuery,
  useLazyGetStoreQuery,
  useUpdateStoreMutation,
  useListRequestersQuery,
  useLazyListRequestersQuery,
  useListSavedViewsQuery,
  useLazyListSavedViewsQuery,
  useCreateSavedViewMutation,
  useRenameSavedViewMutation,
  useDeleteSavedViewMutation,
  useListSavedRepliesQuery,
  useLazyListSavedRepliesQuery,
  useCreateSavedReplyMutation,
  useUpdateSavedReplyMutation,
  useDeleteSavedReplyMutation,
  useGetNotificationPrefsQuery,
  useLazyGetNotificationPrefsQuery,
  useUpdateNotificationPrefsMutation,
  useRegisterDeviceMutation,
  useSendTestAlertMutation,
  useSuggestReplyMutation,
  useImproveReplyMutation,
  useGetSocketEventQuery,
  useLazyGetSocketEventQuery,
  useSubmitRequestMutation,
  useSubmitMailMutation,
  useIssueTokensMutation,
  useRevokeTokenMutation,
  useGetLivenessQuery,
  useLazyGetLivenessQuery,
  useGetReadinessQuery,
  useLazyGetReadinessQuery,
} = injectedRtkApi;
