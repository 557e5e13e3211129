// Shows the result of a write at once. The refetch that follows every write can
// take seconds on a poor connection, and until then the old state would remain.
import {
  api,
  hasErrorCode,
  type Comment,
  type Home,
  type Selfie,
  type Session,
} from '.';
import type {AppThunk, StartListening} from '../../core/types';

const {endpoints, util} = api;

/** The queries whose subject the user can lose access to. */
const RESTRICTED_QUERIES = [
  'getDashboard',
  'getRequest',
  'getSelfie',
  'getStatistics',
  'getWeekResults',
  'listMembers',
] as const;

type Tasks = Pick<Home, 'activeSession' | 'openSessions' | 'pendingReviews'>;

const applySession =
  (session: Session): AppThunk =>
  (dispatch, getState) => {
    const isActive = session.state === 'open' || session.state === 'requested';
    const isOwn = session.userId === getState().session.userId;
    const updateTasks = (tasks: Tasks) => {
      if (isActive && isOwn) {
        tasks.activeSession ??= session;
      } else if (tasks.activeSession?.id === session.id) {
        delete tasks.activeSession;
      }
      tasks.openSessions = tasks.openSessions.map(listed =>
        listed.id === session.id ? session : listed,
      );
      tasks.pendingReviews = tasks.pendingReviews.filter(
        ({sessionId}) => sessionId !== session.id,
      );
    };
    dispatch(util.updateQueryData('getHome', undefined, updateTasks));
    dispatch(
      util.updateQueryData(
        'getDashboard',
        {leagueId: session.leagueId},
        updateTasks,
      ),
    );
  };

/** Applies a selfie that the user has just submitted or reviewed. */
export const applySelfie =
  (selfie: Selfie): AppThunk =>
  dispatch => {
    dispatch(
      util.upsertQueryEntries([
        {endpointName: 'getSelfie', arg: {selfieId: selfie.id}, value: selfie},
      ]),
    );
    dispatch(applySession(selfie.session));
  };

const removeComments =
  (isRemoved: (comment: Comment) => boolean): AppThunk =>
  (dispatch, getState) => {
    for (const arg of util.selectCachedArgsForQuery(
      getState(),
      'listCommentPages',
    )) {
      dispatch(
        util.updateQueryData('listCommentPages', arg, ({pages}) => {
          for (const page of pages) {
            page.comments = page.comments.filter(
              comment => !isRemoved(comment),
            );
          }
        }),
      );
    }
  };

export const addCachePatchListeners = (startListening: StartListening) => {
  for (const {matchFulfilled} of [
    endpoints.startSession,
    endpoints.requestSelfie,
  ]) {
    startListening({
      matcher: matchFulfilled,
      effect: ({payload}, {dispatch}) => dispatch(applySession(payload)),
    });
  }

  startListening({
    matcher: endpoints.reviewSelfie.matchFulfilled,
    effect: ({payload}, {dispatch}) => dispatch(applySelfie(payload)),
  });

  startListening({
    matcher: endpoints.createComment.matchFulfilled,
    effect: ({payload: comment}, {dispatch}) => {
      const {selfieId} = comment;
      dispatch(
        util.updateQueryData('listCommentPages', {selfieId}, ({pages}) => {
          const lastPage = pages.find(page => !page.nextCursor);
          if (!lastPage?.comments.some(({id}) => id === comment.id)) {
            lastPage?.comments.push(comment);
          }
        }),
      );
    },
  });

  startListening({
    matcher: endpoints.deleteComment.matchFulfilled,
    effect: ({meta}, {dispatch}) =>
      dispatch(
        removeComments(({id}) => id === meta.arg.originalArgs.commentId),
      ),
  });

  startListening({
    matcher: endpoints.createReport.matchFulfilled,
    effect: ({meta}, {dispatch}) => {
      const {targetId} = meta.arg.originalArgs.reportInput;
      dispatch(removeComments(({id}) => id === targetId));
    },
  });

  startListening({
    matcher: endpoints.blockUser.matchFulfilled,
    effect: ({meta}, {dispatch}) =>
      dispatch(
        removeComments(({userId}) => userId === meta.arg.originalArgs.userId),
      ),
  });

  for (const {matchFulfilled} of [
    endpoints.updateLeague,
    endpoints.regenerateInvite,
    endpoints.transferOwnership,
  ]) {
    startListening({
      matcher: matchFulfilled,
      effect: ({payload: league}, {dispatch}) => {
        dispatch(
          util.updateQueryData(
            'getDashboard',
            {leagueId: league.id},
            dashboard => ({...dashboard, league}),
          ),
        );
      },
    });
  }

  startListening({
    matcher: endpoints.transferOwnership.matchFulfilled,
    effect: ({payload: {id: leagueId, ownerId}}, {dispatch}) => {
      dispatch(
        util.updateQueryData('listMembers', {leagueId}, ({members}) => {
          for (const member of members) {
            member.role = member.person.id === ownerId ? 'owner' : 'member';
          }
        }),
      );
    },
  });

  startListening({
    matcher: endpoints.removeMember.matchFulfilled,
    effect: ({meta}, {dispatch}) => {
      const {leagueId, userId} = meta.arg.originalArgs;
      dispatch(
        util.updateQueryData('listMembers', {leagueId}, ({members}) => ({
          members: members.map(member =>
            member.person.id === userId
              ? {...member, person: {id: userId, status: 'former' as const}}
              : member,
          ),
        })),
      );
    },
  });

  // RTK Query keeps data beside an error. A later error, such as a lost
  // connection, would bring back what the user may no longer see.
  for (const name of RESTRICTED_QUERIES) {
    startListening({
      matcher: endpoints[name].matchRejected,
      effect: ({payload, meta}, {dispatch}) => {
        if (hasErrorCode(payload, 'not_found')) {
          dispatch(
            util.patchQueryData(name, meta.arg.originalArgs, [
              {op: 'replace', path: [], value: undefined},
            ]),
          );
        }
      },
    });
  }
};
