import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button without a look of its own, which dims while it is pressed. */
export const Touchable = ({style, ...props}: TouchableProps) => (
  <Pressable
    role="button"
    {...props}
    style={({pressed}) => [style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({pressed: {opacity: 0.65}});
