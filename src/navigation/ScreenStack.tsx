import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import type {ReactElement} from 'react';
import ErrorGuard from '../components/ErrorGuard';
import {useTimerWatch} from '../hooks/focus/useTimerWatch';
import {usePalette} from '../hooks/usePalette';
import BoardScreen from '../screens/boards/BoardScreen';
import CardScreen from '../screens/boards/CardScreen';
import HistoryScreen from '../screens/focus/HistoryScreen';
import ChecklistScreen from '../screens/lists/ChecklistScreen';
import DeletedNotebooksScreen from '../screens/notebooks/DeletedNotebooksScreen';
import DeletedPageScreen from '../screens/notebooks/DeletedPageScreen';
import DeletedPagesScreen from '../screens/notebooks/DeletedPagesScreen';
import NotebookScreen from '../screens/notebooks/NotebookScreen';
import NotebookSearchScreen from '../screens/notebooks/NotebookSearchScreen';
import PageEditorScreen from '../screens/notebooks/PageEditorScreen';
import PageVersionScreen from '../screens/notebooks/PageVersionScreen';
import SubscriptionScreen from '../screens/settings/SubscriptionScreen';
import HomeTabs from './HomeTabs';
import {Stack} from './LayeredStack';

// Each tab has a guard of its own, which leaves the tab bar in place.
const guardScreen = (screen: {
  route: {name: string};
  children: ReactElement;
}) =>
  screen.route.name === 'Home' ? (
    screen.children
  ) : (
    <ErrorGuard around="pushed">{screen.children}</ErrorGuard>
  );

const ScreenStack = () => {
  useTimerWatch();
  const {palette, isDark} = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: palette.accent,
        background: palette.ground,
        card: palette.surface,
        text: palette.ink,
        border: palette.line,
        notification: palette.danger,
      },
    }),
    [isDark, palette],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{headerShown: false}}
        screenLayout={guardScreen}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="Board" component={BoardScreen} />
        <Stack.Screen name="Card" component={CardScreen} />
        <Stack.Screen name="Checklist" component={ChecklistScreen} />
        <Stack.Screen name="Notebook" component={NotebookScreen} />
        <Stack.Screen name="DeletedPages" component={DeletedPagesScreen} />
        <Stack.Screen
          name="DeletedNotebooks"
          component={DeletedNotebooksScreen}
        />
        <Stack.Screen name="NotebookSearch" component={NotebookSearchScreen} />
        <Stack.Screen name="PageEditor" component={PageEditorScreen} />
        <Stack.Screen name="PageVersion" component={PageVersionScreen} />
        <Stack.Screen name="DeletedPage" component={DeletedPageScreen} />
        <Stack.Screen name="Subscription" component={SubscriptionScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default ScreenStack;
