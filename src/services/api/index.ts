import {
  generatedApi,
  type ActivityPage,
  type CommentPage,
  type ListActivityApiArg,
  type ListCommentsApiArg,
  type ListUserSelfiesApiArg,
  type SelfiePage,
  type User,
} from './api.gen';
import {DETAIL_TAG, getLeagueTag, listLeagueTags, TAG_TYPES} from './tags';

export type * from './api.gen';
export * from './errors';
export * from './tags';

type LeagueArg = {leagueId: string};

const readsLeague = {
  providesTags: (_result: unknown, _error: unknown, {leagueId}: LeagueArg) => [
    getLeagueTag(leagueId),
  ],
};
const readsAnyLeague = {providesTags: [DETAIL_TAG]};
const changesLeague = {
  invalidatesTags: (_result: unknown, _error: unknown, {leagueId}: LeagueArg) =>
    listLeagueTags(leagueId),
};
const changesAnyLeague = {
  invalidatesTags: ['League' as const, 'AnyLeague' as const],
};
const changesEverything = {invalidatesTags: TAG_TYPES};

const cursorPaging = {
  initialPageParam: null,
  getNextPageParam: (page: {nextCursor?: string}) => page.nextCursor,
};

/** The generated endpoints with their cache tags, and those that cannot be generated. */
export const api = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getMe: {providesTags: ['Me']},
      listBlocks: {providesTags: ['Me']},
      getHome: {providesTags: ['AnyLeague']},
      getRequest: readsAnyLeague,
      getSelfie: readsAnyLeague,
      getStatistics: readsAnyLeague,
      getDashboard: readsLeague,
      getWeekResults: readsLeague,
      listMembers: readsLeague,

      updateMe: changesEverything,
      deleteAvatar: changesEverything,
      blockUser: changesEverything,
      unblockUser: changesEverything,
      createReport: changesEverything,
      createLeague: changesEverything,
      joinLeague: changesEverything,
      leaveLeague: changesEverything,
      updateLeague: changesLeague,
      regenerateInvite: changesLeague,
      updateMembership: changesLeague,
      removeMember: changesLeague,
      transferOwnership: changesLeague,
      markAwayWeek: changesLeague,
      unmarkAwayWeek: changesLeague,
      startSession: changesAnyLeague,
      requestSelfie: changesAnyLeague,
      reviewSelfie: changesAnyLeague,
      createComment: changesAnyLeague,
      deleteComment: changesAnyLeague,
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      uploadAvatar: build.mutation<User, {uri: string}>({
        query: upload => ({url: '/me/avatar', method: 'PUT', upload}),
        ...changesEverything,
      }),
      listActivityPages: build.infiniteQuery<
        ActivityPage,
        ListActivityApiArg,
        string | null
      >({
        query: ({queryArg: {leagueId, ...params}, pageParam}) => ({
          url: `/leagues/${encodeURIComponent(leagueId)}/activity`,
          params: {...params, cursor: pageParam},
        }),
        infiniteQueryOptions: cursorPaging,
        ...readsLeague,
      }),
      listCommentPages: build.infiniteQuery<
        CommentPage,
        ListCommentsApiArg,
        string | null
      >({
        query: ({queryArg: {selfieId}, pageParam}) => ({
          url: `/selfies/${encodeURIComponent(selfieId)}/comments`,
          params: {cursor: pageParam},
        }),
        infiniteQueryOptions: cursorPaging,
        ...readsAnyLeague,
      }),
      listUserSelfiePages: build.infiniteQuery<
        SelfiePage,
        ListUserSelfiesApiArg,
        string | null
      >({
        query: ({queryArg: {userId, ...params}, pageParam}) => ({
          url: `/users/${encodeURIComponent(userId)}/selfies`,
          params: {...params, cursor: pageParam},
        }),
        infiniteQueryOptions: cursorPaging,
        ...readsAnyLeague,
      }),
    }),
  });

/** Refetches the queries in use and drops the others from the cache. */
export const refreshAll = () => api.util.invalidateTags([...TAG_TYPES]);
