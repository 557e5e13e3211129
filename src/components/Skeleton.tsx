import {useIsFocused} from '@react-navigation/native';
import ContentLoader, {Circle, Rect} from 'react-content-loader/native';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {radius, spacing, useColors} from '../theme';
import {useContentPadding} from './Screen';

const ROW_HEIGHT = 64;

/** A card of the given height, a row with an avatar, or a centered circle. */
export type SkeletonShape = number | 'row' | 'medallion';

const getHeight = (shape: SkeletonShape) =>
  typeof shape === 'number'
    ? shape
    : {row: ROW_HEIGHT - spacing.gap, medallion: 140}[shape];

const drawShape = (shape: SkeletonShape, top: number, width: number) => {
  switch (shape) {
    case 'medallion':
      return [<Circle key={top} cx={width / 2} cy={top + 70} r={70} />];
    case 'row':
      return [
        <Circle key={top} cx={30} cy={top + 26} r={22} />,
        <Rect
          key={top + 1}
          x={64}
          y={top + 10}
          width={width * 0.5}
          height={14}
          rx={7}
        />,
        <Rect
          key={top + 2}
          x={64}
          y={top + 32}
          width={width * 0.3}
          height={10}
          rx={5}
        />,
      ];
    default:
      return [
        <Rect
          key={top}
          y={top}
          width={width}
          height={shape}
          rx={Math.min(radius.card, shape / 2)}
        />,
      ];
  }
};

/** The body of a loading `Screen`, in the shape of its content. */
export const Skeleton = ({shapes}: {shapes: SkeletonShape[]}) => {
  const colors = useColors();
  const padding = useContentPadding();
  const width = useWindowDimensions().width - 2 * spacing.screen;
  const isFocused = useIsFocused();
  const prefersReducedMotion = useReducedMotion();
  const getTop = (index: number) =>
    shapes
      .slice(0, index)
      .reduce<number>((top, shape) => top + getHeight(shape) + spacing.gap, 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, padding]}>
      <ContentLoader
        animate={isFocused && !prefersReducedMotion}
        width={width}
        height={getTop(shapes.length)}
        backgroundColor={colors.outline}
        foregroundColor={colors.surfaceVariant}>
        {shapes.flatMap((shape, index) =>
          drawShape(shape, getTop(index), width),
        )}
      </ContentLoader>
    </View>
  );
};

const styles = StyleSheet.create({skeleton: {flex: 1, overflow: 'hidden'}});
