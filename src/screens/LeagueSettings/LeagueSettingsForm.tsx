import {useNavigation} from '@react-navigation/native';
import {FormikProvider, useFormik} from 'formik';
import {useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';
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
  getFormValues,
  leagueFormSchema,
  pickChanges,
} from '../../components/league/leagueForm';
import {api, type League} from '../../services/api';
import {showToast} from '../../utils/toast';

export const LeagueSettingsForm = ({league}: {league: League}) => {
  const leagueId = league.id;
  const navigation = useNavigation();
  const [updateLeague] = api.useUpdateLeagueMutation();
  const [regenerateInvite] = api.useRegenerateInviteMutation();
  const [isConfirmingNewCode, setIsConfirmingNewCode] = useState(false);
  const savedValues = getFormValues(league);
  const form = useFormik({
    initialValues: savedValues,
    validationSchema: leagueFormSchema,
    onSubmit: async (values, {setValues}) => {
      // Another device may have changed the other fields meanwhile.
      const leagueUpdate = pickChanges(form.initialValues, values);
      const updated = await updateLeague({leagueId, leagueUpdate}).unwrap();
      setValues(current => ({
        ...getFormValues(updated),
        ...pickChanges(values, current),
      }));
      showToast('success', 'League updated');
    },
  });

  // Follows the server like `enableReinitialize`, but keeps unsaved edits.
  useEffect(() => {
    if (!shallowEqual(savedValues, form.initialValues)) {
      const edits = pickChanges(form.initialValues, form.values);
      form.resetForm({values: savedValues});
      form.setValues({...savedValues, ...edits});
    }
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
