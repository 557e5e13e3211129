import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {useAppDispatch, useAppSelector} from '../../core/hooks';
import {useServices} from '../../core/ServicesContext';
import {goalCelebrated} from '../../services/session/preferencesSlice';
import {useColors, type ColorName} from '../../theme';

const PIECE_COLORS: ColorName[] = [
  'ringCounted',
  'ringPending',
  'gradientEnd',
  'requestEnd',
  'goalMet',
];
const PIECES_PER_COLOR = 7;
const FALL_DURATION = 2400;

const ConfettiPiece = ({
  color,
  progress,
}: {
  color: ColorName;
  progress: SharedValue<number>;
}) => {
  const {width, height} = useWindowDimensions();
  const [path] = useState(() => ({
    startX: Math.random() * width,
    drift: (Math.random() - 0.5) * 140,
    distance: height * (1.1 + Math.random()),
    rotation: (Math.random() - 0.5) * 1800,
  }));
  const style = useAnimatedStyle(() => ({
    transform: [
      {translateX: path.startX + path.drift * progress.get()},
      {translateY: path.distance * progress.get()},
      {rotate: `${path.rotation * progress.get()}deg`},
    ],
  }));
  return (
    <Animated.View
      style={[styles.piece, {backgroundColor: useColors()[color]}, style]}
    />
  );
};

const Confetti = () => {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {duration: FALL_DURATION, easing: Easing.in(Easing.quad)}),
    );
  }, [progress]);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {PIECE_COLORS.flatMap(color =>
        Array.from({length: PIECES_PER_COLOR}, (_, index) => (
          <ConfettiPiece
            key={color + index}
            color={color}
            progress={progress}
          />
        )),
      )}
    </View>
  );
};

/** Celebrates a met goal the first time that the user sees it. */
export const GoalCelebration = ({
  leagueId,
  weekKey,
}: {
  leagueId: string;
  weekKey: string;
}) => {
  const dispatch = useAppDispatch();
  const {playHaptic} = useServices();
  const isFocused = useIsFocused();
  const prefersReducedMotion = useReducedMotion();
  const wasCelebrated = useAppSelector(
    state => state.preferences.celebratedWeekKeys[leagueId] === weekKey,
  );
  const [hasStarted, setHasStarted] = useState(false);

  useEffect(() => {
    if (isFocused && !wasCelebrated) {
      dispatch(goalCelebrated({leagueId, weekKey}));
      playHaptic('success');
      AccessibilityInfo.announceForAccessibility('You met this week’s goal!');
      setHasStarted(true);
    }
  }, [dispatch, playHaptic, isFocused, wasCelebrated, leagueId, weekKey]);

  return hasStarted && !prefersReducedMotion && <Confetti />;
};

const styles = StyleSheet.create({
  layer: {overflow: 'hidden', pointerEvents: 'none'},
  piece: {position: 'absolute', width: 8, height: 14, borderRadius: 2},
});
