import {isAnyOf, type ListenerEffectAPI} from '@reduxjs/toolkit';
import {appResumed, frameReceived, sessionStarted} from '../../core/actions';
import type {Runtime} from '../../core/runtime';
import type {AppDispatch, RootState, StartListening} from '../../core/types';
import {
  hasErrorCode,
  isApiError,
  isTemporaryError,
  type ApiError,
  type Image,
  type MessageInput,
  type MessageReceipt,
} from '../api';
import {socketClosed, socketOpened} from '../sync/connectionSlice';
import {eventsReceived, pageLoaded, snapshotLoaded} from './chatSlice';
import {photoUploadProgressed} from './chatStatusSlice';
import {
  imageIdChanged,
  messageDelivered,
  messageQueued,
  messageRefused,
  messageRetried,
  type OutboxEntry,
  type StoredPhoto,
} from './outboxSlice';
import {getLeagueUrl, requestData} from './requests';
import {selectMessage} from './selectors';
import {verifyAccess} from './synchronization';
import {TaskRunner} from './TaskRunner';
import {deleteMessage} from './thunks';

const ACKNOWLEDGEMENT_TIMEOUT = 5000;

type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, Runtime>;

const isQueued = (state: RootState, clientId: string) =>
  state.session.status === 'signedIn' &&
  state.outbox.entries.some(entry => entry.clientId === clientId);

const uploadPhoto = async (
  {dispatch, extra}: ListenerApi,
  {leagueId, clientId}: OutboxEntry,
  photo: StoredPhoto,
) => {
  const {id} = await dispatch(
    requestData<Image>({
      url: getLeagueUrl(leagueId, 'images'),
      method: 'POST',
      upload: {
        uri: extra.services.files.getUri(photo.fileName),
        onProgress: fraction =>
          dispatch(photoUploadProgressed({clientId, fraction})),
      },
    }),
  );
  dispatch(imageIdChanged({clientId, imageId: id}));
  return id;
};

/** Settles when the message is acknowledged or refused, or the socket fails to answer. */
const sendOverSocket = async (
  {extra, take}: ListenerApi,
  leagueId: string,
  message: MessageInput,
) => {
  if (!extra.socket.send({type: 'message.send', leagueId, message})) {
    return;
  }
  const [action] =
    (await take(
      (candidate, state) =>
        !isQueued(state, message.clientId) ||
        socketClosed.match(candidate) ||
        (frameReceived.match(candidate) &&
          candidate.payload.type === 'message.refused' &&
          candidate.payload.clientId === message.clientId),
      ACKNOWLEDGEMENT_TIMEOUT,
    )) ?? [];
  if (
    frameReceived.match(action) &&
    action.payload.type === 'message.refused'
  ) {
    throw {code: action.payload.error.code} satisfies ApiError;
  }
};

/** The client id makes a repeat harmless, so HTTP takes over from a silent socket. */
const sendEntry = async (listenerApi: ListenerApi, entry: OutboxEntry) => {
  const {dispatch, getState} = listenerApi;
  const {leagueId, clientId, text, mentions, replyToId, photo} = entry;
  const imageId =
    entry.imageId ?? (photo && (await uploadPhoto(listenerApi, entry, photo)));
  const message = {clientId, text, mentions, replyToId, imageId};
  if (isQueued(getState(), clientId)) {
    await sendOverSocket(listenerApi, leagueId, message);
  }
  if (isQueued(getState(), clientId)) {
    const receipt = await dispatch(
      requestData<MessageReceipt>({
        url: getLeagueUrl(leagueId, 'messages'),
        method: 'POST',
        body: message,
      }),
    );
    dispatch(messageDelivered(receipt));
  }
};

/** Sends a league's entries in order. Rejects when the first has to be retried. */
const drainOutbox = async (listenerApi: ListenerApi, leagueId: string) => {
  const {dispatch, getState} = listenerApi;
  const entry = getState().outbox.entries.find(
    candidate => candidate.leagueId === leagueId && !candidate.error,
  );
  if (!entry || getState().session.status !== 'signedIn') {
    return;
  }
  const {clientId} = entry;
  try {
    await sendEntry(listenerApi, entry);
  } catch (error) {
    if (isTemporaryError(error) || hasErrorCode(error, 'unauthenticated')) {
      throw error;
    }
    if (entry.imageId && hasErrorCode(error, 'invalid_image')) {
      // An upload expires after a day.
      dispatch(imageIdChanged({clientId, imageId: undefined}));
    } else {
      // Other than a request, only reading the photo's file can fail.
      const code = isApiError(error) ? error.code : 'invalid_image';
      dispatch(messageRefused({clientId, error: {code}}));
      dispatch(verifyAccess(leagueId, error));
    }
  }
  await drainOutbox(listenerApi, leagueId);
};

/** The messages that reached the server although the user deleted them while they were sending. */
const listDiscardedMessages = ({chat, outbox, session}: RootState) =>
  Object.values(chat.windows).flatMap(({messages}) =>
    messages.filter(
      ({senderId, clientId}) =>
        senderId === session.userId &&
        outbox.discardedClientIds.includes(clientId),
    ),
  );

const listFileNames = ({outbox, drafts}: RootState) =>
  [...outbox.entries, ...Object.values(drafts.byLeagueId)].flatMap(
    ({photo}) => photo?.fileName ?? [],
  );

export const addOutboxListeners = (startListening: StartListening) => {
  const runner = new TaskRunner();

  startListening({
    matcher: isAnyOf(
      messageQueued,
      messageRetried,
      sessionStarted,
      socketOpened,
      appResumed,
    ),
    effect: async (_action, listenerApi) => {
      const {entries} = listenerApi.getState().outbox;
      await Promise.all(
        [...new Set(entries.map(({leagueId}) => leagueId))].map(leagueId =>
          runner.run(leagueId, () => drainOutbox(listenerApi, leagueId)),
        ),
      );
    },
  });

  // A message that comes back was delivered, even if its acknowledgement was lost.
  startListening({
    predicate: (action, state) =>
      state.outbox.entries.length > 0 &&
      isAnyOf(eventsReceived, snapshotLoaded)(action),
    effect: (_action, {dispatch, getState}) => {
      const {outbox, chat, session} = getState();
      outbox.entries
        .filter(({leagueId, clientId}) =>
          chat.windows[leagueId]?.messages.some(
            message =>
              message.clientId === clientId &&
              message.senderId === session.userId,
          ),
        )
        .forEach(({clientId}) => dispatch(messageDelivered({clientId})));
    },
  });

  startListening({
    predicate: (action, state) =>
      state.outbox.discardedClientIds.length > 0 &&
      isAnyOf(
        sessionStarted,
        messageDelivered,
        eventsReceived,
        snapshotLoaded,
        pageLoaded,
      )(action),
    effect: async (_action, {dispatch, getState}) => {
      await Promise.all(
        listDiscardedMessages(getState()).map(message =>
          runner.run(message.id, async () => {
            if (selectMessage(getState(), message.leagueId, message.id)) {
              await dispatch(deleteMessage(message));
            }
          }),
        ),
      );
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      state.outbox !== previousState.outbox ||
      state.drafts !== previousState.drafts,
    effect: async (_action, {getState, getOriginalState, extra}) => {
      const usedNames = listFileNames(getState());
      await Promise.all(
        listFileNames(getOriginalState())
          .filter(fileName => !usedNames.includes(fileName))
          .map(fileName => extra.services.files.remove(fileName)),
      );
    },
  });
};
