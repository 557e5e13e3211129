// The ways in which one member's week is drawn.
import {StyleSheet, View} from 'react-native';
import type {Progress} from '../services/api';
import {radius, useColors, type ColorName} from '../theme';
import {Badge} from './Badge';
import {MEDALLION_SIZE} from './Hero';
import {SegmentedRing} from './SegmentedRing';
import {Text} from './Text';

export const formatProgress = ({count, goal}: Progress) =>
  `${Math.min(count, goal)}/${goal}`;

const listSegments = (
  {count, pendingCount, goal}: Progress,
  countedColor: ColorName,
) =>
  Array.from({length: goal}, (_, index): ColorName | null => {
    if (index < count) {
      return countedColor;
    }
    return index < count + pendingCount ? 'ringPending' : null;
  });

const getCountedColor = (progress: Progress) =>
  progress.goalMet ? 'goalMet' : 'primary';

/** "+N" above the goal. Renders nothing when there are no extras. */
export const ExtraBadge = ({progress}: {progress: Progress}) =>
  progress.extraCount > 0 && (
    <Badge
      label={`+${progress.extraCount}`}
      tone={progress.extraPending ? 'warning' : 'success'}
      icon={progress.extraPending ? 'timer-sand' : undefined}
    />
  );

export const LargeProgressRing = ({
  progress,
  caption,
}: {
  progress: Progress;
  caption: string;
}) => {
  const extras =
    progress.extraCount > 0 ? `, ${progress.extraCount} extra` : '';
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatProgress(progress)} ${caption}${extras}`}
      style={[styles.dial, {backgroundColor: useColors().ink}]}>
      <SegmentedRing
        size={MEDALLION_SIZE - 28}
        strokeWidth={13}
        segments={listSegments(progress, 'ringCounted')}
        trackColor="ringTrack"
        isAnimated>
        <Text
          variant="display"
          color="onDark"
          allowFontScaling={false}
          style={styles.figure}>
          {formatProgress(progress)}
        </Text>
        <Text variant="small" color="onDarkVariant" maxFontSizeMultiplier={1.2}>
          {caption}
        </Text>
      </SegmentedRing>
      <View style={styles.extras}>
        <ExtraBadge progress={progress} />
      </View>
    </View>
  );
};

export const SmallProgressRing = ({progress}: {progress: Progress}) => (
  <SegmentedRing
    size={56}
    strokeWidth={6}
    segments={listSegments(progress, getCountedColor(progress))}
    trackColor="outline">
    <Text variant="captionStrong" maxFontSizeMultiplier={1.2}>
      {formatProgress(progress)}
    </Text>
  </SegmentedRing>
);

export const ProgressSegments = ({progress}: {progress: Progress}) => {
  const colors = useColors();
  return (
    <View style={styles.segments}>
      {listSegments(progress, getCountedColor(progress)).map((color, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {backgroundColor: colors[color ?? 'outline']},
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  dial: {padding: 10, borderRadius: radius.pill},
  figure: {lineHeight: 38, marginBottom: -4},
  extras: {position: 'absolute', right: -14, bottom: 4},
  segments: {flexDirection: 'row', gap: 3},
  segment: {flex: 1, height: 7, borderRadius: radius.pill},
});
