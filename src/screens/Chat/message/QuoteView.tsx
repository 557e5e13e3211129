import {StyleSheet, View} from 'react-native';
import {Icon, Text} from '../../../components';
import {useAppSelector} from '../../../core/hooks';
import type {Quote} from '../../../services/api';
import {createQuote} from '../../../services/chat/messageWindow';
import {selectMessage} from '../../../services/chat/selectors';
import {formatSubject} from '../../../utils/text';
import {useChat} from '../ChatContext';
import {describeQuote} from './segments';

/** The quote of a reply that the server has not rendered yet. */
export const useLocalQuote = (messageId: string | undefined) => {
  const {leagueId} = useChat();
  const message = useAppSelector(state =>
    selectMessage(state, leagueId, messageId),
  );
  return message && createQuote(message);
};

interface QuoteViewProps {
  quote: Quote | undefined;
  /** Precedes the sender's name. */
  titlePrefix?: string;
  lineCount: number;
}

export const QuoteView = ({
  quote,
  titlePrefix = '',
  lineCount,
}: QuoteViewProps) => {
  const {getPerson, userId} = useChat();
  return (
    <View style={styles.quote}>
      {quote?.senderId !== undefined && (
        <Text variant="captionStrong" color="primary" numberOfLines={1}>
          {titlePrefix + formatSubject(getPerson(quote.senderId), userId)}
        </Text>
      )}
      <View style={styles.summary}>
        {quote?.hasImage && (
          <Icon name="image-outline" color="onSurfaceVariant" size={16} />
        )}
        {quote && quote.state !== 'visible' && (
          <Icon name="cancel" color="onSurfaceVariant" size={14} />
        )}
        <Text
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={lineCount}
          style={styles.text}>
          {describeQuote(quote, getPerson)}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  quote: {flexGrow: 1, flexShrink: 1, gap: 1},
  summary: {flexDirection: 'row', alignItems: 'center', gap: 4},
  text: {flexShrink: 1},
});
