import {ScrollView, StyleSheet} from 'react-native';
import {Avatar, Text, Touchable} from '../../../components';
import type {Person} from '../../../services/api';
import {MIN_TOUCH_SIZE, radius, useColors} from '../../../theme';
import {formatName} from '../../../utils/text';
import {AVATAR_SIZE} from '../metrics';

interface MentionSuggestionsProps {
  people: Person[];
  onSelect(person: Person): void;
}

export const MentionSuggestions = ({
  people,
  onSelect,
}: MentionSuggestionsProps) => {
  const colors = useColors();
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={[
        styles.list,
        {backgroundColor: colors.surface, borderColor: colors.outline},
      ]}
      contentContainerStyle={styles.content}>
      {people.map(person => (
        <Touchable
          key={person.id}
          aria-label={`Mention ${formatName(person)}`}
          onPress={() => onSelect(person)}
          style={styles.row}>
          <Avatar person={person} size={AVATAR_SIZE} />
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {formatName(person)}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  list: {
    flexGrow: 0,
    // Half a row shows that the list scrolls.
    maxHeight: 3.7 * MIN_TOUCH_SIZE,
    borderWidth: 1,
    borderRadius: radius.bubble,
  },
  content: {paddingVertical: 4},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
  },
  name: {flex: 1},
});
