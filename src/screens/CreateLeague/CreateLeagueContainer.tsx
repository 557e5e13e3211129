import {FormikProvider, useFormik} from 'formik';
import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {
  BackHeader,
  Button,
  Card,
  DiscardGuard,
  Illustration,
  Page,
  Screen,
  Sheet,
  Text,
} from '../../components';
import {ChoiceRow} from '../../components/league/ChoiceRow';
import {Invite} from '../../components/league/Invite';
import {LeagueFields} from '../../components/league/LeagueFields';
import {
  getFormValues,
  leagueFormSchema,
  pickChanges,
} from '../../components/league/leagueForm';
import {NotificationNotice} from '../../components/notifications/NotificationNotice';
import {useOpenLeague} from '../../hooks/useOpenLeague';
import {api, type League, type LeagueInput} from '../../services/api';
import {formatTimeZone, getDeviceTimeZone} from '../../utils/time';
import {showToast} from '../../utils/toast';

/** Monday first. The API counts from Sunday. */
const START_DAY_CHOICES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
].map((name, index) => ({
  value: (index + 1) % 7,
  label: name.slice(0, 2),
  accessibleName: name,
}));

export const CreateLeagueContainer = () => {
  const openLeague = useOpenLeague();
  const [createLeague] = api.useCreateLeagueMutation();
  const [updateLeague] = api.useUpdateLeagueMutation();
  const [league, setLeague] = useState<League>();
  // A retry after a lost response repeats this id and so creates nothing new.
  const [clientId] = useState(() => generateUuid());
  const form = useFormik<LeagueInput>({
    initialValues: {
      name: '',
      weeklyGoal: 3,
      allowExtra: true,
      weekStartDay: 1,
      timezone: getDeviceTimeZone(),
    },
    validationSchema: leagueFormSchema,
    onSubmit: async values => {
      const leagueInput = {...values, name: values.name.trim(), clientId};
      const created = await createLeague({leagueInput}).unwrap();
      // Such a retry returns the first attempt's league, without later edits.
      const leagueUpdate = pickChanges(created, getFormValues(leagueInput));
      setLeague(
        Object.keys(leagueUpdate).length > 0
          ? await updateLeague({leagueId: created.id, leagueUpdate}).unwrap()
          : created,
      );
      if (created.weekStartDay !== values.weekStartDay) {
        showToast(
          'info',
          'Your first try had gone through, so its week start day stays.',
        );
      }
    },
  });
  return (
    <Screen header={<BackHeader title="Create league" />}>
      <FormikProvider value={form}>
        <Page
          footer={<Button label="Create league" onPress={form.submitForm} />}>
          <LeagueFields />
          <Card>
            <ChoiceRow
              label="Week starts on"
              choices={START_DAY_CHOICES}
              value={form.values.weekStartDay}
              onChange={day => form.setFieldValue('weekStartDay', day)}
            />
            <Text variant="caption" color="onSurfaceVariant">
              Weeks reset at midnight, {formatTimeZone(form.values.timezone)}.
              This can’t be changed later.
            </Text>
          </Card>
        </Page>
      </FormikProvider>
      <DiscardGuard hasUnsavedInput={form.values.name !== '' && !league} />
      {league && (
        <Sheet isOpen onClose={() => openLeague(league.id)}>
          <Illustration
            icon="party-popper"
            title={`${league.name} is ready`}
            message="Friends join with this code."
          />
          <Invite league={league} />
          <NotificationNotice />
          <Button
            label="Go to league"
            variant="secondary"
            onPress={() => openLeague(league.id)}
          />
        </Sheet>
      )}
    </Screen>
  );
};
