import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import {useColors, type ColorName} from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = ({name, color = 'onSurface', size = 24}: IconProps) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    color={useColors()[color]}
    size={size}
  />
);
