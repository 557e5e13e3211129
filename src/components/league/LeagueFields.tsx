import {useField} from 'formik';
import {StyleSheet, View} from 'react-native';
import {Card, Divider, SwitchRow, TextField} from '..';
import {formatCount, TEXT_LIMITS} from '../../utils/text';
import {ChoiceRow} from './ChoiceRow';

const GOAL_CHOICES = [1, 2, 3, 4, 5, 6, 7].map(goal => ({
  value: goal,
  label: String(goal),
  accessibleName: formatCount(goal, 'workout'),
}));

/** The fields of `LeagueFormValues`, inside a Formik form. */
export const LeagueFields = () => {
  const [name, nameState, nameHelpers] = useField<string>('name');
  const [goal, , goalHelpers] = useField<number>('weeklyGoal');
  const [allowExtra, , allowExtraHelpers] = useField<boolean>('allowExtra');
  return (
    <>
      <Card>
        <TextField
          label="League name"
          placeholder="e.g. Dawn Patrol"
          autoCapitalize="words"
          returnKeyType="done"
          value={name.value}
          onChangeText={nameHelpers.setValue}
          limit={TEXT_LIMITS.leagueName}
          error={nameState.touched || name.value ? nameState.error : undefined}
        />
      </Card>
      <Card style={styles.goalCard}>
        <ChoiceRow
          label="Workouts each week"
          choices={GOAL_CHOICES}
          value={goal.value}
          onChange={goalHelpers.setValue}
        />
        <View>
          <Divider />
          <SwitchRow
            title="Allow extra workouts"
            subtitle="Keep going after the goal is met"
            value={allowExtra.value}
            onChange={allowExtraHelpers.setValue}
          />
        </View>
      </Card>
    </>
  );
};

const styles = StyleSheet.create({goalCard: {paddingBottom: 6}});
