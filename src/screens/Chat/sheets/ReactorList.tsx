import {StyleSheet, View} from 'react-native';
import {Avatar, ListRow, Text} from '../../../components';
import type {Message} from '../../../services/api';
import {formatSubject} from '../../../utils/text';
import {useChat} from '../ChatContext';
import {useReactions} from '../message/ReactionChips';

/** Who reacted to a message, and with what. */
export const ReactorList = ({message}: {message: Message}) => {
  const {userId, getPerson} = useChat();
  const {reactions} = useReactions(message);
  const reactorIds = [...new Set(Object.values(reactions).flat())];
  return (
    <View>
      {reactorIds.map(id => (
        <ListRow
          key={id}
          title={formatSubject(getPerson(id), userId)}
          leading={<Avatar person={getPerson(id)} />}
          trailing={
            <Text style={styles.emoji}>
              {Object.keys(reactions)
                .filter(emoji => reactions[emoji]?.includes(id))
                .join(' ')}
            </Text>
          }
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  emoji: {flexShrink: 1, fontSize: 22, lineHeight: 30},
});
