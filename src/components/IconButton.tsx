import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {useAsyncPress, type PressHandler} from '../hooks/useAsyncPress';
import {MIN_TOUCH_SIZE, radius, useColors, type ColorName} from '../theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  /** A returned promise shows a spinner, and its rejection a toast. */
  onPress: PressHandler;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color = 'onSurface',
  background,
  isDisabled,
  style,
}: IconButtonProps) => {
  const colors = useColors();
  const {isPending, handlePress} = useAsyncPress(onPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={handlePress}
      style={[
        styles.button,
        background && {backgroundColor: colors[background]},
        isDisabled && styles.disabled,
        style,
      ]}>
      {isPending ? (
        <ActivityIndicator color={colors[color]} size={20} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: {opacity: 0.35},
});
