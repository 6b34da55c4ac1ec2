import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import ErrorGuard from '../components/ErrorGuard';
import {useStoreDispatch} from '../hooks/useStore';
import BoardsScreen from '../screens/boards/BoardsScreen';
import FocusScreen from '../screens/focus/FocusScreen';
import ListsScreen from '../screens/lists/ListsScreen';
import NotebooksScreen from '../screens/notebooks/NotebooksScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import {rememberTab, useLastTabQuery} from '../store/tabsApi';
import type {TabRoutes} from './routes';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

// Each tab has its own guard, so that the others can be reached when one fails.
const guardTab = ({children}: {children: ReactNode}) => (
  <ErrorGuard around="tab">{children}</ErrorGuard>
);

const SCREENS = {
  Boards: BoardsScreen,
  Lists: ListsScreen,
  Notebooks: NotebooksScreen,
  Focus: FocusScreen,
  Settings: SettingsScreen,
};
const NAMES = Object.keys(SCREENS) as (keyof TabRoutes)[];

/** Opens on the tab that was last used, and on the first if there is none. */
const HomeTabs = () => {
  const dispatch = useStoreDispatch();
  const {data: lastTab, isLoading} = useLastTabQuery();
  return (
    !isLoading && (
      <Tab.Navigator
        initialRouteName={NAMES.find(name => name === lastTab)}
        tabBar={renderTabBar}
        screenLayout={guardTab}
        screenListeners={({route}) => ({
          focus: () => dispatch(rememberTab(route.name)),
        })}
        screenOptions={{headerShown: false}}>
        {NAMES.map(name => (
          <Tab.Screen key={name} name={name} component={SCREENS[name]} />
        ))}
      </Tab.Navigator>
    )
  );
};

export default HomeTabs;
