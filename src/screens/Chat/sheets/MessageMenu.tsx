import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {
  Button,
  Icon,
  IconButton,
  ListRow,
  RemoteImage,
  Text,
  Touchable,
} from '../../../components';
import type {Message} from '../../../services/api';
import {createQuote} from '../../../services/chat/messageWindow';
import {hasReacted} from '../../../services/chat/reactions';
import {MIN_TOUCH_SIZE, radius, useColors} from '../../../theme';
import {formatCount, formatName, formatSubject} from '../../../utils/text';
import {formatTime} from '../../../utils/time';
import {useChat} from '../ChatContext';
import {useReactions} from '../message/ReactionChips';
import {describeQuote} from '../message/segments';

const QUICK_REACTIONS = ['🔥', '💪', '👏', '😂', '❤️'];
const MAX_SUMMARY_EMOJI_COUNT = 3;

interface MessageMenuProps {
  message: Message;
  onClose(): void;
}

/** The content of the long-press sheet. */
export const MessageMenu = ({message, onClose}: MessageMenuProps) => {
  const colors = useColors();
  const {userId, getPerson, openSheet, startReply} = useChat();
  const {reactions, toggle} = useReactions(message);
  const sender = getPerson(message.senderId);
  const reactionCount = Object.values(reactions).flat().length;

  return (
    <>
      <View style={[styles.preview, {backgroundColor: colors.surfaceVariant}]}>
        {message.image && (
          <RemoteImage
            path={message.image.thumbnailUrl}
            style={styles.thumbnail}
          />
        )}
        <View style={styles.previewText}>
          <Text variant="caption" color="onSurfaceVariant">
            {formatSubject(sender, userId)} · {formatTime(message.createdAt)}
          </Text>
          <Text numberOfLines={3}>
            {describeQuote(createQuote(message), getPerson)}
          </Text>
        </View>
      </View>
      {reactionCount > 0 && (
        <Touchable
          aria-label="See who reacted"
          onPress={() => openSheet('reactors', message)}
          style={styles.summary}>
          <Text variant="label" color="onSurfaceVariant">
            {Object.keys(reactions).slice(0, MAX_SUMMARY_EMOJI_COUNT).join('')}{' '}
            {formatCount(reactionCount, 'reaction')}
          </Text>
          <Icon name="chevron-right" color="onSurfaceVariant" size={20} />
        </Touchable>
      )}
      <View style={styles.bar}>
        {QUICK_REACTIONS.map(emoji => {
          const isChosen = hasReacted(reactions, emoji, userId);
          return (
            <Touchable
              key={emoji}
              aria-label={isChosen ? `Remove ${emoji}` : `React with ${emoji}`}
              onPress={() => {
                toggle(emoji);
                onClose();
              }}
              style={[
                styles.reaction,
                {
                  backgroundColor:
                    colors[isChosen ? 'primaryContainer' : 'surfaceVariant'],
                  borderColor: colors[isChosen ? 'primary' : 'surfaceVariant'],
                },
              ]}>
              <Text allowFontScaling={false} style={styles.emoji}>
                {emoji}
              </Text>
            </Touchable>
          );
        })}
        <IconButton
          icon="emoticon-plus-outline"
          label="More reactions"
          background="surfaceVariant"
          onPress={() => openSheet('emoji', message)}
        />
        <Button
          label="Reply"
          variant="secondary"
          isSmall
          onPress={() => {
            onClose();
            startReply(message);
          }}
          style={styles.reply}
        />
      </View>
      <Divider style={[styles.divider, {backgroundColor: colors.outline}]} />
      <View testID="message-actions">
        {sender.id === userId ? (
          <ListRow
            icon="trash-can-outline"
            title="Delete"
            isDestructive
            onPress={() => openSheet('delete', message)}
          />
        ) : (
          <>
            <ListRow
              icon="flag-outline"
              tone="neutral"
              title="Report"
              onPress={() => openSheet('report', message)}
            />
            {sender.status !== 'deleted' && (
              <ListRow
                icon="cancel"
                title={`Block ${formatName(sender)}`}
                isDestructive
                onPress={() => openSheet('block', message)}
              />
            )}
          </>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.bubble,
    borderBottomLeftRadius: 6,
  },
  previewText: {flexShrink: 1},
  thumbnail: {width: 44, height: 44, marginLeft: -5, borderRadius: 12},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -8,
    paddingLeft: 4,
  },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 2,
    rowGap: 8,
  },
  reaction: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
  emoji: {fontSize: 22, lineHeight: 30},
  reply: {flexGrow: 1},
  divider: {height: 1, marginBottom: -8},
});
