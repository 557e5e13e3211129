import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {radius, tones, useColors, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const MAX_SHOWN_COUNT = 99;

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A small status pill. */
export const Badge = ({label, tone, icon, style}: BadgeProps) => {
  const {foreground, background} = tones[tone];
  return (
    <View
      style={[styles.badge, {backgroundColor: useColors()[background]}, style]}>
      {icon && <Icon name={icon} color={foreground} size={15} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
};

/** An unread count. Renders nothing for zero. */
export const CountBadge = ({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}) => {
  const colors = useColors();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.count, {backgroundColor: colors.requestStart}, style]}>
      <Text
        variant="small"
        color="onDark"
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.pill,
  },
  label: {flexShrink: 1, fontSize: 12},
  count: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
  },
});
