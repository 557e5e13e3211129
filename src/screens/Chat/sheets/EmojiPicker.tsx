import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {EmojiKeyboard} from 'rn-emoji-keyboard';
import type {Message} from '../../../services/api';
import {hasReacted} from '../../../services/chat/reactions';
import {fonts, radius, typography, useColors} from '../../../theme';
import {useChat} from '../ChatContext';
import {useReactions} from '../message/ReactionChips';

const WINDOW_HEIGHT_FRACTION = 0.55;
/** The library's category bar has a fixed width, which needs a window this wide. */
const CATEGORY_BAR_WIDTH = 390;

interface EmojiPickerProps {
  message: Message;
  onClose(): void;
}

export const EmojiPicker = ({message, onClose}: EmojiPickerProps) => {
  const colors = useColors();
  const {userId} = useChat();
  const {reactions, toggle} = useReactions(message);
  const windowSize = useWindowDimensions();
  const height = windowSize.height * WINDOW_HEIGHT_FRACTION;
  const scale = Math.min(windowSize.width / CATEGORY_BAR_WIDTH, 1);
  return (
    <View style={[styles.picker, {height}]}>
      <EmojiKeyboard
        onEmojiSelected={({emoji}) => {
          if (!hasReacted(reactions, emoji, userId)) {
            toggle(emoji);
          }
          onClose();
        }}
        enableSearchBar
        disableSafeArea
        categoryPosition="bottom"
        theme={{
          container: colors.surface,
          header: colors.onSurfaceVariant,
          skinTonesContainer: colors.surfaceVariant,
          category: {
            icon: colors.onSurfaceVariant,
            iconActive: colors.primary,
            container: colors.surface,
            containerActive: colors.primaryContainer,
          },
          search: {
            background: colors.surfaceVariant,
            text: colors.onSurface,
            placeholder: colors.onSurfaceVariant,
            icon: colors.onSurfaceVariant,
          },
        }}
        styles={{
          container: styles.keyboard,
          category: {container: {transform: [{scale}]}},
          header: typography.captionStrong,
          searchBar: {container: styles.searchBar, text: styles.searchText},
        }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  // The keyboard has its own side padding, and the clipping removes its shadow.
  picker: {marginHorizontal: -16, overflow: 'hidden'},
  keyboard: {borderRadius: 0, elevation: 0},
  searchBar: {
    marginTop: 0,
    marginRight: 0,
    borderWidth: 0,
    borderRadius: radius.pill,
  },
  searchText: {fontFamily: fonts.regular, minHeight: 44, paddingLeft: 18},
});
