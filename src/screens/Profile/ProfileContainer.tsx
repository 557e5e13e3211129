import {BackHeader, Button, HeaderButton, Screen} from '../../components';
import type {RootScreenProps} from '../../navigation/routes';
import {api} from '../../services/api';
import {ProfileView} from './ProfileView';

export const ProfileContainer = ({navigation}: RootScreenProps<'Profile'>) => {
  const {data: me} = api.useGetMeQuery();
  return (
    <Screen
      header={
        <BackHeader
          title="Profile"
          actions={
            <HeaderButton
              icon="cog-outline"
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          }
        />
      }>
      {me && (
        <ProfileView
          person={me}
          since={me.createdAt}
          action={
            <Button
              label="Edit profile"
              icon="pencil-outline"
              variant="secondary"
              isSmall
              onPress={() => navigation.navigate('EditProfile')}
            />
          }
        />
      )}
    </Screen>
  );
};
