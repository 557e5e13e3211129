import {useNavigation, useRoute} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useAppDispatch, useAppSelector, useAppStore} from '../../../core/hooks';
import type {TabScreenProps} from '../../../navigation/routes';
import {hasErrorCode} from '../../../services/api';
import type {MessageWindow} from '../../../services/chat/messageWindow';
import {selectMessage} from '../../../services/chat/selectors';
import {
  loadSnapshot,
  type PageQuery,
} from '../../../services/chat/synchronization';
import {showErrorToast} from '../../../utils/toast';
import {
  createVisit,
  findUnreadDivider,
  isFirstUnreadMissing,
  type Visit,
} from './unreadDivider';

const HIGHLIGHT_DURATION = 4000;

type ChatScreenProps = TabScreenProps<'Chat'>;

/**
 * Decides where the list starts: at the unread divider, at a linked or quoted
 * message, or at the end. Each new start changes `listKey`, which remounts the
 * list there; scrolling to a row that was never measured would be imprecise.
 */
export const useListPosition = (
  leagueId: string,
  messageWindow: MessageWindow,
  isOpen: boolean,
) => {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<ChatScreenProps['navigation']>();
  const linkedId = useRoute<ChatScreenProps['route']>().params?.messageId;
  const [start, setStart] = useState<{key: number; messageId?: string}>({
    key: 0,
  });
  const [highlight, setHighlight] = useState<{messageId: string}>();
  const [isSeeking, setIsSeeking] = useState(false);
  /** The jump that failed for lack of a connection. Without `messageId`, to the end. */
  const [failedJump, setFailedJump] = useState<{messageId?: string}>();
  const isOffline = useAppSelector(state => state.connection.isOffline);
  /** The visit during which the list may no longer move to the divider. */
  const [settledVisit, setSettledVisit] = useState<Visit>();

  const visit = useMemo(
    () => (isOpen ? createVisit(store.getState(), leagueId) : undefined),
    [isOpen, leagueId, store],
  );
  const divider = visit && findUnreadDivider(messageWindow, visit);

  const startAt = useCallback(
    (messageId?: string) => setStart(({key}) => ({key: key + 1, messageId})),
    [],
  );
  const seek = useCallback(
    async (query: PageQuery) => {
      setIsSeeking(true);
      try {
        await dispatch(loadSnapshot(leagueId, query));
      } finally {
        setIsSeeking(false);
      }
    },
    [dispatch, leagueId],
  );
  const jumpTo = useCallback(
    async (messageId?: string) => {
      setFailedJump(undefined);
      try {
        if (!selectMessage(store.getState(), leagueId, messageId)) {
          await seek({around: messageId});
        }
        setHighlight(messageId === undefined ? undefined : {messageId});
        startAt(messageId);
      } catch (error) {
        showErrorToast(error);
        if (hasErrorCode(error, 'network')) {
          setFailedJump({messageId});
        }
      }
    },
    [leagueId, seek, startAt, store],
  );
  const jumpToLatest = () => {
    setSettledVisit(visit);
    return jumpTo();
  };

  useEffect(() => {
    if (!isOpen) {
      setFailedJump(undefined);
    } else if (failedJump && !isOffline) {
      jumpTo(failedJump.messageId);
    }
  }, [failedJump, isOffline, isOpen, jumpTo]);

  if (divider && settledVisit !== visit && !isSeeking) {
    setSettledVisit(visit);
    if (!linkedId && !highlight) {
      startAt(divider.messageId);
    }
  }

  const seekFirstUnread = useEffectEvent(async (newVisit: Visit) => {
    if (!linkedId && isFirstUnreadMissing(messageWindow, newVisit)) {
      // On failure the cached messages stay, with the offline notice.
      await seek({aroundUnread: true}).then(
        () => setSettledVisit(undefined),
        () => {},
      );
    }
  });
  useEffect(() => {
    if (visit) {
      seekFirstUnread(visit);
    }
  }, [visit]);

  useEffect(() => {
    if (linkedId) {
      jumpTo(linkedId);
      // Clearing it lets the same link work again.
      navigation.setParams({messageId: undefined});
    }
  }, [jumpTo, linkedId, navigation]);

  useEffect(() => {
    if (highlight) {
      const timer = setTimeout(setHighlight, HIGHLIGHT_DURATION, undefined);
      return () => clearTimeout(timer);
    }
  }, [highlight]);

  return {
    listKey: start.key,
    startMessageId: start.messageId,
    highlightedId: highlight?.messageId,
    divider,
    isSeeking,
    jumpToMessage: jumpTo,
    jumpToLatest,
    /** Keeps a divider that appears later, or a repeated jump, from moving the list. */
    holdPosition: () => {
      setSettledVisit(visit);
      setFailedJump(undefined);
    },
  };
};

export type ListPosition = ReturnType<typeof useListPosition>;
