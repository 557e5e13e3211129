import {useEffect} from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useServerTime} from '../hooks/useServerTime';
import {
  radius,
  typography,
  useColors,
  type ColorName,
  type TextVariant,
} from '../theme';
import {formatCount} from '../utils/text';
import {formatCountdown} from '../utils/time';
import {Text} from './Text';

const TICK_INTERVAL = 1000;
const ANNOUNCED_MINUTES = [10, 5, 2, 1];
const MAX_FONT_SCALE = 1.5;
/** The widest "00:00" of Poppins, in units of the font size. */
const WIDTH_PER_FONT_SIZE = 3.05;

const useRemainingTime = (endsAt: string) =>
  Date.parse(endsAt) - useServerTime(TICK_INTERVAL);

/** The bare "12:41", for use inside other text. Only this component re-renders on a tick. */
export const RemainingTime = ({endsAt}: {endsAt: string}) =>
  formatCountdown(useRemainingTime(endsAt));

interface CountdownProps {
  endsAt: string;
  variant: TextVariant;
  color: ColorName;
}

/** The user's own deadline: fixed in width, and announced to screen readers at thresholds. */
export const Countdown = ({endsAt, variant, color}: CountdownProps) => {
  const remainingTime = useRemainingTime(endsAt);
  const minuteCount = Math.ceil(remainingTime / 60_000);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  useEffect(() => {
    if (ANNOUNCED_MINUTES.includes(minuteCount)) {
      AccessibilityInfo.announceForAccessibility(
        `${formatCount(minuteCount, 'minute')} left to send your selfie`,
      );
    }
  }, [minuteCount]);

  return (
    <Text
      role="timer"
      variant={variant}
      color={color}
      isCentered
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={{
        width: typography[variant].fontSize * fontScale * WIDTH_PER_FONT_SIZE,
      }}>
      {formatCountdown(remainingTime)}
    </Text>
  );
};

/** A white bar on a dark ground, filled to `fraction`. */
export const ProgressBar = ({fraction}: {fraction: number}) => {
  const colors = useColors();
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View
      aria-hidden
      style={[styles.track, {backgroundColor: colors.onDarkTrack}]}>
      <View
        style={[
          styles.fill,
          {width: `${percent}%`, backgroundColor: colors.onDark},
        ]}
      />
    </View>
  );
};

export const CountdownBar = ({
  startsAt,
  endsAt,
}: {
  startsAt: string;
  endsAt: string;
}) => (
  <ProgressBar
    fraction={
      useRemainingTime(endsAt) / (Date.parse(endsAt) - Date.parse(startsAt))
    }
  />
);

const styles = StyleSheet.create({
  track: {height: 6, borderRadius: radius.pill, overflow: 'hidden'},
  fill: {height: '100%'},
});
