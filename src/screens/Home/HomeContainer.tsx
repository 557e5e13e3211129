import {StyleSheet, View} from 'react-native';
import {
  HeaderBar,
  HeaderTitle,
  Logo,
  Page,
  ProfileButton,
  QueryView,
  Screen,
  Skeleton,
} from '../../components';
import {api} from '../../services/api';
import {getFirstName} from '../../utils/text';
import {LeagueOverview} from './LeagueOverview';
import {Welcome} from './Welcome';

export const HomeContainer = () => {
  const homeQuery = api.useGetHomeQuery();
  const firstName = getFirstName(api.useGetMeQuery().data?.displayName ?? '');
  return (
    <Screen
      header={
        <HeaderBar>
          <View style={styles.logo}>
            <Logo size={30} />
          </View>
          <HeaderTitle>Sweatproof</HeaderTitle>
          <ProfileButton />
        </HeaderBar>
      }>
      <QueryView
        query={homeQuery}
        skeleton={<Skeleton shapes={[56, 140, 92, 92]} />}>
        {home => (
          <Page onRefresh={homeQuery.refetch}>
            {home.leagues.length === 0 ? (
              <Welcome firstName={firstName} />
            ) : (
              <LeagueOverview firstName={firstName} home={home} />
            )}
          </Page>
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({logo: {marginLeft: 10, marginRight: 2}});
