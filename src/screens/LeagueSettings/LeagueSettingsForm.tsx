import {useNavigation} from '@react-navigation/native';
import {FormikProvider, useFormik} from 'formik';
import {useState} from 'react';
import {
  Button,
  Card,
  ConfirmSheet,
  DiscardGuard,
  ListCard,
  ListRow,
  OfflineNotice,
  Page,
  Text,
} from '../../components';
import {Invite} from '../../components/league/Invite';
import {LeagueFields} from '../../components/league/LeagueFields';
import {
  leagueFormSchema,
  type LeagueFormValues,
} from '../../components/league/leagueForm';
import {api, type League, type LeagueUpdate} from '../../services/api';
import {showToast} from '../../utils/toast';

const getFormValues = ({
  name,
  weeklyGoal,
  allowExtra,
}: League): LeagueFormValues => ({name, weeklyGoal, allowExtra});

/** Leaves out what was not edited, which another device may have changed meanwhile. */
const pickChanges = (
  initial: LeagueFormValues,
  edited: LeagueFormValues,
): LeagueUpdate =>
  Object.fromEntries(
    Object.entries(edited).filter(
      ([key, value]) => value !== initial[key as keyof LeagueFormValues],
    ),
  );

export const LeagueSettingsForm = ({league}: {league: League}) => {
  const leagueId = league.id;
  const navigation = useNavigation();
  const [updateLeague] = api.useUpdateLeagueMutation();
  const [regenerateInvite] = api.useRegenerateInviteMutation();
  const [isConfirmingNewCode, setIsConfirmingNewCode] = useState(false);
  const form = useFormik({
    initialValues: getFormValues(league),
    validationSchema: leagueFormSchema,
    onSubmit: async (values, {resetForm}) => {
      const leagueUpdate = pickChanges(form.initialValues, values);
      const updated = await updateLeague({leagueId, leagueUpdate}).unwrap();
      resetForm({values: getFormValues(updated)});
      showToast('success', 'League updated');
    },
  });

  return (
    <FormikProvider value={form}>
      <Page
        footer={
          form.dirty && (
            <Button label="Save changes" onPress={form.submitForm} />
          )
        }>
        <OfflineNotice />
        <Card>
          <Text role="heading" variant="label">
            Invite friends
          </Text>
          <Invite league={league} />
          <Button
            label="Get a new code"
            icon="refresh"
            variant="secondary"
            onPress={() => setIsConfirmingNewCode(true)}
          />
        </Card>
        <LeagueFields />
        <Text variant="caption" color="onSurfaceVariant" isCentered>
          A new goal applies from this week on.
        </Text>
        <ListCard>
          <ListRow
            icon="account-group-outline"
            title="Members"
            subtitle={`${league.memberCount} of ${league.memberLimit}`}
            hasChevron
            onPress={() =>
              navigation.navigate('Members', {leagueId}, {pop: true})
            }
          />
        </ListCard>
      </Page>
      <DiscardGuard hasUnsavedInput={form.dirty} />
      <ConfirmSheet
        isOpen={isConfirmingNewCode}
        icon="refresh"
        title="Get a new code?"
        message="The current code and its link will stop working."
        confirmLabel="Replace code"
        onConfirm={() => regenerateInvite({leagueId}).unwrap()}
        onClose={() => setIsConfirmingNewCode(false)}
      />
    </FormikProvider>
  );
};
