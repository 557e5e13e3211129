import {StyleSheet, View} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../core/hooks';
import {useServices} from '../../core/ServicesContext';
import {
  selectWorkoutNotif,
  setWorkoutNotif,
} from '../../services/notifications/alertSettings';
import {requestPermission} from '../../services/notifications/permissionSlice';
import {radius, spacing, useColors} from '../../theme';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {Text} from '../Text';

const useRemedy = () => {
  const dispatch = useAppDispatch();
  const {openSystemSettings} = useServices();
  const permission = useAppSelector(state => state.notificationPermission);
  const workoutNotif = useAppSelector(selectWorkoutNotif);

  if (permission === 'denied') {
    return {
      title: 'Notifications are off',
      label: 'Open phone settings',
      apply: openSystemSettings,
    };
  }
  if (permission === 'undetermined') {
    return {
      title: 'Notifications are off',
      label: 'Turn on notifications',
      apply: () => dispatch(requestPermission()),
    };
  }
  if (workoutNotif === false) {
    return {
      title: 'Workout alerts are off',
      label: 'Turn on workout alerts',
      apply: () => dispatch(setWorkoutNotif(true)),
    };
  }
  return null;
};

/** Warns that selfie requests cannot reach the user, and offers the remedy. Renders nothing when they can. */
export const NotificationNotice = () => {
  const colors = useColors();
  const remedy = useRemedy();
  return (
    remedy && (
      <View style={[styles.notice, {backgroundColor: colors.warningContainer}]}>
        <View style={styles.row}>
          <Icon name="bell-off-outline" color="warning" />
          <View style={styles.text}>
            <Text variant="label">{remedy.title}</Text>
            <Text variant="caption" color="warning">
              You could miss a selfie request, and then your workout won’t
              count.
            </Text>
          </View>
        </View>
        <Button
          label={remedy.label}
          variant="light"
          isSmall
          onPress={remedy.apply}
        />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  notice: {gap: spacing.gap, padding: spacing.card, borderRadius: radius.card},
  row: {flexDirection: 'row', gap: spacing.gap},
  text: {flex: 1},
});
