import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {radius, useColors} from '../theme';
import {ListRow, type ListRowProps} from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** A row that is a switch as a whole, so all of it can be pressed. */
export const SwitchRow = ({value, onChange, ...rowProps}: SwitchRowProps) => {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: 150})},
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => {
        onChange(!value);
      }}
      trailing={
        <View
          style={[
            styles.track,
            {backgroundColor: value ? colors.primary : colors.outline},
          ]}>
          <Animated.View
            style={[
              styles.thumb,
              {
                backgroundColor: value
                  ? colors.onPrimary
                  : colors.onSurfaceVariant,
              },
              thumbStyle,
            ]}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  track: {width: 50, padding: 3, borderRadius: radius.pill},
  thumb: {width: 24, height: 24, borderRadius: radius.pill},
});
