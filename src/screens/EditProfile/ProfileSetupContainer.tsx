import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  HeaderBar,
  HeaderButton,
  HeaderTitle,
  Hero,
  Logo,
  Screen,
  Text,
} from '../../components';
import {SignOutSheet} from '../../components/account/SignOutSheet';
import {useAppSelector} from '../../core/hooks';
import {useServices} from '../../core/ServicesContext';
import {api} from '../../services/api';
import {ProfileForm} from './ProfileForm';
import {useSaveProfile} from './useSaveProfile';

export const ProfileSetupContainer = () => {
  const {appVersion} = useServices();
  const {data: me} = api.useGetMeQuery();
  const suggestedName = useAppSelector(state => state.session.suggestedName);
  const saveProfile = useSaveProfile();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen
      header={
        <HeaderBar>
          <View style={styles.inset}>
            <Logo size={30} />
          </View>
          <HeaderTitle>Sweatproof</HeaderTitle>
          <HeaderButton
            icon="logout"
            label="Sign out"
            onPress={() => setIsSigningOut(true)}
          />
        </HeaderBar>
      }>
      {me && (
        <ProfileForm
          me={me}
          initialName={suggestedName}
          submitLabel="Continue"
          onSubmit={values =>
            saveProfile(values, {lastSeenIntroVersion: appVersion})
          }>
          <Hero>
            <View style={styles.inset}>
              <Text role="heading" variant="headline" color="onDark">
                Set up your profile
              </Text>
              <Text color="onDark">So your friends know it’s you.</Text>
            </View>
          </Hero>
        </ProfileForm>
      )}
      <SignOutSheet
        isOpen={isSigningOut}
        onClose={() => setIsSigningOut(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({inset: {marginLeft: 8}});
