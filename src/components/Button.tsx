import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {useAsyncPress, type PressHandler} from '../hooks/useAsyncPress';
import {
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  radius,
  tones,
  useColors,
  type ColorName,
} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  secondary: tones.primary,
  neutral: {foreground: 'onSurface', background: 'surfaceVariant'},
  danger: {foreground: 'onError', background: 'error'},
  dangerSecondary: tones.error,
  /** For use on a gradient or a photo. */
  light: {foreground: 'ink', background: 'onDark'},
  dark: {foreground: 'onDark', background: 'darkControl'},
} satisfies Record<string, {foreground: ColorName; background: ColorName}>;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  /** A returned promise shows a spinner, and its rejection a toast. */
  onPress: PressHandler;
  variant?: ButtonVariant;
  icon?: IconName;
  isSmall?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall,
  isDisabled,
  isLoading,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps) => {
  const colors = useColors();
  const {isPending, handlePress} = useAsyncPress(onPress);
  const isBusy = isPending || isLoading;
  const {foreground, background} = isDisabled
    ? tones.neutral
    : VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        isSmall && styles.small,
        {backgroundColor: colors[background]},
        style,
      ]}>
      <View style={[styles.content, isBusy && styles.invisible]}>
        {icon && (
          <Icon name={icon} color={foreground} size={isSmall ? 18 : 22} />
        )}
        <Text
          variant="button"
          color={foreground}
          isCentered
          style={[styles.label, isSmall && styles.smallLabel]}>
          {label}
        </Text>
      </View>
      {isBusy && (
        <ActivityIndicator
          color={colors[foreground]}
          size={22}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radius.pill,
  },
  small: {minHeight: MIN_TOUCH_SIZE},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  invisible: {opacity: 0},
  label: {flexShrink: 1},
  smallLabel: {fontSize: 14, lineHeight: 20},
});
