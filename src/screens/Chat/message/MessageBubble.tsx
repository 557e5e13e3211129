import {useMemo, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Text, Touchable} from '../../../components';
import {radius, useColors} from '../../../theme';
import {useChat} from '../ChatContext';
import {isSent, type RowContent} from '../list/rows';
import {LONG_PRESS_DELAY} from '../metrics';
import {getPhoto, MessagePhoto, usePhotoWidth} from './MessagePhoto';
import {MessageText} from './MessageText';
import {QuoteView, useLocalQuote} from './QuoteView';
import {
  describeContent,
  describeQuote,
  isEmojiOnly,
  joinSegments,
  splitSegments,
} from './segments';
import {useMessageActions} from './useMessageActions';

const TIGHT_RADIUS = 6;

interface BubblePartProps {
  label: string;
  onPress: (() => unknown) | undefined;
  onLongPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A quote or a photo. A screen reader reaches it through the bubble's actions. */
const BubblePart = ({
  label,
  onPress,
  onLongPress,
  ...props
}: BubblePartProps) =>
  onPress ? (
    <Touchable
      {...props}
      aria-label={label}
      delayLongPress={LONG_PRESS_DELAY}
      onPress={onPress}
      onLongPress={onLongPress}
    />
  ) : (
    <View {...props} />
  );

interface MessageBubbleProps {
  content: RowContent;
  /** The sender and the time, for a screen reader. */
  heading: string;
  isOwn: boolean;
  startsGroup: boolean;
}

export const MessageBubble = ({
  content,
  heading,
  isOwn,
  startsGroup,
}: MessageBubbleProps) => {
  const colors = useColors();
  const photoWidth = usePhotoWidth();
  const {getPerson} = useChat();
  const segments = useMemo(
    () => splitSegments(content, getPerson),
    [content, getPerson],
  );
  const actions = useMessageActions(content, segments);
  const localQuote = useLocalQuote(
    isSent(content) ? undefined : content.replyToId,
  );
  const quote = isSent(content) ? content.replyTo : localQuote;
  const isReply = quote !== undefined || content.replyToId !== undefined;
  const hasPhoto = getPhoto(content) !== undefined;
  const isLargeEmoji = !isReply && !hasPhoto && isEmojiOnly(content.text);
  const isPhotoOnly = hasPhoto && !isReply && !content.text;

  const summary = describeContent(joinSegments(segments), hasPhoto);
  const label = [
    heading,
    isReply && `Reply to “${describeQuote(quote, getPerson)}”`,
    hasPhoto && content.text && 'Photo',
    summary,
  ]
    .filter(Boolean)
    .join('. ');

  const renderText = () => {
    if (isLargeEmoji) {
      return <Text style={styles.emoji}>{content.text}</Text>;
    }
    if (!content.text && hasPhoto) {
      return null;
    }
    return (
      <View style={styles.text}>
        {content.text ? (
          <MessageText
            segments={segments}
            isOwn={isOwn}
            onLongPress={actions.openMenu}
          />
        ) : (
          <Text color="onSurfaceVariant">{summary}</Text>
        )}
      </View>
    );
  };

  return (
    <Touchable
      role="article"
      aria-label={label}
      {...actions.accessibilityProps}
      delayLongPress={LONG_PRESS_DELAY}
      onLongPress={actions.openMenu}
      style={[
        styles.bubble,
        !isLargeEmoji && [
          styles.filled,
          !isPhotoOnly && {
            backgroundColor: colors[isOwn ? 'primary' : 'surface'],
          },
          isOwn ? styles.ownTail : styles.otherTail,
          !startsGroup && (isOwn ? styles.ownJoin : styles.otherJoin),
        ],
        hasPhoto && {width: photoWidth},
      ]}>
      {isReply && (
        <BubblePart
          label="Go to the original message"
          onPress={actions.showOriginal}
          onLongPress={actions.openMenu}
          style={[
            styles.quote,
            hasPhoto && styles.quoteAbovePhoto,
            {backgroundColor: colors.surfaceVariant},
          ]}>
          <QuoteView quote={quote} lineCount={2} />
        </BubblePart>
      )}
      {hasPhoto && (
        <BubblePart
          label="View photo"
          onPress={actions.viewPhoto}
          onLongPress={actions.openMenu}>
          <MessagePhoto content={content} />
        </BubblePart>
      )}
      {renderText()}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  bubble: {flexShrink: 1},
  filled: {borderRadius: radius.bubble, overflow: 'hidden'},
  ownTail: {borderBottomRightRadius: TIGHT_RADIUS},
  ownJoin: {borderTopRightRadius: TIGHT_RADIUS},
  otherTail: {borderBottomLeftRadius: TIGHT_RADIUS},
  otherJoin: {borderTopLeftRadius: TIGHT_RADIUS},
  text: {paddingHorizontal: 14, paddingVertical: 9},
  emoji: {fontSize: 42, lineHeight: 54},
  quote: {
    margin: 7,
    marginBottom: -3,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 14,
  },
  quoteAbovePhoto: {marginBottom: 7},
});
