import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {millisecondsInMinute} from 'date-fns/constants';

export interface ConnectionState {
  isOffline: boolean;
  isSocketOpen: boolean;
  /** Server time minus device time, in milliseconds. */
  clockOffset: number;
  /** Server time of the latest contact, rounded down to the minute. */
  lastOnlineAt: number | null;
}

interface ServerContact {
  serverTime: number;
  /** Device time. Absent for a frame, which answers no request. */
  sentAt?: number;
  receivedAt: number;
}

const initialState: ConnectionState = {
  isOffline: false,
  isSocketOpen: false,
  clockOffset: 0,
  lastOnlineAt: null,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    serverReached(state, {payload}: PayloadAction<ServerContact>) {
      const {serverTime, sentAt = -Infinity, receivedAt} = payload;
      state.isOffline = false;
      state.lastOnlineAt = serverTime - (serverTime % millisecondsInMinute);
      // The server read its clock between `sentAt` and `receivedAt`. Moving the
      // offset only into that range keeps a slow response from disturbing it.
      state.clockOffset = Math.min(
        Math.max(state.clockOffset, serverTime - receivedAt),
        serverTime - sentAt,
      );
    },
    serverUnreachable(state) {
      state.isOffline = true;
    },
    socketOpened(state) {
      state.isSocketOpen = true;
    },
    socketClosed(state) {
      state.isSocketOpen = false;
    },
  },
});

export const {serverReached, serverUnreachable, socketOpened, socketClosed} =
  connectionSlice.actions;

/** The server's current time in Unix milliseconds. Not for `useSelector`: see `useServerTime`. */
export const selectServerTime = (state: {connection: ConnectionState}) =>
  Date.now() + state.connection.clockOffset;
