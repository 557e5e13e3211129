import {useState} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {CONTROL_HEIGHT, typography, useColors} from '../theme';
import {countCharacters} from '../utils/text';
import {ErrorText} from './ErrorText';
import {Text} from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  error?: string;
  /** Shows a counter. Unlike `maxLength`, it never cuts off what was typed or pasted. */
  limit?: number;
}

export const TextField = ({
  label,
  error,
  limit,
  style,
  onBlur,
  ...inputProps
}: TextFieldProps) => {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value);
  const borderColor = error
    ? colors.error
    : colors[isFocused ? 'primary' : 'surfaceVariant'];
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View
        style={[
          styles.frame,
          {backgroundColor: colors.surfaceVariant, borderColor},
        ]}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.primary}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, {color: colors.onSurface}, style]}
        />
        {limit !== undefined && (
          <Text
            variant="caption"
            color={characterCount > limit ? 'error' : 'onSurfaceVariant'}>
            {characterCount}/{limit}
          </Text>
        )}
      </View>
      {error ? <ErrorText style={styles.error}>{error}</ErrorText> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: 8},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 18,
    borderRadius: CONTROL_HEIGHT / 2,
    borderWidth: 2,
  },
  // A `lineHeight` would shift the text of an iOS input off center.
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 140,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  error: {marginHorizontal: 8},
});
