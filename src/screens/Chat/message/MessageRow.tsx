import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn, FadeOut} from 'react-native-reanimated';
import {Avatar, Text} from '../../../components';
import {useColors} from '../../../theme';
import {formatSubject} from '../../../utils/text';
import {formatTime} from '../../../utils/time';
import {useChat} from '../ChatContext';
import {isSent, type Row} from '../list/rows';
import {AVATAR_SIZE, BUBBLE_INDENT, CHAT_MARGIN} from '../metrics';
import {DeliveryStatus} from './DeliveryStatus';
import {MessageBubble} from './MessageBubble';
import {ReactionChips} from './ReactionChips';
import {DaySeparator, UnreadDivider} from './separators';

interface MessageRowProps extends Omit<Row, 'key'> {
  /** Set on the first unread message. */
  unreadCount: number | undefined;
  isHighlighted: boolean;
}

const Highlight = () => (
  <Animated.View entering={FadeIn} exiting={FadeOut} style={styles.highlight}>
    <View style={[styles.tint, {backgroundColor: useColors().primary}]} />
  </Animated.View>
);

export const MessageRow = memo(
  ({
    content,
    senderId,
    startsDay,
    startsGroup,
    endsGroup,
    unreadCount,
    isHighlighted,
  }: MessageRowProps) => {
    const {userId, getPerson} = useChat();
    const sender = getPerson(senderId);
    const isOwn = senderId === userId;
    const name = formatSubject(sender, userId);
    const time = formatTime(content.createdAt);
    return (
      <View>
        {startsDay && <DaySeparator instant={content.createdAt} />}
        {unreadCount !== undefined && <UnreadDivider count={unreadCount} />}
        <View
          testID={isHighlighted ? 'highlighted-message' : undefined}
          style={[
            styles.row,
            isOwn ? styles.ownRow : styles.otherRow,
            startsGroup && styles.firstRow,
          ]}>
          {isHighlighted && <Highlight />}
          {startsGroup && (
            // The bubble's label says the same.
            <View aria-hidden style={styles.heading}>
              {!isOwn && (
                <Text
                  variant="caption"
                  color="onSurfaceVariant"
                  numberOfLines={1}
                  style={[styles.caption, styles.name]}>
                  {name}
                </Text>
              )}
              <Text
                variant="caption"
                color="onSurfaceVariant"
                style={styles.caption}>
                {isOwn ? time : `· ${time}`}
              </Text>
            </View>
          )}
          <View style={styles.body}>
            <MessageBubble
              content={content}
              heading={`${name}, ${time}`}
              isOwn={isOwn}
              startsGroup={startsGroup}
            />
            {!isOwn && endsGroup && (
              <View style={styles.avatar}>
                <Avatar person={sender} size={AVATAR_SIZE} />
              </View>
            )}
          </View>
          {isSent(content) ? (
            <ReactionChips message={content} />
          ) : (
            <DeliveryStatus entry={content} />
          )}
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: {paddingVertical: 1.5},
  firstRow: {marginTop: 7},
  ownRow: {alignItems: 'flex-end', paddingLeft: 60, paddingRight: CHAT_MARGIN},
  otherRow: {
    alignItems: 'flex-start',
    paddingLeft: CHAT_MARGIN + BUBBLE_INDENT,
    paddingRight: 40,
  },
  highlight: {position: 'absolute', top: -2, bottom: -2, left: 0, right: 0},
  tint: {flex: 1, opacity: 0.14},
  heading: {
    flexDirection: 'row',
    gap: 4,
    maxWidth: '100%',
    marginBottom: 2,
    paddingHorizontal: 10,
  },
  caption: {flexShrink: 0, fontSize: 12},
  name: {flexShrink: 1},
  body: {flexDirection: 'row', maxWidth: '100%'},
  avatar: {position: 'absolute', left: -BUBBLE_INDENT, bottom: 0},
});
