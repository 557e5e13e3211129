import {
  FlashList,
  type FlashListRef,
  type ViewToken,
} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useAppDispatch} from '../../../core/hooks';
import {messageSeen} from '../../../services/chat/chatSlice';
import {anchorMoved} from '../../../services/chat/chatStatusSlice';
import type {MessageWindow} from '../../../services/chat/messageWindow';
import {radius} from '../../../theme';
import {useChat} from '../ChatContext';
import {MessageRow} from '../message/MessageRow';
import {LatestButton} from './LatestButton';
import {PageLoader} from './PageLoader';
import {isSent, type Row} from './rows';
import {useEndTracking} from './useEndTracking';
import type {ListPosition} from './useListPosition';

/** The next page loads when at most this many messages remain beyond the screen. */
const PREFETCH_COUNT = 15;
/** Within this fraction of its height from the end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.15;
/** Shows the end of what precedes the row at which the list starts. */
const START_PARAMS = {viewOffset: -(radius.bar + 72)};
const VIEWABILITY_CONFIG = {minimumViewTime: 100};
/** In a browser, `on-drag` would also end typing whenever the list scrolls itself. */
const KEYBOARD_DISMISS_MODE = Platform.select({
  ios: 'interactive',
  android: 'on-drag',
} as const);

export interface MessageListHandle {
  scrollToEnd(): void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  rows: Row[];
  messageWindow: MessageWindow;
  position: ListPosition;
  /** Whether the visible messages count as read. */
  isReading: boolean;
  onShowLatest(): Promise<void>;
}

const getRowKey = (row: Row) => row.key;

const getRowType = ({content}: Row) =>
  isSent(content) && content.image ? 'photo' : 'text';

/** Oldest first and not inverted, so that a screen reader reads it in order. */
export const MessageList = ({
  ref,
  rows,
  messageWindow: {messages, olderCursor, newerCursor},
  position: {startMessageId, highlightedId, divider, holdPosition},
  isReading,
  onShowLatest,
}: MessageListProps) => {
  const dispatch = useAppDispatch();
  const {leagueId} = useChat();
  const isAnimated = !useReducedMotion();
  const listRef = useRef<FlashListRef<Row>>(null);
  const [visibleRange, setVisibleRange] = useState({first: Infinity, last: 0});
  const [startIndex] = useState(() =>
    rows.findIndex(
      ({content}) => isSent(content) && content.id === startMessageId,
    ),
  );

  const scrollToEnd = (isAnimationRequested: boolean) =>
    listRef.current?.scrollToEnd({
      animated: isAnimated && isAnimationRequested,
    });
  const endTracking = useEndTracking(
    newerCursor === null,
    startIndex === 0,
    scrollToEnd,
  );
  useImperativeHandle(ref, () => ({scrollToEnd: endTracking.followEnd}));

  useEffect(() => {
    if (isReading && visibleRange.last > 0) {
      dispatch(anchorMoved(visibleRange.last));
      dispatch(messageSeen({leagueId, sequence: visibleRange.last}));
    }
  }, [dispatch, isReading, leagueId, visibleRange.last]);

  const trackVisibleRange = useCallback(
    ({viewableItems}: {viewableItems: ViewToken<Row>[]}) => {
      // A token's item is undefined when its row has been removed meanwhile.
      const sequences = viewableItems.flatMap(({item}) =>
        item && isSent(item.content) ? item.content.sequence : [],
      );
      setVisibleRange({
        first: Math.min(...sequences),
        last: Math.max(0, ...sequences),
      });
    },
    [],
  );

  const firstUnreadId = divider?.messageId;
  const unreadCount = divider?.count;
  const renderRow = useCallback(
    ({item}: {item: Row}) => {
      const {content, senderId, startsDay, startsGroup, endsGroup} = item;
      const id = isSent(content) ? content.id : null;
      return (
        <MessageRow
          {...{content, senderId, startsDay, startsGroup, endsGroup}}
          unreadCount={id === firstUnreadId ? unreadCount : undefined}
          isHighlighted={id === highlightedId}
        />
      );
    },
    [firstUnreadId, highlightedId, unreadCount],
  );

  return (
    <View onLayout={endTracking.onLayout} style={styles.fill}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        {...(startIndex >= 0 && {
          initialScrollIndex: startIndex,
          initialScrollIndexParams: START_PARAMS,
        })}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold:
            newerCursor === null ? FOLLOW_THRESHOLD : undefined,
          animateAutoScrollToBottom: isAnimated,
        }}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={trackVisibleRange}
        onScroll={endTracking.onScroll}
        onContentSizeChange={endTracking.onContentSizeChange}
        onScrollBeginDrag={holdPosition}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={styles.header}>
            {olderCursor !== null && (
              <PageLoader
                direction="older"
                cursor={olderCursor}
                isNear={
                  visibleRange.first <=
                  (messages[PREFETCH_COUNT]?.sequence ?? Infinity)
                }
              />
            )}
          </View>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {newerCursor !== null && (
              <PageLoader
                direction="newer"
                cursor={newerCursor}
                isNear={
                  visibleRange.last >=
                  (messages.at(-PREFETCH_COUNT)?.sequence ?? 0)
                }
              />
            )}
          </View>
        }
      />
      {(endTracking.isFarFromEnd || newerCursor !== null) && (
        <LatestButton onPress={onShowLatest} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {paddingTop: radius.bar},
  footer: {paddingBottom: 4},
});
