import {SwitchRow} from '../../components';
import {useAppDispatch, useAppSelector} from '../../core/hooks';
import {
  selectWorkoutNotif,
  setWorkoutNotif,
} from '../../services/notifications/alertSettings';

export const WorkoutAlertsRow = () => {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectWorkoutNotif);
  return (
    <SwitchRow
      icon="run"
      title="Workout alerts"
      subtitle="Selfie requests and results"
      value={isEnabled ?? false}
      onChange={value => dispatch(setWorkoutNotif(value))}
    />
  );
};
