import {useMemo, useRef, useState} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {Badge, ErrorView, OfflineNotice, StateView} from '../../components';
import {useAppDispatch, useAppSelector} from '../../core/hooks';
import {useUserId} from '../../hooks/useUserId';
import {api, type Member} from '../../services/api';
import {snapshotRetried} from '../../services/chat/chatStatusSlice';
import {draftChanged} from '../../services/chat/draftsSlice';
import type {MessageWindow} from '../../services/chat/messageWindow';
import {selectWindow} from '../../services/chat/selectors';
import {radius} from '../../theme';
import {ChatContext, type Chat, type OpenSheet} from './ChatContext';
import {ChatSkeleton} from './ChatSkeleton';
import {Composer} from './composer/Composer';
import {MessageList, type MessageListHandle} from './list/MessageList';
import {buildRows} from './list/rows';
import {useListPosition} from './list/useListPosition';
import {CHAT_MARGIN} from './metrics';
import {MessageSheets} from './sheets/MessageSheets';
import {useChatVisibility} from './useChatVisibility';

interface ConversationProps {
  leagueId: string;
  messageWindow: MessageWindow;
  members: Member[];
}

const Conversation = ({
  leagueId,
  messageWindow,
  members,
}: ConversationProps) => {
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const inputRef = useRef<TextInput>(null);
  const listRef = useRef<MessageListHandle>(null);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const {isOpen, isOnScreen} = useChatVisibility(leagueId);
  const position = useListPosition(leagueId, messageWindow, isOpen);
  const {jumpToMessage, jumpToLatest} = position;

  const entries = useAppSelector(state => state.outbox.entries);
  const {messages, olderCursor, newerCursor} = messageWindow;
  const firstUnreadId = position.divider?.messageId;
  // The first row's separators depend on the page before it. Were it shown,
  // that page would change its height and move the list.
  const omitsFirstRow =
    olderCursor !== null &&
    messages.length > 1 &&
    messages[0]?.id !== position.startMessageId;
  const rows = useMemo(
    () =>
      buildRows(
        messages,
        entries.filter(entry => entry.leagueId === leagueId),
        userId,
        firstUnreadId,
      ).slice(omitsFirstRow ? 1 : 0),
    [messages, entries, leagueId, userId, firstUnreadId, omitsFirstRow],
  );

  const chat = useMemo((): Chat => {
    const people = members.map(({person}) => person);
    // A newcomer's first message can arrive before the new member list.
    const getPerson: Chat['getPerson'] = id =>
      people.find(person => person.id === id) ?? {
        id,
        status: 'active',
        displayName: 'New member',
      };
    return {
      leagueId,
      userId,
      otherMembers: people.filter(
        ({id, status}) => status === 'active' && id !== userId,
      ),
      getPerson,
      openSheet: (name, {id, senderId}) =>
        setSheet({name, id, sender: getPerson(senderId)}),
      confirmDiscard: id => setSheet({name: 'discard', id}),
      startReply: ({id}) => {
        dispatch(draftChanged({leagueId, replyToId: id}));
        inputRef.current?.focus();
      },
      jumpToMessage,
    };
  }, [dispatch, jumpToMessage, leagueId, members, userId]);

  const showLatest = async () => {
    if (newerCursor === null) {
      listRef.current?.scrollToEnd();
    } else {
      await jumpToLatest();
    }
  };

  const showSentMessage = () => {
    // The unsent message follows the window, even if the latest page fails to load.
    listRef.current?.scrollToEnd();
    if (newerCursor !== null) {
      jumpToLatest();
    }
  };

  return (
    <ChatContext value={chat}>
      <KeyboardAvoidingView
        behavior="padding"
        // The tab bar covers this much of the view's bottom.
        keyboardVerticalOffset={-radius.bar}
        style={styles.fill}>
        {rows.length === 0 && olderCursor === null && newerCursor === null ? (
          <StateView
            icon="chat-outline"
            title="No messages yet"
            message="Say hello. Only members of this league can read along."
          />
        ) : (
          <MessageList
            key={position.listKey}
            ref={listRef}
            rows={rows}
            messageWindow={messageWindow}
            position={position}
            isReading={isOnScreen && !position.isSeeking}
            onShowLatest={showLatest}
          />
        )}
        <View style={styles.notice}>
          {position.isSeeking ? (
            <Badge
              label="Loading messages…"
              tone="primary"
              icon="clock-outline"
              style={styles.progress}
            />
          ) : (
            <OfflineNotice />
          )}
        </View>
        <Composer inputRef={inputRef} onSent={showSentMessage} />
      </KeyboardAvoidingView>
      <MessageSheets sheet={sheet} onClose={() => setSheet(null)} />
    </ChatContext>
  );
};

export const LeagueChat = ({leagueId}: {leagueId: string}) => {
  const dispatch = useAppDispatch();
  const membersQuery = api.useListMembersQuery({leagueId});
  const messageWindow = useAppSelector(state => selectWindow(state, leagueId));
  const loadError = useAppSelector(
    state => state.chatStatus.loadErrors[leagueId],
  );

  if (messageWindow && membersQuery.data) {
    return (
      <Conversation
        leagueId={leagueId}
        messageWindow={messageWindow}
        members={membersQuery.data.members}
      />
    );
  }
  const error = loadError ?? membersQuery.error;
  const retry = async () => {
    dispatch(snapshotRetried(leagueId));
    await membersQuery.refetch();
  };
  return error ? <ErrorView error={error} onRetry={retry} /> : <ChatSkeleton />;
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  notice: {
    position: 'absolute',
    top: radius.bar + 8,
    left: CHAT_MARGIN,
    right: CHAT_MARGIN,
    pointerEvents: 'none',
  },
  progress: {alignSelf: 'center'},
});
