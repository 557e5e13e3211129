import type {Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {Text} from '../../../components';
import {typography, useColors} from '../../../theme';

const MAX_LINE_COUNT = 5;
const VERTICAL_PADDING = 11;

/** A multiline input that is as tall as its text, up to `MAX_LINE_COUNT` lines. */
export const GrowingInput = (props: TextInputProps & {ref: Ref<TextInput>}) => {
  const colors = useColors();
  return (
    <View style={styles.container}>
      {/* This invisible copy sets the height. Its last character keeps an empty last line. */}
      <Text aria-hidden numberOfLines={MAX_LINE_COUNT} style={styles.copy}>
        {`${props.value}\u200B`}
      </Text>
      <TextInput
        {...props}
        multiline
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        textAlignVertical="top"
        style={[
          StyleSheet.absoluteFill,
          styles.input,
          {color: colors.onSurface},
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1},
  copy: {opacity: 0, marginVertical: VERTICAL_PADDING},
  input: {
    ...typography.body,
    paddingHorizontal: 0,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    includeFontPadding: false,
    outlineWidth: 0,
  },
});
