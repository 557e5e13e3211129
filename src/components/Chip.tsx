import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {MIN_TOUCH_SIZE, radius, useColors, type ColorName} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: IconName;
  /** The color while unselected: `surface` on the page, the default on a card. */
  background?: ColorName;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** One choice of a group. */
export const Chip = ({
  label,
  isSelected,
  onPress,
  icon,
  background = 'surfaceVariant',
  'aria-label': accessibleName = label,
  style,
}: ChipProps) => {
  const colors = useColors();
  const foreground = isSelected ? 'onPrimary' : 'onSurface';
  return (
    <Touchable
      role="radio"
      aria-label={accessibleName}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        {backgroundColor: colors[isSelected ? 'primary' : background]},
        style,
      ]}>
      {icon && <Icon name={icon} color={foreground} size={18} />}
      <Text
        variant="button"
        color={foreground}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 16,
    borderRadius: radius.pill,
  },
  label: {flexShrink: 1, fontSize: 14},
});
