import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import ErrorGuard from '../components/ErrorGuard';
import BoardsScreen from '../screens/boards/BoardsScreen';
import FocusScreen from '../screens/focus/FocusScreen';
import ListsScreen from '../screens/lists/ListsScreen';
import NotebooksScreen from '../screens/notebooks/NotebooksScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import type {TabRoutes} from './routes';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

// Each tab has its own guard, so that the others can be reached when one fails.
const guardTab = ({children}: {children: ReactNode}) => (
  <ErrorGuard around="tab">{children}</ErrorGuard>
);

const HomeTabs = () => (
  <Tab.Navigator
    tabBar={renderTabBar}
    screenLayout={guardTab}
    screenOptions={{headerShown: false}}>
    <Tab.Screen name="Boards" component={BoardsScreen} />
    <Tab.Screen name="Lists" component={ListsScreen} />
    <Tab.Screen name="Notebooks" component={NotebooksScreen} />
    <Tab.Screen name="Focus" component={FocusScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

export default HomeTabs;
