import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Image, ListActivityApiArg} from '../services/api';

/** League, Activity and Chat show the selected league. */
export type TabRoutes = {
  Home: undefined;
  League: undefined;
  /** The filter applies only while `leagueId` is the selected league. */
  Activity: ListActivityApiArg | undefined;
  Chat: {messageId?: string} | undefined;
};

export type RootRoutes = {
  SignIn: undefined;
  Loading: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  WhatsNew: undefined;
  CreateLeague: undefined;
  JoinLeague: {code?: string} | undefined;
  LeagueSettings: {leagueId: string};
  Members: {leagueId: string};
  PastWeek: {leagueId: string; weekKey: string};
  SelfieCapture: {requestId: string};
  SelfieDetail: {selfieId: string};
  ImageViewer: {leagueId: string; image: Image};
  Profile: undefined;
  MemberProfile: {leagueId: string; userId: string};
  EditProfile: undefined;
  Settings: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
