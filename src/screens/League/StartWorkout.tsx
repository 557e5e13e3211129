import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import {Button, Chip, ListRow, Sheet, Text} from '../../components';
import {NotificationNotice} from '../../components/notifications/NotificationNotice';
import {WORKOUT_KINDS} from '../../components/workout/labels';
import {useAppDispatch, useAppSelector} from '../../core/hooks';
import {useServices} from '../../core/ServicesContext';
import {api, type Dashboard, type WorkoutKind} from '../../services/api';
import {workoutKindChosen} from '../../services/session/preferencesSlice';

const KINDS = Object.keys(WORKOUT_KINDS) as WorkoutKind[];

const StartForm = ({
  leagueId,
  onStarted,
}: {
  leagueId: string;
  onStarted(): void;
}) => {
  const dispatch = useAppDispatch();
  const {playHaptic} = useServices();
  const [startSession] = api.useStartSessionMutation();
  const selectedKind = useAppSelector(
    state => state.preferences.lastWorkoutKind,
  );
  // A retry after a lost response repeats this id and so starts nothing new.
  const [clientId] = useState(() => generateUuid());

  const startWorkout = async () => {
    const sessionInput = {clientId, kind: selectedKind ?? undefined};
    await startSession({leagueId, sessionInput}).unwrap();
    playHaptic('impact');
    onStarted();
  };

  return (
    <>
      <View
        role="radiogroup"
        aria-label="Kind of workout, optional"
        style={styles.kinds}>
        {KINDS.map(kind => (
          <Chip
            key={kind}
            label={WORKOUT_KINDS[kind].label}
            icon={WORKOUT_KINDS[kind].icon}
            isSelected={kind === selectedKind}
            style={styles.kind}
            onPress={() =>
              dispatch(workoutKindChosen(kind === selectedKind ? null : kind))
            }
          />
        ))}
      </View>
      <View>
        <ListRow
          icon="camera-outline"
          title="Friends have 30 minutes to ask"
          subtitle="If someone does, you get 15 minutes to send a live selfie."
        />
        <ListRow
          icon="signal"
          title="Stay reachable"
          subtitle="Your phone needs a signal for up to 45 minutes."
        />
      </View>
      <NotificationNotice />
      <Button label="Start now" icon="play" onPress={startWorkout} />
    </>
  );
};

const getCaption = ({
  startBlockedReason,
  activeSession,
  progress,
}: Dashboard) => {
  switch (startBlockedReason) {
    case 'session_active':
      return `You have a workout in progress in ${activeSession?.leagueName}.`;
    case 'goal_met':
      return 'Goal met! Extra workouts are off in this league.';
    default:
      return progress.goalMet
        ? 'Goal met! Anything more counts as extra.'
        : null;
  }
};

export const StartWorkout = ({dashboard}: {dashboard: Dashboard}) => {
  const [isConfirming, setIsConfirming] = useState(false);
  const caption = getCaption(dashboard);
  const close = () => setIsConfirming(false);
  return (
    <>
      <Button
        label="Start Workout"
        icon="play"
        isDisabled={!dashboard.canStart}
        onPress={() => setIsConfirming(true)}
      />
      {caption && (
        <Text variant="caption" color="onSurfaceVariant" isCentered>
          {caption}
        </Text>
      )}
      <Sheet
        isOpen={isConfirming}
        onClose={close}
        title={
          dashboard.progress.goalMet
            ? 'Start an extra workout?'
            : 'Start a workout?'
        }>
        <StartForm leagueId={dashboard.league.id} onStarted={close} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  kinds: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  kind: {flexGrow: 1, paddingHorizontal: 10},
});
