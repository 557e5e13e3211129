import {
  BackHeader,
  Button,
  QueryView,
  Screen,
  Skeleton,
  StateView,
} from '../../components';
import type {RootScreenProps} from '../../navigation/routes';
import {api} from '../../services/api';
import {LeagueSettingsForm} from './LeagueSettingsForm';

export const LeagueSettingsContainer = ({
  route,
  navigation,
}: RootScreenProps<'LeagueSettings'>) => {
  const query = api.useGetDashboardQuery({leagueId: route.params.leagueId});
  return (
    <Screen header={<BackHeader title="League settings" />}>
      <QueryView query={query} skeleton={<Skeleton shapes={[220, 116, 176]} />}>
        {({league}) =>
          league.role === 'owner' ? (
            <LeagueSettingsForm league={league} />
          ) : (
            <StateView
              icon="crown-outline"
              title="Only for the owner"
              message={`The owner of ${league.name} manages its goal and invite.`}>
              <Button label="Go back" onPress={navigation.goBack} />
            </StateView>
          )
        }
      </QueryView>
    </Screen>
  );
};
