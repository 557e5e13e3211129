import {baseApi as api} from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getSignInOptions: build.query<
      GetSignInOptionsApiResponse,
      GetSignInOptionsApiArg
    >({
      query: queryArg => ({
        url: `/auth/providers`,
        params: {
          platform: queryArg.platform,
        },
      }),
    }),
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: queryArg => ({
        url: `/auth/provider`,
        method: 'POST',
        body: queryArg.signInInput,
      }),
    }),
    renewToken: build.mutation<RenewTokenApiResponse, RenewTokenApiArg>({
      query: () => ({url: `/auth/renew`, method: 'POST'}),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({url: `/auth/sign-out`, method: 'POST'}),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({url: `/me`}),
    }),
    updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
      query: queryArg => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.userUpdate,
      }),
    }),
    deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
      query: () => ({url: `/me`, method: 'DELETE'}),
    }),
    setAvatar: build.mutation<SetAvatarApiResponse, SetAvatarApiArg>({
      query: queryArg => ({
        url: `/me/avatar`,
        method: 'PUT',
        body: queryArg.imageUpload,
      }),
    }),
    deleteAvatar: build.mutation<DeleteAvatarApiResponse, DeleteAvatarApiArg>({
      query: () => ({url: `/me/avatar`, method: 'DELETE'}),
    }),
    listBlocks: build.query<ListBlocksApiResponse, ListBlocksApiArg>({
      query: () => ({url: `/me/blocks`}),
    }),
    blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
      query: queryArg => ({
        url: `/me/blocks/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'PUT',
      }),
    }),
    unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
      query: queryArg => ({
        url: `/me/blocks/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'DELETE',
      }),
    }),
    createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
      query: queryArg => ({
        url: `/reports`,
        method: 'POST',
        body: queryArg.reportInput,
      }),
    }),
    leaveLeague: build.mutation<LeaveLeagueApiResponse, LeaveLeagueApiArg>({
      query: queryArg => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.leagueId))}/leave`,
        method: 'POST',
      }),
    }),
    removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
      query: queryArg => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.leagueId))}/members/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'DELETE',
      }),
    }),
    transferOwnership: build.mutation<
      TransferOwnershipApiResponse,
      TransferOwnershipApiArg
    >({
      query: queryArg => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.leagueId))}/owner`,
        method: 'PUT',
        body: queryArg.ownerInput,
      }),
    }),
    getHome: build.query<GetHomeApiResponse, GetHomeApiArg>({
      query: () => ({url: `/leagues`}),
    }),
    createLeague: build.mutation<CreateLeagueApiResponse, CreateLeagueApiArg>({
      query: queryArg => ({
        url: `/leagues`,
        method: 'POST',
        body: queryArg.leagueInput,
      }),
    }),
    previewInvite: build.mutation<
      PreviewInviteApiResponse,
      PreviewInviteApiArg
    >({
      query: queryArg => ({
        url: `/leagues/join-preview`,
        method: 'POST',
        body: queryArg.inviteInput,
      }),
    }),
    joinLeague: build.mutation<JoinLeagueApiResponse, JoinLeagueApiArg>({
      query: queryArg => ({
        url: `/leagues/join`,
        method: 'POST',
        body: queryArg.inviteInput,
      }),
    }),
    getDashboard: build.query<GetDashboardApiResponse, GetDashboardApiArg>({
      query: queryArg => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.leagueId))}`,
      }),
    }),
    updateLeague: build.mutation<UpdateLeagueApiResponse, UpdateLeagueApiArg>({
      query: queryArg => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.leagueId))}`,
        method: 'PATCH',
        body: queryArg.leagueUpdate,
      }),
    }),
    regenerateInvite: build.mutation<
      RegenerateInviteApiResponse,
      RegenerateInviteApiArg
    >({
      query: queryArg => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.leagueId))}/invite`,
        method: 'POST',
      }),
    }),
    listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
      query: queryArg => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.leagueId))}/members`,
      }),
    }),
    updateMembership: build.mutation<
      UpdateMembershipApiResponse,
      UpdateMembershipApiArg
    >({
      query: queryArg => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.leagueId))}/membership`,
        method: 'PATCH',
        body: queryArg.membershipUpdate,
      }),
    }),
    startSession: build.mutation<StartSessionApiResponse, StartSessionApiArg>({
      query: queryArg => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.leagueId))}/sessions`,
        method: 'POST',
        body: queryArg.sessionInput,
      }),
    }),
    requestSelfie: build.mutation<
      RequestSelfieApiResponse,
      RequestSelfieApiArg
    >({
      query: queryArg => ({
        url: `/sessions/${encodeURIComponent(String(queryArg.sessionId))}/requests`,
        method: 'POST',
      }),
    }),
    getRequest: build.query<GetRequestApiResponse, GetRequestApiArg>({
      query: queryArg => ({
        url: `/requests/${encodeURIComponent(String(queryArg.requestId))}`,
      }),
    }),
    submitSelfie: build.mutation<SubmitSelfieApiResponse, SubmitSelfieApiArg>({
      query: queryArg => ({
        url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/selfie`,
        method: 'POST',
        body: queryArg.selfieUpload,
      }),
    }),
    getSelfie: build.query<GetSelfieApiResponse, GetSelfieApiArg>({
      query: queryArg => ({
        url: `/selfies/${encodeURIComponent(String(queryArg.selfieId))}`,
      }),
    }),
    reviewSelfie: build.mutation<ReviewSelfieApiResponse, ReviewSelfieApiArg>({
      query: queryArg => ({
        url: `/selfies/${encodeURIComponent(String(queryArg.selfieId))}/review`,
        method: 'POST',
        body: queryArg.reviewInput,
      }),
    }),
    listComments: build.query<ListCommentsApiResponse, ListCommentsApiArg>({
      query: queryArg => ({
        url: `/selfies/${encodeURIComponent(String(queryArg.selfieId))}/comments`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createComment: build.mutation<
      CreateCommentApiResponse,
      CreateCommentApiArg
    >({
      query: queryArg => ({
        url: `/selfies/${encodeURIComponent(String(queryArg.selfieId))}/comments`,
        method: 'POST',
        body: queryArg.commentInput,
      }),
    }),
    deleteComment: build.mutation<
      DeleteCommentApiResponse,
      DeleteCommentApiArg
    >({
      query: queryArg => ({
        url: `/comments/${encodeURIComponent(String(queryArg.commentId))}`,
        method: 'DELETE',
      }),
    }),
    listActivity: build.query<ListActivityApiResponse, ListActivityApiArg>({
      query: queryArg => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.leagueId))}/activity`,
        params: {
          weekKey: queryArg.weekKey,
          selfiesOnly: queryArg.selfiesOnly,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getWeekResults: build.query<
      GetWeekResultsApiResponse,
      GetWeekResultsApiArg
    >({
      query: queryArg => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.leagueId))}/weeks/${encodeURIComponent(String(queryArg.weekKey))}`,
      }),
    }),
    markAwayWeek: build.mutation<MarkAwayWeekApiResponse, MarkAwayWeekApiArg>({
      query: queryArg => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.leagueId))}/away-weeks/${encodeURIComponent(String(queryArg.weekKey))}`,
        method: 'PUT',
      }),
    }),
    unmarkAwayWeek: build.mutation<
      UnmarkAwayWeekApiResponse,
      UnmarkAwayWeekApiArg
    >({
      query: queryArg => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.leagueId))}/away-weeks/${encodeURIComponent(String(queryArg.weekKey))}`,
        method: 'DELETE',
      }),
    }),
    getStatistics: build.query<GetStatisticsApiResponse, GetStatisticsApiArg>({
      query: queryArg => ({
        url: `/users/${encodeURIComponent(String(queryArg.userId))}/statistics`,
        params: {
          leagueId: queryArg.leagueId,
        },
      }),
    }),
    listUserSelfies: build.query<
      ListUserSelfiesApiResponse,
      ListUserSelfiesApiArg
    >({
      query: queryArg => ({
        url: `/users/${encodeURIComponent(String(queryArg.userId))}/selfies`,
        params: {
          leagueId: queryArg.leagueId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: queryArg => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.leagueId))}/messages`,
        params: {
          before: queryArg.before,
          after: queryArg.after,
          around: queryArg.around,
          aroundUnread: queryArg.aroundUnread,
          limit: queryArg.limit,
        },
      }),
    }),
    sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
      query: queryArg => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.leagueId))}/messages`,
        method: 'POST',
        body: queryArg.messageInput,
      }),
    }),
    uploadChatImage: build.mutation<
      UploadChatImageApiResponse,
      UploadChatImageApiArg
    >({
      query: queryArg => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.leagueId))}/images`,
        method: 'POST',
        body: queryArg.imageUpload,
      }),
    }),
    deleteMessage: build.mutation<
      DeleteMessageApiResponse,
      DeleteMessageApiArg
    >({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg.messageId))}`,
        method: 'DELETE',
      }),
    }),
    addReaction: build.mutation<AddReactionApiResponse, AddReactionApiArg>({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg.messageId))}/reactions/${encodeURIComponent(String(queryArg.emoji))}`,
        method: 'PUT',
      }),
    }),
    removeReaction: build.mutation<
      RemoveReactionApiResponse,
      RemoveReactionApiArg
    >({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg.messageId))}/reactions/${encodeURIComponent(String(queryArg.emoji))}`,
        method: 'DELETE',
      }),
    }),
    markRead: build.mutation<MarkReadApiResponse, MarkReadApiArg>({
      query: queryArg => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.leagueId))}/read`,
        method: 'PUT',
        body: queryArg.readInput,
      }),
    }),
    listReadStates: build.query<
      ListReadStatesApiResponse,
      ListReadStatesApiArg
    >({
      query: () => ({url: `/me/read-states`}),
    }),
    getImage: build.query<GetImageApiResponse, GetImageApiArg>({
      query: queryArg => ({
        url: `/images/${encodeURIComponent(String(queryArg.imageId))}`,
        params: {
          thumbnail: queryArg.thumbnail,
        },
      }),
    }),
    registerDevice: build.mutation<
      RegisterDeviceApiResponse,
      RegisterDeviceApiArg
    >({
      query: queryArg => ({
        url: `/me/device`,
        method: 'PUT',
        body: queryArg.deviceInput,
      }),
    }),
    listNotifications: build.query<
      ListNotificationsApiResponse,
      ListNotificationsApiArg
    >({
      query: queryArg => ({
        url: `/me/notifications`,
        params: {
          since: queryArg.since,
        },
      }),
    }),
    listEvents: build.query<ListEventsApiResponse, ListEventsApiArg>({
      query: queryArg => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.leagueId))}/events`,
        params: {
          after: queryArg.after,
          limit: queryArg.limit,
        },
      }),
    }),
    openSocket: build.query<OpenSocketApiResponse, OpenSocketApiArg>({
      query: () => ({url: `/socket`}),
    }),
  }),
  overrideExisting: false,
});
export {injectedRtkApi as generatedApi};
export type GetSignInOptionsApiResponse = /** status 200 OK */ SignInOptions;
export type GetSignInOptionsApiArg = {
  platform: Platform;
};
export type SignInApiResponse = /** status 200 OK */ Credentials;
export type SignInApiArg = {
  signInInput: SignInInput;
};
export type RenewTokenApiResponse = /** status 200 OK */ Credentials;
export type RenewTokenApiArg = void;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetMeApiResponse = /** status 200 OK */ User;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 OK */ User;
export type UpdateMeApiArg = {
  userUpdate: UserUpdate;
};
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = void;
export type SetAvatarApiResponse = /** status 200 OK */ User;
export type SetAvatarApiArg = {
  imageUpload: ImageUpload;
};
export type DeleteAvatarApiResponse = /** status 200 OK */ User;
export type DeleteAvatarApiArg = void;
export type ListBlocksApiResponse = /** status 200 OK */ BlockList;
export type ListBlocksApiArg = void;
export type BlockUserApiResponse = /** status 200 OK */ User;
export type BlockUserApiArg = {
  userId: string;
};
export type UnblockUserApiResponse = /** status 200 OK */ User;
export type UnblockUserApiArg = {
  userId: string;
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  reportInput: ReportInput;
};
export type LeaveLeagueApiResponse = unknown;
export type LeaveLeagueApiArg = {
  leagueId: string;
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  leagueId: string;
  userId: string;
};
export type TransferOwnershipApiResponse = /** status 200 OK */ League;
export type TransferOwnershipApiArg = {
  leagueId: string;
  ownerInput: OwnerInput;
};
export type GetHomeApiResponse = /** status 200 OK */ Home;
export type GetHomeApiArg = void;
export type CreateLeagueApiResponse = /** status 201 Created */ League;
export type CreateLeagueApiArg = {
  leagueInput: LeagueInput;
};
export type PreviewInviteApiResponse = /** status 200 OK */ InvitePreview;
export type PreviewInviteApiArg = {
  inviteInput: InviteInput;
};
export type JoinLeagueApiResponse = /** status 200 OK */ League;
export type JoinLeagueApiArg = {
  inviteInput: InviteInput;
};
export type GetDashboardApiResponse = /** status 200 OK */ Dashboard;
export type GetDashboardApiArg = {
  leagueId: string;
};
export type UpdateLeagueApiResponse = /** status 200 OK */ League;
export type UpdateLeagueApiArg = {
  leagueId: string;
  leagueUpdate: LeagueUpdate;
};
export type RegenerateInviteApiResponse = /** status 200 OK */ League;
export type RegenerateInviteApiArg = {
  leagueId: string;
};
export type ListMembersApiResponse = /** status 200 OK */ MemberList;
export type ListMembersApiArg = {
  leagueId: string;
};
export type UpdateMembershipApiResponse = /** status 200 OK */ League;
export type UpdateMembershipApiArg = {
  leagueId: string;
  membershipUpdate: MembershipUpdate;
};
export type StartSessionApiResponse = /** status 201 Created */ Session;
export type StartSessionApiArg = {
  leagueId: string;
  sessionInput: SessionInput;
};
export type RequestSelfieApiResponse = /** status 200 OK */ Session;
export type RequestSelfieApiArg = {
  sessionId: string;
};
export type GetRequestApiResponse = /** status 200 OK */ Session;
export type GetRequestApiArg = {
  requestId: string;
};
export type SubmitSelfieApiResponse = /** status 201 Created */ Selfie;
export type SubmitSelfieApiArg = {
  requestId: string;
  selfieUpload: SelfieUpload;
};
export type GetSelfieApiResponse = /** status 200 OK */ Selfie;
export type GetSelfieApiArg = {
  selfieId: string;
};
export type ReviewSelfieApiResponse = /** status 200 OK */ Selfie;
export type ReviewSelfieApiArg = {
  selfieId: string;
  reviewInput: ReviewInput;
};
export type ListCommentsApiResponse = /** status 200 OK */ CommentPage;
export type ListCommentsApiArg = {
  selfieId: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CreateCommentApiResponse = /** status 201 Created */ Comment;
export type CreateCommentApiArg = {
  selfieId: string;
  commentInput: CommentInput;
};
export type DeleteCommentApiResponse = unknown;
export type DeleteCommentApiArg = {
  commentId: string;
};
export type ListActivityApiResponse = /** status 200 OK */ ActivityPage;
export type ListActivityApiArg = {
  leagueId: string;
  /** Defaults to the current week. */
  weekKey?: string;
  /** Return only approved selfies. */
  selfiesOnly?: boolean;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type GetWeekResultsApiResponse = /** status 200 OK */ WeekResults;
export type GetWeekResultsApiArg = {
  leagueId: string;
  weekKey: string;
};
export type MarkAwayWeekApiResponse = unknown;
export type MarkAwayWeekApiArg = {
  leagueId: string;
  weekKey: string;
};
export type UnmarkAwayWeekApiResponse = unknown;
export type UnmarkAwayWeekApiArg = {
  leagueId: string;
  weekKey: string;
};
export type GetStatisticsApiResponse = /** status 200 OK */ Statistics;
export type GetStatisticsApiArg = {
  userId: string;
  /** Limits the result to one league. Required for any user other than the viewer. */
  leagueId?: string;
};
export type ListUserSelfiesApiResponse = /** status 200 OK */ SelfiePage;
export type ListUserSelfiesApiArg = {
  userId: string;
  /** Limits the result to one league. Required for any user other than the viewer. */
  leagueId?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type ListMessagesApiResponse = /** status 200 OK */ MessagePage;
export type ListMessagesApiArg = {
  leagueId: string;
  /** Messages with a lower sequence. */
  before?: number;
  /** Messages with a higher sequence. */
  after?: number;
  /** A page centered on this message; 404 if the viewer may not see it. */
  around?: string;
  /** A page centered on the first unread message, or the latest page if none is unread. */
  aroundUnread?: boolean;
  limit?: number;
};
export type SendMessageApiResponse = /** status 201 Created */ MessageReceipt;
export type SendMessageApiArg = {
  leagueId: string;
  messageInput: MessageInput;
};
export type UploadChatImageApiResponse = /** status 201 Created */ Image;
export type UploadChatImageApiArg = {
  leagueId: string;
  imageUpload: ImageUpload;
};
export type DeleteMessageApiResponse = unknown;
export type DeleteMessageApiArg = {
  messageId: string;
};
export type AddReactionApiResponse = unknown;
export type AddReactionApiArg = {
  messageId: string;
  emoji: string;
};
export type RemoveReactionApiResponse = unknown;
export type RemoveReactionApiArg = {
  messageId: string;
  emoji: string;
};
export type MarkReadApiResponse = /** status 200 OK */ ReadState;
export type MarkReadApiArg = {
  leagueId: string;
  readInput: ReadInput;
};
export type ListReadStatesApiResponse = /** status 200 OK */ ReadStateList;
export type ListReadStatesApiArg = void;
export type GetImageApiResponse = /** status 200 OK */ Blob;
export type GetImageApiArg = {
  imageId: string;
  thumbnail?: boolean;
};
export type RegisterDeviceApiResponse = unknown;
export type RegisterDeviceApiArg = {
  deviceInput: DeviceInput;
};
export type ListNotificationsApiResponse =
  /** status 200 OK */ NotificationList;
export type ListNotificationsApiArg = {
  since: string;
};
export type ListEventsApiResponse = /** status 200 OK */ EventPage;
export type ListEventsApiArg = {
  leagueId: string;
  after: number;
  limit?: number;
};
export type OpenSocketApiResponse = unknown;
export type OpenSocketApiArg = void;
export type Provider = {
  id: string;
  name: string;
  kind: 'apple' | 'oidc';
  issuer: string;
  clientId: string;
  redirectUrl: string;
  scopes: string[];
};
export type SignInOptions = {
  providers: Provider[];
  termsUrl: string;
  privacyUrl: string;
  contactUrl: string;
};
export type ErrorCode =
  | 'invalid_request'
  | 'text_blank'
  | 'text_too_long'
  | 'invalid_image'
  | 'invalid_emoji'
  | 'capture_time_invalid'
  | 'unauthenticated'
  | 'sign_in_refused'
  | 'account_suspended'
  | 'forbidden'
  | 'not_found'
  | 'invite_invalid'
  | 'invite_expired'
  | 'league_full'
  | 'member_removed'
  | 'league_limit_reached'
  | 'profile_incomplete'
  | 'session_active'
  | 'goal_met'
  | 'request_window_closed'
  | 'request_not_allowed'
  | 'upload_too_late'
  | 'review_not_allowed'
  | 'already_reviewed'
  | 'reaction_limit_reached'
  | 'week_not_markable'
  | 'payload_too_large'
  | 'rate_limited'
  | 'socket_limit_reached'
  | 'internal'
  | 'unavailable';
export type Error = {
  code: ErrorCode;
  /** Technical description that names the parameter and the limit. */
  message: string;
};
export type Platform = 'ios' | 'android';
export type User = {
  id: string;
  /** Empty until profile setup is complete. */
  displayName: string;
  avatarUrl?: string;
  createdAt: string;
  lastSeenIntroVersion: string;
  workoutNotif: boolean;
  blockedIds: string[];
  /** Increases when a block, a report or a membership changes what this user may see. */
  visibilityVersion: number;
};
export type Credentials = {
  accessToken: string;
  expiresAt: string;
  user: User;
};
export type SignInInput = {
  providerId: string;
  idToken: string;
  /** The unhashed nonce of the authorization request. */
  nonce: string;
  /** Apple only. Exchanged for the refresh token that account deletion revokes. */
  authorizationCode?: string;
};
export type UserUpdate = {
  /** 1 to 30 code points after trimming. */
  displayName?: string;
  workoutNotif?: boolean;
  lastSeenIntroVersion?: string;
};
export type ImageUpload = {
  /** JPEG or PNG, at most 10 MB and 50 megapixels. */
  image: Blob;
};
export type PersonStatus = 'active' | 'former' | 'deleted';
export type Person = {
  id: string;
  status: PersonStatus;
  displayName?: string;
  avatarUrl?: string;
};
export type BlockList = {
  people: Person[];
};
export type ReportTargetType = 'selfie' | 'comment' | 'message' | 'member';
export type ReportReason = 'spam' | 'harassment' | 'inappropriate' | 'other';
export type ReportInput = {
  leagueId: string;
  targetType: ReportTargetType;
  targetId: string;
  reason: ReportReason;
  /** At most 500 code points after trimming. */
  note?: string;
};
export type Role = 'owner' | 'member';
export type ChatAlertMode = 'all' | 'mentions' | 'muted';
export type League = {
  id: string;
  name: string;
  ownerId: string;
  weeklyGoal: number;
  allowExtra: boolean;
  /** 0 is Sunday. */
  weekStartDay: number;
  timezone: string;
  memberLimit: number;
  memberCount: number;
  createdAt: string;
  role: Role;
  chatAlertMode: ChatAlertMode;
  inviteCode?: string;
  inviteExpiresAt?: string;
  inviteUrl?: string;
};
export type OwnerInput = {
  userId: string;
};
export type Week = {
  key: string;
  startsAt: string;
  /** Exclusive. */
  endsAt: string;
  firstDate: string;
  lastDate: string;
  /** Absent in the league's first week. */
  previousKey?: string;
  /** Absent in the current week and later ones. */
  nextKey?: string;
};
export type Progress = {
  /** Counted sessions, including those above the goal. */
  count: number;
  goal: number;
  /** Sessions that are open, requested or submitted. */
  pendingCount: number;
  /** The "+N" figure, which is the count above the goal plus pending extra sessions. */
  extraCount: number;
  extraPending: boolean;
  goalMet: boolean;
  away: boolean;
};
export type LeagueSummary = {
  league: League;
  week: Week;
  daysLeft: number;
  progress: Progress;
  sequence: number;
};
export type WorkoutKind =
  'gym' | 'run' | 'ride' | 'swim' | 'class' | 'sport' | 'other';
export type SessionState =
  | 'open'
  | 'requested'
  | 'submitted'
  | 'approved'
  | 'rejected'
  | 'missed'
  | 'unchallenged';
export type SelfieRequest = {
  id: string;
  sessionId: string;
  requesterId?: string;
  requester?: Person;
  createdAt: string;
  deadlineAt: string;
};
export type Session = {
  id: string;
  leagueId: string;
  leagueName: string;
  userId: string;
  member: Person;
  kind?: WorkoutKind;
  startedAt: string;
  requestWindowEndsAt: string;
  state: SessionState;
  weekKey: string;
  isExtra: boolean;
  request?: SelfieRequest;
  /** Absent when there is no selfie that the viewer may see. */
  selfieId?: string;
  canRequest: boolean;
  /** Whether the viewer asked for this session's selfie. */
  hasRequested: boolean;
};
export type Image = {
  id: string;
  url: string;
  thumbnailUrl: string;
  width: number;
  height: number;
};
export type Camera = 'front' | 'rear';
export type Selfie = {
  id: string;
  sessionId: string;
  userId: string;
  imageId: string;
  image: Image;
  camera: Camera;
  capturedAt: string;
  uploadedAt: string;
  reviewedBy?: string;
  reviewer?: Person;
  rejectionReason?: string;
  /** Present while the selfie awaits review. */
  autoApprovesAt?: string;
  canReview: boolean;
  commentCount: number;
  session: Session;
};
export type Home = {
  leagues: LeagueSummary[];
  activeSession?: Session;
  pendingReviews: Selfie[];
  openSessions: Session[];
};
export type LeagueInput = {
  clientId?: string;
  /** 1 to 40 code points after trimming. */
  name: string;
  weeklyGoal: number;
  allowExtra: boolean;
  weekStartDay: number;
  /** IANA time zone name. */
  timezone: string;
};
export type InvitePreview = {
  code: string;
  name: string;
  weeklyGoal: number;
  memberCount: number;
  /** Present only when the viewer is already a member. */
  leagueId?: string;
};
export type InviteInput = {
  /** A code as typed, an invite link, or a message that contains the link. */
  code: string;
};
export type Day = {
  date: string;
  isToday: boolean;
  sessions: Session[];
};
export type Standing = {
  member: Person;
  progress: Progress;
  /** The member's current streak in weeks. */
  streak: number;
};
export type StartBlockedReason = 'session_active' | 'goal_met';
export type Recap = {
  week: Week;
  goalMetMembers: Person[];
  totalCount: number;
  selfies: Selfie[];
};
export type AwayWeek = {
  week: Week;
  away: boolean;
};
export type Dashboard = {
  league: League;
  week: Week;
  /** Includes today. */
  daysLeft: number;
  progress: Progress;
  streak: number;
  days: Day[];
  standings: Standing[];
  canStart: boolean;
  startBlockedReason?: StartBlockedReason;
  activeSession?: Session;
  /** Open and requested sessions of other members. */
  openSessions: Session[];
  /** Selfies of any week that the viewer may review. */
  pendingReviews: Selfie[];
  recap?: Recap;
  /** The current week and the next four. */
  awayWeeks: AwayWeek[];
  sequence: number;
};
export type LeagueUpdate = {
  /** 1 to 40 code points after trimming. */
  name?: string;
  weeklyGoal?: number;
  allowExtra?: boolean;
};
export type Member = {
  person: Person;
  role: Role;
  joinedAt: string;
};
export type MemberList = {
  members: Member[];
};
export type MembershipUpdate = {
  chatAlertMode: ChatAlertMode;
};
export type SessionInput = {
  clientId: string;
  kind?: WorkoutKind;
};
export type SelfieUpload = {
  camera: Camera;
  /** In server time. */
  capturedAt: string;
  /** JPEG or PNG, at most 10 MB and 50 megapixels. */
  image: Blob;
};
export type ReviewInput = {
  decision: 'approve' | 'reject';
  /** For a rejection. At most 200 code points after trimming. */
  reason?: string;
};
export type Comment = {
  id: string;
  selfieId: string;
  userId: string;
  author: Person;
  text: string;
  createdAt: string;
};
export type CommentPage = {
  comments: Comment[];
  nextCursor?: string;
};
export type CommentInput = {
  clientId: string;
  /** 1 to 500 code points after trimming. */
  text: string;
};
export type ActivityType =
  | 'session.started'
  | 'request.created'
  | 'selfie.approved'
  | 'member.joined'
  | 'goal.met';
export type ActivityItem = {
  id: string;
  leagueId: string;
  type: ActivityType;
  actorId: string;
  actor: Person;
  refId: string;
  createdAt: string;
  session?: Session;
  selfie?: Selfie;
};
export type ActivityPage = {
  week: Week;
  items: ActivityItem[];
  nextCursor?: string;
};
export type WeekResults = {
  week: Week;
  progress: Progress;
  days: Day[];
  standings: Standing[];
};
export type WeekCount = {
  week: Week;
  count: number;
  goal: number;
  away: boolean;
};
export type LeagueStatistics = {
  leagueId: string;
  leagueName: string;
  currentStreak: number;
  bestStreak: number;
  /** The last 12 weeks, oldest first, without those before the member first joined. */
  weeks: WeekCount[];
};
export type Statistics = {
  person: Person;
  /** Account creation, or the first join when one league is requested. */
  since: string;
  countedWorkouts: number;
  currentStreak: number;
  bestStreak: number;
  selfiesRequested: number;
  selfiesOnTime: number;
  leagues: LeagueStatistics[];
};
export type SelfiePage = {
  selfies: Selfie[];
  nextCursor?: string;
};
export type Mention = {
  userId: string;
  /** Index of the "@" in code points. */
  offset: number;
};
export type Quote = {
  id: string;
  state: 'visible' | 'deleted' | 'hidden';
  senderId?: string;
  text?: string;
  mentions?: Mention[];
  hasImage?: boolean;
};
export type Reactions = {
  [key: string]: string[];
};
export type Message = {
  id: string;
  leagueId: string;
  /** Sequence of the `message.new` event, which orders messages. */
  sequence: number;
  clientId: string;
  senderId: string;
  text: string;
  imageId?: string;
  image?: Image;
  replyToId?: string;
  replyTo?: Quote;
  mentionIds: string[];
  mentions: Mention[];
  reactions: Reactions;
  createdAt: string;
};
export type ReadState = {
  leagueId: string;
  lastReadSequence: number;
  lastReadMessageAt?: string;
  /** Counting stops at 100. */
  unreadCount: number;
  /** The league sequence at which the count was taken. */
  sequence: number;
};
export type MessagePage = {
  messages: Message[];
  hasOlder: boolean;
  hasNewer: boolean;
  readState: ReadState;
  sequence: number;
};
export type MessageReceipt = {
  clientId: string;
  message?: Message;
};
export type MessageInput = {
  clientId: string;
  /** At most 2000 code points after trimming. May be blank only with an image. */
  text: string;
  imageId?: string;
  replyToId?: string;
  mentions?: Mention[];
};
export type ReadInput = {
  sequence: number;
};
export type ReadStateList = {
  readStates: ReadState[];
};
export type DeviceInput = {
  /** Hexadecimal APNs device token. */
  token: string;
};
export type NotificationType =
  | 'session.started'
  | 'request.created'
  | 'request.reminder'
  | 'selfie.submitted'
  | 'selfie.approved'
  | 'selfie.rejected'
  | 'comment.created'
  | 'message.new';
export type NotificationChannel = 'selfie_checks' | 'workouts' | 'chat';
export type Notification = {
  /** Identical on every route (APNs, socket and poll), so a client can show it once. */
  id: string;
  type: NotificationType;
  channel: NotificationChannel;
  leagueId: string;
  sequence: number;
  /** The session, request, selfie, comment or message. */
  subjectId: string;
  title: string;
  body: string;
  /** Deep link with the `sweatproof` scheme. */
  url: string;
  createdAt: string;
  expiresAt?: string;
};
export type NotificationList = {
  notifications: Notification[];
  /** The `since` value for the next poll. Consecutive polls may overlap. */
  nextSince: string;
};
export type MessageEvent = {
  type: 'message.new' | 'message.restored';
  leagueId: string;
  sequence: number;
  message: Message;
};
export type MessageDeletedEvent = {
  type: 'message.deleted';
  leagueId: string;
  sequence: number;
  messageId: string;
};
export type ReactionEvent = {
  type: 'reaction.changed';
  leagueId: string;
  sequence: number;
  messageId: string;
  reactions: Reactions;
};
export type ChangeEvent = {
  type:
    | 'session.started'
    | 'session.unchallenged'
    | 'session.missed'
    | 'request.created'
    | 'request.joined'
    | 'request.reminder'
    | 'selfie.submitted'
    | 'selfie.approved'
    | 'selfie.rejected'
    | 'selfie.moderated'
    | 'comment.created'
    | 'comment.deleted'
    | 'comment.moderated'
    | 'goal.met'
    | 'league.updated'
    | 'member.joined'
    | 'member.left'
    | 'member.removed'
    | 'member.updated';
  leagueId: string;
  sequence: number;
  refId: string;
};
export type HiddenEvent = {
  type: 'event.hidden';
  leagueId: string;
  sequence: number;
};
export type LeagueEvent =
  | MessageEvent
  | MessageDeletedEvent
  | ReactionEvent
  | ChangeEvent
  | HiddenEvent;
export type EventPage = {
  events: LeagueEvent[];
  /** The league's latest sequence. More events follow while it exceeds the last one returned. */
  sequence: number;
};
export type HeartbeatFrame = {
  type: 'heartbeat';
  serverTime: string;
  visibilityVersion: number;
  /** Latest sequence by league id, for each of the user's leagues. */
  sequences: {
    [key: string]: number;
  };
};
export type VisibilityFrame = {
  type: 'visibility.changed';
  visibilityVersion: number;
};
export type ReadFrame = {
  type: 'read.updated';
  readState: ReadState;
};
export type NotificationFrame = {
  type: 'notification';
  notification: Notification;
};
export type AcknowledgementFrame = {
  type: 'message.acknowledged';
  receipt: MessageReceipt;
};
export type RefusalFrame = {
  type: 'message.refused';
  clientId?: string;
  error: Error;
};
export type ServerFrame =
  | LeagueEvent
  | HeartbeatFrame
  | VisibilityFrame
  | ReadFrame
  | NotificationFrame
  | AcknowledgementFrame
  | RefusalFrame;
export type SendFrame = {
  type: 'message.send';
  leagueId: string;
  message: MessageInput;
};
export type Frame = ServerFrame | SendFrame;
