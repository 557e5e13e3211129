import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useRetainedQueries} from '../hooks/useRetainedQueries';
import {ActivityContainer} from '../screens/Activity/ActivityContainer';
import {ChatContainer} from '../screens/Chat/ChatContainer';
import {HomeContainer} from '../screens/Home/HomeContainer';
import {LeagueContainer} from '../screens/League/LeagueContainer';
import {useWhatsNew} from '../screens/WhatsNew/useWhatsNew';
import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export const TabNavigator = () => {
  useRetainedQueries();
  useWhatsNew();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Home" component={HomeContainer} />
      <Tabs.Screen name="League" component={LeagueContainer} />
      <Tabs.Screen name="Activity" component={ActivityContainer} />
      <Tabs.Screen name="Chat" component={ChatContainer} />
    </Tabs.Navigator>
  );
};
