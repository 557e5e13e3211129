import {useId} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useColors, type ColorName} from '../theme';

interface GradientProps {
  /** Evenly spaced, from the top or the left. */
  stops: ColorName[];
  isHorizontal?: boolean;
  /** By default the gradient fills its parent. */
  style?: StyleProp<ViewStyle>;
}

export const Gradient = ({
  stops,
  isHorizontal,
  style = StyleSheet.absoluteFill,
}: GradientProps) => {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.passive, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={isHorizontal ? 1 : 0}
            y2={isHorizontal ? 0 : 1}>
            {stops.map((color, index) => (
              <Stop
                key={index}
                offset={index / (stops.length - 1)}
                stopColor={colors[color]}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({passive: {pointerEvents: 'none'}});
