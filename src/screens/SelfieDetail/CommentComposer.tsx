import {useRef, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {v4 as generateUuid} from 'uuid';
import {DiscardGuard, ErrorText, IconButton} from '../../components';
import {api, type CommentInput} from '../../services/api';
import {CONTROL_HEIGHT, spacing, typography, useColors} from '../../theme';
import {countCharacters, isBlank, TEXT_LIMITS} from '../../utils/text';

export const CommentComposer = ({
  selfieId,
  onSent,
}: {
  selfieId: string;
  onSent(): void;
}) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [createComment] = api.useCreateCommentMutation();
  const [text, setText] = useState('');
  // A retry of the same text repeats its client id, so a lost response cannot post it twice.
  const lastAttempt = useRef<CommentInput>(null);
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > TEXT_LIMITS.comment;

  const sendComment = async () => {
    const commentInput =
      lastAttempt.current?.text === text
        ? lastAttempt.current
        : {clientId: generateUuid(), text};
    lastAttempt.current = commentInput;
    await createComment({selfieId, commentInput}).unwrap();
    lastAttempt.current = null;
    setText(current => (current === text ? '' : current));
    onSent();
  };

  return (
    <View style={[styles.composer, {paddingBottom: insets.bottom + 8}]}>
      {isTooLong && (
        <ErrorText
          isCentered>{`Too long: ${characterCount}/${TEXT_LIMITS.comment} characters`}</ErrorText>
      )}
      <View style={[styles.frame, {backgroundColor: colors.surface}]}>
        <TextInput
          aria-label="Add a comment"
          placeholder="Add a comment"
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={2}
          value={text}
          onChangeText={setText}
          style={[styles.input, {color: colors.onSurface}]}
        />
        <IconButton
          icon="arrow-up"
          label="Send comment"
          color="onPrimary"
          background="primary"
          isDisabled={isBlank(text) || isTooLong}
          onPress={sendComment}
        />
      </View>
      <DiscardGuard hasUnsavedInput={characterCount > 0} />
    </View>
  );
};

const styles = StyleSheet.create({
  composer: {gap: 4, paddingTop: 8, paddingHorizontal: spacing.screen},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: 20,
    paddingRight: 4,
    borderRadius: CONTROL_HEIGHT / 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 12,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
});
