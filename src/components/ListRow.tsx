import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {useAsyncPress, type PressHandler} from '../hooks/useAsyncPress';
import {spacing, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

/** With less room than this for the icon and the text, `trailing` moves below them. */
const MIN_TEXT_WIDTH = 148;

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked'
> {
  title: string;
  subtitle?: ReactNode;
  /** Shown in a circle, unless `leading` is given. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  /** A returned promise shows a spinner, and its rejection a toast. */
  onPress?: PressHandler;
}

export const ListRow = ({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  hasChevron,
  isDestructive,
  onPress,
  ...accessibilityProps
}: ListRowProps) => {
  const {isPending, handlePress} = useAsyncPress(onPress);
  const {fontScale} = useWindowDimensions();
  const content = (
    <>
      <View style={[styles.main, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
        {leading ??
          (icon && (
            <IconCircle icon={icon} tone={isDestructive ? 'error' : tone} />
          ))}
        <View style={styles.text}>
          <Text variant="label" color={isDestructive ? 'error' : 'onSurface'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="onSurfaceVariant">
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
      {isPending ? <ActivityIndicator size={20} /> : trailing}
      {hasChevron && <Icon name="chevron-right" color="onSurfaceVariant" />}
    </>
  );
  return onPress ? (
    <Touchable {...accessibilityProps} onPress={handlePress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, styles.wrapping]}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 56,
    paddingVertical: 10,
  },
  wrapping: {flexWrap: 'wrap', justifyContent: 'flex-end'},
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  text: {flex: 1},
});
