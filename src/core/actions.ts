// Actions that several features react to.
import {createAction} from '@reduxjs/toolkit';
import type {ServerFrame} from '../services/api/api.gen';

/** A user is signed in and the stored state is loaded: at launch or after sign-in. */
export const sessionStarted = createAction<{
  userId: string;
  accessToken: string;
}>('app/sessionStarted');

/** The token is gone. Unsent items stay, in case the same user signs in again. */
export const sessionEnded = createAction('app/sessionEnded');

/** Resets every slice: after sign-out, account deletion or a change of user. */
export const accountDataErased = createAction('app/accountDataErased');

/** The user is no longer a member of the league with this id. */
export const leagueAccessEnded = createAction<string>('app/leagueAccessEnded');

/** A block, a report or a membership changed what the user may see. */
export const visibilityChanged = createAction('app/visibilityChanged');

/** The tabs are mounted and subscribe to the queries that were restored from storage. */
export const queriesRetained = createAction('app/queriesRetained');

/** The app came to the foreground or the network came back. */
export const appResumed = createAction('app/appResumed');

export const frameReceived = createAction<ServerFrame>('app/frameReceived');
