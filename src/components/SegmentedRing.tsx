import {useEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle, G} from 'react-native-svg';
import {useColors, type ColorName} from '../theme';

const FILL_DURATION = 220;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface SegmentedRingProps {
  size: number;
  strokeWidth: number;
  /** One color per segment, clockwise from the top; null leaves it empty. */
  segments: (ColorName | null)[];
  trackColor: ColorName;
  isAnimated?: boolean;
  children?: ReactNode;
}

interface Arc {
  cx: number;
  cy: number;
  r: number;
  strokeWidth: number;
}

interface FilledArcProps {
  arc: Arc;
  length: number;
  color: string;
  /** Null shows the arc at once. */
  delay: number | null;
}

const getDashPattern = (arc: Arc, length: number) => [
  length,
  4 * Math.PI * arc.r,
];

const FilledArc = ({arc, length, color, delay}: FilledArcProps) => {
  const fraction = useSharedValue(delay === null ? 1 : 0);
  useEffect(() => {
    fraction.set(
      withDelay(delay ?? 0, withTiming(1, {duration: FILL_DURATION})),
    );
  }, [fraction, delay]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - fraction.get()),
    strokeOpacity: Math.ceil(fraction.get()),
  }));
  return (
    <AnimatedCircle
      {...arc}
      stroke={color}
      strokeDasharray={getDashPattern(arc, length)}
      animatedProps={animatedProps}
    />
  );
};

export const SegmentedRing = ({
  size,
  strokeWidth,
  segments,
  trackColor,
  isAnimated,
  children,
}: SegmentedRingProps) => {
  const colors = useColors();
  const center = size / 2;
  const arc = {
    cx: center,
    cy: center,
    r: center - strokeWidth / 2,
    strokeWidth,
  };
  const circumference = 2 * Math.PI * arc.r;
  // The round caps take up one stroke width of each gap.
  const gap = segments.length > 1 ? strokeWidth * 1.25 : 0;
  const length = circumference / segments.length - gap;
  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}>
        {segments.map((color, index) => (
          <G
            key={index}
            fill="none"
            strokeLinecap="round"
            transform={`rotate(${(index / segments.length + gap / 2 / circumference) * 360 - 90} ${center} ${center})`}>
            <Circle
              {...arc}
              stroke={colors[trackColor]}
              strokeDasharray={getDashPattern(arc, length)}
            />
            {color && (
              <FilledArc
                arc={arc}
                length={length}
                color={colors[color]}
                delay={isAnimated ? index * FILL_DURATION * 0.6 : null}
              />
            )}
          </G>
        ))}
      </Svg>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
});
