import {StyleSheet, View} from 'react-native';
import {Text, Touchable} from '../../../components';
import {useAppDispatch, useAppSelector} from '../../../core/hooks';
import {useServices} from '../../../core/ServicesContext';
import type {Message} from '../../../services/api';
import {applyPendingReactions} from '../../../services/chat/reactions';
import {toggleReaction} from '../../../services/chat/thunks';
import {fonts, radius, useColors} from '../../../theme';
import {formatCount} from '../../../utils/text';
import {useChat} from '../ChatContext';
import {LONG_PRESS_DELAY} from '../metrics';

/** Extends a chip to the minimum touch height. */
const HIT_SLOP = {top: 6, bottom: 10};

/** A message's reactions with the user's unconfirmed changes. */
export const useReactions = (message: Message) => {
  const dispatch = useAppDispatch();
  const {playHaptic} = useServices();
  const {userId} = useChat();
  const pending = useAppSelector(
    state => state.chatStatus.pendingReactions[message.id],
  );
  return {
    reactions: applyPendingReactions(message.reactions, pending, userId),
    toggle: (emoji: string) => {
      playHaptic('tap');
      dispatch(toggleReaction(message, emoji));
    },
  };
};

export const ReactionChips = ({message}: {message: Message}) => {
  const colors = useColors();
  const {userId, openSheet} = useChat();
  const {reactions, toggle} = useReactions(message);
  const entries = Object.entries(reactions);
  if (entries.length === 0) {
    return null;
  }
  return (
    <View style={[styles.chips, message.senderId === userId && styles.own]}>
      {entries.map(([emoji, userIds]) => {
        const isChosen = userIds.includes(userId);
        return (
          <Touchable
            key={emoji}
            aria-label={`${emoji}, ${formatCount(userIds.length, 'reaction')}${isChosen ? ', including yours' : ''}`}
            hitSlop={HIT_SLOP}
            delayLongPress={LONG_PRESS_DELAY}
            onPress={() => toggle(emoji)}
            onLongPress={() => openSheet('reactors', message)}
            style={[
              styles.chip,
              {
                backgroundColor:
                  colors[isChosen ? 'primaryContainer' : 'surfaceVariant'],
                borderColor: colors[isChosen ? 'primary' : 'background'],
              },
            ]}>
            <Text variant="caption">{emoji}</Text>
            <Text
              variant="caption"
              color={isChosen ? 'primary' : 'onSurfaceVariant'}
              style={styles.count}>
              {userIds.length}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 3,
    marginTop: -7,
    marginBottom: 3,
    paddingHorizontal: 8,
  },
  own: {justifyContent: 'flex-end'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minWidth: 44,
    minHeight: 28,
    paddingHorizontal: 7,
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
  count: {fontFamily: fonts.semiBold, fontSize: 12},
});
