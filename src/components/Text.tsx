import type {TextProps as NativeTextProps} from 'react-native';
import {StyleSheet} from 'react-native';
import {Text as PaperText} from 'react-native-paper';
import {
  typography,
  useColors,
  type ColorName,
  type TextVariant,
} from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** A paragraph that a user wrote, whose own language decides its direction. */
  isUserText?: boolean;
}

export const Text = ({
  variant = 'body',
  color = 'onSurface',
  isCentered,
  isUserText,
  style,
  children,
  ...props
}: TextProps) => {
  const colors = useColors();
  return (
    <PaperText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typography[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        isUserText && styles.userText,
        style,
      ]}>
      {children}
    </PaperText>
  );
};

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
  userText: {writingDirection: 'auto', textAlign: 'auto'},
});
