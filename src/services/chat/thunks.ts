// What the user does in a chat.
import {v4 as createUuid} from 'uuid';
import type {AppThunk} from '../../core/types';
import {sendLatestChoice} from '../../utils/sendLatestChoice';
import {countCharacters, isBlank, TEXT_LIMITS} from '../../utils/text';
import {showErrorToast} from '../../utils/toast';
import type {Message} from '../api';
import {selectServerTime} from '../sync/connectionSlice';
import {
  reactionChosen,
  reactionSettled,
  sequencesObserved,
} from './chatStatusSlice';
import {draftChanged, type Draft} from './draftsSlice';
import {encodeDraftText} from './mentions';
import {messageQueued} from './outboxSlice';
import {hasReacted} from './reactions';
import {getMessageUrl, requestData} from './requests';
import {selectDraft, selectMessage, selectWindow} from './selectors';
import {fetchEvents} from './synchronization';

const MAX_PHOTO_EDGE = 2048;

export const countDraftCharacters = (draft: Draft) =>
  countCharacters(encodeDraftText(draft).text);

export const isSendable = (draft: Draft) =>
  countDraftCharacters(draft) <= TEXT_LIMITS.message &&
  (!isBlank(draft.text) || draft.photo !== undefined);

/** Moves the league's draft to the outbox. */
export const sendDraft =
  (leagueId: string): AppThunk =>
  (dispatch, getState) => {
    const draft = selectDraft(getState(), leagueId);
    if (isSendable(draft)) {
      dispatch(
        messageQueued({
          ...draft,
          ...encodeDraftText(draft),
          leagueId,
          clientId: createUuid(),
          createdAt: new Date(selectServerTime(getState())).toISOString(),
        }),
      );
    }
  };

export const attachPhoto =
  (leagueId: string, pickedUri: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {services}) => {
    const {uri, width, height} = await services.images.resize(
      pickedUri,
      MAX_PHOTO_EDGE,
    );
    const fileName = await services.files.save(uri);
    dispatch(draftChanged({leagueId, photo: {fileName, width, height}}));
  };

/** Fetches the event of the user's own write, for when the socket has not delivered it. */
const fetchOwnEvent =
  (leagueId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const sequence = selectWindow(getState(), leagueId)?.sequence ?? 0;
    // The write succeeded, so a failure here is left to the retrying catch-up.
    await dispatch(fetchEvents(leagueId)).catch(() =>
      dispatch(sequencesObserved({[leagueId]: sequence + 1})),
    );
  };

export const deleteMessage =
  ({id, leagueId}: Message): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(requestData({url: getMessageUrl(id), method: 'DELETE'}));
    if (selectMessage(getState(), leagueId, id)) {
      await dispatch(fetchOwnEvent(leagueId));
    }
  };

/** Shows the change at once, and rolls it back with a toast if the request fails. */
export const toggleReaction =
  (
    {id: messageId, leagueId}: Message,
    emoji: string,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const getChoice = () =>
      getState().chatStatus.pendingReactions[messageId]?.[emoji];
    const getConfirmedChoice = () =>
      hasReacted(
        selectMessage(getState(), leagueId, messageId)?.reactions ?? {},
        emoji,
        getState().session.userId ?? '',
      );
    const pendingChoice = getChoice();
    const isAdded = !(pendingChoice ?? getConfirmedChoice());
    dispatch(reactionChosen({messageId, emoji, isAdded}));
    if (pendingChoice !== undefined) {
      // The earlier call sends this choice.
      return;
    }
    const url = `${getMessageUrl(messageId)}/reactions/${encodeURIComponent(emoji)}`;
    await sendLatestChoice(getChoice, async choice => {
      await dispatch(requestData({url, method: choice ? 'PUT' : 'DELETE'}));
      if (getConfirmedChoice() !== choice) {
        await dispatch(fetchOwnEvent(leagueId));
      }
    }).catch(showErrorToast);
    dispatch(reactionSettled({messageId, emoji}));
  };
