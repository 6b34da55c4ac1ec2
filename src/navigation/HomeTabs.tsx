import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import BoardsScreen from '../screens/boards/BoardsScreen';
import FocusScreen from '../screens/focus/FocusScreen';
import ListsScreen from '../screens/lists/ListsScreen';
import NotebooksScreen from '../screens/notebooks/NotebooksScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import type {TabRoutes} from './routes';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const HomeTabs = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
    <Tab.Screen name="Boards" component={BoardsScreen} />
    <Tab.Screen name="Lists" component={ListsScreen} />
    <Tab.Screen name="Notebooks" component={NotebooksScreen} />
    <Tab.Screen name="Focus" component={FocusScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

export default HomeTabs;
