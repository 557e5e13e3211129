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

  return (
    <SwitchRow
      icon="run"
      title="Workout alerts"
      subtitle="Selfie requests and results"
      value={pendingValue ?? me?.workoutNotif ?? false}
      onChange={workoutNotif =>
        updateMe({userUpdate: {workoutNotif}})
          .unwrap()
          .then(user => dispatch(cacheMe(user)), showErrorToast)
      }
    />
  );
};
