import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect} from 'react';
import {useAppSelector} from '../core/hooks';
import {useServices} from '../core/ServicesContext';
import {BlockedUsersContainer} from '../screens/BlockedUsers/BlockedUsersContainer';
import {CreateLeagueContainer} from '../screens/CreateLeague/CreateLeagueContainer';
import {DeleteAccountContainer} from '../screens/DeleteAccount/DeleteAccountContainer';
import {EditProfileContainer} from '../screens/EditProfile/EditProfileContainer';
import {ProfileSetupContainer} from '../screens/EditProfile/ProfileSetupContainer';
import {ImageViewerContainer} from '../screens/ImageViewer/ImageViewerContainer';
import {JoinLeagueContainer} from '../screens/JoinLeague/JoinLeagueContainer';
import {LeagueSettingsContainer} from '../screens/LeagueSettings/LeagueSettingsContainer';
import {LoadingContainer} from '../screens/Loading/LoadingContainer';
import {MembersContainer} from '../screens/Members/MembersContainer';
import {PastWeekContainer} from '../screens/PastWeek/PastWeekContainer';
import {MemberProfileContainer} from '../screens/Profile/MemberProfileContainer';
import {ProfileContainer} from '../screens/Profile/ProfileContainer';
import {SelfieCaptureContainer} from '../screens/SelfieCapture/SelfieCaptureContainer';
import {SelfieDetailContainer} from '../screens/SelfieDetail/SelfieDetailContainer';
import {SettingsContainer} from '../screens/Settings/SettingsContainer';
import {SignInContainer} from '../screens/SignIn/SignInContainer';
import {WhatsNewContainer} from '../screens/WhatsNew/WhatsNewContainer';
import {api} from '../services/api';
import type {RootState} from '../core/types';
import type {RootRoutes} from './routes';
import {TabNavigator} from './TabNavigator';
import {useDeepLinks} from './useDeepLinks';

const Stack = createNativeStackNavigator<RootRoutes>();
const selectMe = api.endpoints.getMe.select();

const selectStage = (state: RootState) => {
  const me = selectMe(state).data;
  if (state.session.status !== 'signedIn') {
    return state.session.status;
  }
  if (!me) {
    return 'loading';
  }
  return me.displayName ? 'ready' : 'profileSetup';
};

export const RootNavigator = () => {
  const {hideSplashScreen} = useServices();
  const stage = useAppSelector(selectStage);
  const isRestored = stage !== 'restoring';
  useDeepLinks(stage === 'ready');

  useEffect(() => {
    if (isRestored) {
      hideSplashScreen();
    }
  }, [isRestored, hideSplashScreen]);

  if (!isRestored) {
    return null;
  }
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {stage === 'signedOut' && (
        <Stack.Screen name="SignIn" component={SignInContainer} />
      )}
      {stage === 'loading' && (
        <Stack.Screen name="Loading" component={LoadingContainer} />
      )}
      {stage === 'profileSetup' && (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupContainer} />
      )}
      {stage === 'ready' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="CreateLeague" component={CreateLeagueContainer} />
          <Stack.Screen name="JoinLeague" component={JoinLeagueContainer} />
          <Stack.Screen
            name="LeagueSettings"
            component={LeagueSettingsContainer}
          />
          <Stack.Screen name="Members" component={MembersContainer} />
          <Stack.Screen name="PastWeek" component={PastWeekContainer} />
          <Stack.Screen
            name="SelfieDetail"
            component={SelfieDetailContainer}
            getId={({params}) => params.selfieId}
          />
          <Stack.Screen name="Profile" component={ProfileContainer} />
          <Stack.Screen
            name="MemberProfile"
            component={MemberProfileContainer}
          />
          <Stack.Screen name="EditProfile" component={EditProfileContainer} />
          <Stack.Screen name="Settings" component={SettingsContainer} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersContainer} />
          <Stack.Screen
            name="DeleteAccount"
            component={DeleteAccountContainer}
          />
          {/* Not native modals, which would cover sheets and toasts on iOS. */}
          <Stack.Group
            screenOptions={{
              animation: 'slide_from_bottom',
              // It would compete with panning a photo or the cards of What's new.
              fullScreenGestureEnabled: false,
            }}>
            <Stack.Screen name="WhatsNew" component={WhatsNewContainer} />
            <Stack.Screen
              name="SelfieCapture"
              component={SelfieCaptureContainer}
            />
            <Stack.Screen name="ImageViewer" component={ImageViewerContainer} />
          </Stack.Group>
        </>
      )}
    </Stack.Navigator>
  );
};
