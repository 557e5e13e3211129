import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {
  leagueAccessEnded,
  sessionEnded,
  visibilityChanged,
} from '../../core/actions';
import {api, type LeagueEvent, type MessagePage, type ReadState} from '../api';
import {
  addPage,
  addSentMessage,
  applyEvent,
  createWindow,
  hideMessages,
  type MessageWindow,
  type PageDirection,
} from './messageWindow';
import {messageDelivered} from './outboxSlice';
import {countEvent, mergeReadState} from './readState';

/** Each field is keyed by league id. */
export interface ChatState {
  windows: Record<string, MessageWindow>;
  readStates: Record<string, ReadState>;
  /** The newest message that this device has shown. Ahead of `readStates` until reported. */
  seenSequences: Record<string, number>;
}

type LeagueAction<Payload> = PayloadAction<{leagueId: string} & Payload>;

const initialState: ChatState = {
  windows: {},
  readStates: {},
  seenSequences: {},
};

const updateWindow = (
  state: ChatState,
  leagueId: string,
  update: (current: MessageWindow) => MessageWindow,
) => {
  // Reading through the draft would create a proxy for every message.
  const current = original(state)?.windows[leagueId];
  if (current) {
    state.windows[leagueId] = update(current);
  }
};

const storeReadState = (state: ChatState, received: ReadState) => {
  const {leagueId} = received;
  state.readStates[leagueId] = mergeReadState(
    state.readStates[leagueId],
    received,
  );
};

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    snapshotLoaded(state, {payload}: LeagueAction<{page: MessagePage}>) {
      state.windows[payload.leagueId] = createWindow(payload.page);
      storeReadState(state, payload.page.readState);
    },
    pageLoaded(
      state,
      {
        payload: {leagueId, direction, cursor, page},
      }: LeagueAction<{
        direction: PageDirection;
        cursor: number;
        page: MessagePage;
      }>,
    ) {
      updateWindow(state, leagueId, current =>
        addPage(current, direction, cursor, page),
      );
    },
    /** Events of one league, live or from a catch-up. */
    eventsReceived(
      state,
      {
        payload: {leagueId, events, userId},
      }: LeagueAction<{events: LeagueEvent[]; userId: string | null}>,
    ) {
      updateWindow(state, leagueId, current =>
        events.reduce(applyEvent, current),
      );
      const readState = state.readStates[leagueId];
      if (readState) {
        state.readStates[leagueId] = events.reduce(
          (current, event) => countEvent(current, event, userId),
          readState,
        );
      }
    },
    windowExpired(state, {payload: leagueId}: PayloadAction<string>) {
      updateWindow(state, leagueId, current => ({...current, isStale: true}));
    },
    windowsEvicted(state, {payload: leagueIds}: PayloadAction<string[]>) {
      leagueIds.forEach(leagueId => delete state.windows[leagueId]);
    },
    readStatesReceived(state, {payload}: PayloadAction<ReadState[]>) {
      payload.forEach(received => storeReadState(state, received));
    },
    messageSeen(
      state,
      {payload: {leagueId, sequence}}: LeagueAction<{sequence: number}>,
    ) {
      state.seenSequences[leagueId] = Math.max(
        state.seenSequences[leagueId] ?? 0,
        sequence,
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(messageDelivered, (state, {payload: {message}}) => {
        if (message) {
          updateWindow(state, message.leagueId, current =>
            addSentMessage(current, message),
          );
        }
      })
      .addCase(visibilityChanged, state => {
        Object.values(state.windows).forEach(current => {
          current.isStale = true;
        });
        // A sequence that is behind causes a recount.
        Object.values(state.readStates).forEach(readState => {
          readState.sequence = -1;
        });
      })
      .addCase(leagueAccessEnded, (state, {payload: leagueId}) => {
        delete state.windows[leagueId];
        delete state.readStates[leagueId];
        delete state.seenSequences[leagueId];
      })
      .addCase(sessionEnded, () => initialState)
      .addMatcher(api.endpoints.blockUser.matchFulfilled, (state, {meta}) => {
        const {userId} = meta.arg.originalArgs;
        Object.keys(state.windows).forEach(leagueId =>
          updateWindow(state, leagueId, current =>
            hideMessages(current, ({senderId}) => senderId === userId),
          ),
        );
      })
      .addMatcher(
        api.endpoints.createReport.matchFulfilled,
        (state, {meta}) => {
          const {leagueId, targetId} = meta.arg.originalArgs.reportInput;
          updateWindow(state, leagueId, current =>
            hideMessages(current, ({id}) => id === targetId),
          );
        },
      ),
});

export const {
  snapshotLoaded,
  pageLoaded,
  eventsReceived,
  windowExpired,
  windowsEvicted,
  readStatesReceived,
  messageSeen,
} = chatSlice.actions;
