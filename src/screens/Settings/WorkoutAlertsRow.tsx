import {SwitchRow} from '../../components';
import {useAppDispatch} from '../../core/hooks';
import {api} from '../../services/api';
import {cacheMe} from '../../services/session/cacheMe';
import {showErrorToast} from '../../utils/toast';

export const WorkoutAlertsRow = () => {
  const dispatch = useAppDispatch();
  const {data: me} = api.useGetMeQuery();
  const [updateMe, {isLoading, originalArgs}] = api.useUpdateMeMutation();
  // Shown while it is being saved, so a failure needs no undo.
  const pendingValue = isLoading
    ? originalArgs?.userUpdate.workoutNotif
    : undefined;
  const isOn = pendingValue ?? me?.workoutNotif ?? false;

  return (
    <SwitchRow
      icon="run"
      title="Workout alerts"
      subtitle={
        isOn
          ? 'Selfie requests and results'
          : 'Off: you could miss a selfie request'
      }
      value={isOn}
      onChange={workoutNotif =>
        updateMe({userUpdate: {workoutNotif}})
          .unwrap()
          .then(user => dispatch(cacheMe(user)), showErrorToast)
      }
    />
  );
};
